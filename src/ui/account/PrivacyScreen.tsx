import { router } from 'expo-router';
import Bug from 'lucide-react-native/icons/bug';
import Camera from 'lucide-react-native/icons/camera';
import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

import { privacyText as text } from '@/i18n/privacy';
import { ExplanationRow } from '@/ui/account/ExplanationRow';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

export function PrivacyScreen() {
  const { sections } = text;
  return (
    <Screen title={text.title}>
      <ScrollContent>
        <Column gap="xs">
          <Typography variant="title">{text.heading}</Typography>
          <Typography color="textSecondary">{text.summary}</Typography>
        </Column>
        <RowCard>
          <ExplanationRow icon={UserRound} {...sections.account} />
          <ExplanationRow icon={Wallet} {...sections.payments} />
          <ExplanationRow icon={MapPin} {...sections.location} />
          <ExplanationRow icon={Gift} {...sections.contacts} />
          <ExplanationRow icon={Camera} {...sections.photos} />
          <ExplanationRow icon={MessageSquare} {...sections.sms} />
          <ExplanationRow icon={MapIcon} {...sections.maps} />
          <ExplanationRow icon={Bug} {...sections.crashReports} />
          <ExplanationRow icon={LogOut} {...sections.deletion} />
        </RowCard>
        <Button
          variant="secondary"
          label={text.askQuestion}
          onPress={() => router.push('/support/new')}
        />
      </ScrollContent>
    </Screen>
  );
}
