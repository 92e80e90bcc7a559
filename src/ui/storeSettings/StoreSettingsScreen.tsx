import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import QrCode from 'lucide-react-native/icons/qr-code';
import Store from 'lucide-react-native/icons/store';

import type { StoreSettings } from '@/api/schema';
import { getDailyPeriods, WEEKDAYS } from '@/core/schedule';
import { useStoreSettings } from '@/hooks/useStoreSettings';
import { consoleText } from '@/i18n/console';
import { formatDailyPeriods, formatWeekday } from '@/i18n/schedule';
import { storeSettingsText as text } from '@/i18n/storeSettings';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { Card, RowCard } from '@/ui/components/Card';
import { ConsoleTitle } from '@/ui/components/ConsoleTitle';
import { SectionHeading } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { Column, Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { StoreStatusNotices } from '@/ui/components/StoreStatusNotices';
import { Typography } from '@/ui/components/Typography';

function HoursCard({ settings }: { settings: StoreSettings }) {
  return (
    <Card>
      <Column gap="sm">
        {WEEKDAYS.map((day) => (
          <Row key={day} gap="sm" justify="space-between" wrap>
            <Typography variant="detail" color="textSecondary">
              {formatWeekday(day)}
            </Typography>
            <Typography variant="detailStrong">
              {formatDailyPeriods(getDailyPeriods(settings.hours, day))}
            </Typography>
          </Row>
        ))}
      </Column>
      <Button
        label={text.hours.edit}
        variant="secondary"
        isCompact
        onPress={() => router.push(`/console/${settings.id}/hours`)}
      />
    </Card>
  );
}

function SettingsContent({ settings }: { settings: StoreSettings }) {
  return (
    <>
      <StoreStatusNotices storeId={settings.id} />
      <RowCard>
        <ListRow
          title={settings.address}
          subtitle={text.licence(settings.licenceNumber)}
          leading={<IconCircle icon={Store} color="onPrimary" background="primary" />}
        />
        {settings.affiliated && (
          <ListRow
            title={text.qr.title}
            subtitle={text.qr.summary}
            leading={<IconCircle icon={QrCode} />}
            onPress={() => router.push(`/console/${settings.id}/payment-qr`)}
          />
        )}
        <ListRow
          title={settings.pause ? text.pause.change : text.pause.title}
          subtitle={settings.pause ? text.pause.changeSummary : text.pause.summary}
          leading={<IconCircle icon={CirclePause} />}
          onPress={() => router.push(`/console/${settings.id}/pause`)}
        />
      </RowCard>
      <SectionHeading title={text.hours.title} />
      <HoursCard settings={settings} />
    </>
  );
}

export function StoreSettingsScreen() {
  const settingsQuery = useStoreSettings(useConsoleStoreId());
  return (
    <Screen isTab>
      <ScrollContent>
        <ConsoleTitle title={consoleText.tabs.settings} />
        <QueryView query={settingsQuery} placeholderLeadingSize={40}>
          {(settings) => <SettingsContent settings={settings} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
