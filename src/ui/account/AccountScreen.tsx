import Constants from 'expo-constants';
import { router, type Href } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useArea } from '@/hooks/useAreas';
import { IS_MAP_TELEMETRY_ENABLED } from '@/hooks/useMapTelemetry';
import { useSignOut, useUser } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useWorkspace } from '@/hooks/useWorkspace';
import { accountText as text } from '@/i18n/account';
import { usePrompts } from '@/providers/PromptsContext';
import { ProfileCard } from '@/ui/account/ProfileCard';
import { RowGroup } from '@/ui/account/RowGroup';
import { Button } from '@/ui/components/Button';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { SwitchRow } from '@/ui/components/SwitchRow';
import { Typography } from '@/ui/components/Typography';
import { SPACING } from '@/ui/theme/tokens';

interface LinkRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  href: Href;
}

function LinkRow({ icon, href, ...rowProps }: LinkRowProps) {
  return (
    <ListRow
      leading={<Icon icon={icon} color="primary" />}
      onPress={() => router.push(href)}
      {...rowProps}
    />
  );
}

function WorkspaceButton({ role }: { role: 'staff' | 'admin' }) {
  const { redirectRoute, switchToShopping, switchToWork } = useWorkspace();
  const isShopping = redirectRoute === null;
  return (
    <Button
      icon={ArrowLeftRight}
      label={isShopping ? text.switchToWork[role] : text.switchToShopping}
      onPress={isShopping ? switchToWork : switchToShopping}
    />
  );
}

export function AccountScreen() {
  const { confirmAction } = usePrompts();
  const { role } = useUser();
  const area = useArea();
  const signOut = useSignOut();
  const [isTelemetryEnabled, setIsTelemetryEnabled] = useStoredValue(IS_MAP_TELEMETRY_ENABLED);
  const version = Constants.expoConfig?.version;

  async function confirmSignOut(): Promise<void> {
    if (await confirmAction(text.signOutConfirmation)) signOut.mutate();
  }

  return (
    <Screen title={text.title}>
      <ScrollContent>
        <ProfileCard />
        {role !== 'customer' && <WorkspaceButton role={role} />}
        <RowGroup label={text.shoppingGroup}>
          <LinkRow icon={MapPin} title={text.area} subtitle={area.name} href="/areas" />
          <LinkRow icon={Heart} title={text.saved} href="/saved" />
          <LinkRow icon={Gauge} title={text.limits} href="/limits" />
        </RowGroup>
        <RowGroup label={text.helpGroup}>
          <LinkRow icon={LifeBuoy} title={text.support} href="/support" />
          <LinkRow icon={MessageSquare} title={text.feedback} href="/feedback" />
        </RowGroup>
        <RowGroup label={text.privacyGroup}>
          <LinkRow icon={ShieldCheck} title={text.privacyNotice} href="/privacy" />
          <SwitchRow
            leading={<Icon icon={MapIcon} color="primary" />}
            title={text.mapTelemetry}
            subtitle={text.mapTelemetryDetail}
            value={isTelemetryEnabled}
            onChange={setIsTelemetryEnabled}
          />
        </RowGroup>
        <Button
          variant="secondary"
          icon={LogOut}
          label={text.signOut}
          isBusy={signOut.isPending}
          onPress={confirmSignOut}
          style={{ marginTop: SPACING.md }}
        />
        <Button
          variant="destructive"
          label={text.deletion.title}
          onPress={() => router.push('/delete-account')}
        />
        {version ? (
          <Typography variant="caption" color="textSecondary" align="center">
            {text.version(version)}
          </Typography>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
