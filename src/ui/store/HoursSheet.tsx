import CalendarOff from 'lucide-react-native/icons/calendar-off';

import type { StoreDetail } from '@/api/schema';
import { getIndiaTime } from '@/core/calendar';
import { getDailyPeriods, WEEKDAYS } from '@/core/schedule';
import { useNow } from '@/hooks/useNow';
import { storeText } from '@/i18n/browse';
import { formatDailyPeriods, formatWeekday } from '@/i18n/schedule';
import { Card, RowCard } from '@/ui/components/Card';
import { describeClosurePeriod } from '@/ui/components/ClosureNotice';
import { GroupLabel } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';

export function HoursSheet({ store, onClose }: { store: StoreDetail; onClose: () => void }) {
  const now = useNow();
  // The API counts weekdays from Monday, dayjs from Sunday.
  const today = (getIndiaTime(now).day() + 6) % 7;
  const closures = store.closures.filter(({ endsAt }) => Date.parse(endsAt) > now);
  return (
    <Sheet title={storeText.hours} onClose={onClose}>
      <Card>
        {WEEKDAYS.map((day) => {
          const variant = day === today ? 'detailStrong' : 'detail';
          const weekday = formatWeekday(day);
          return (
            <Row key={weekday} accessible gap="sm" align="flex-start" justify="space-between" wrap>
              <Typography variant={variant}>
                {day === today ? storeText.today(weekday) : weekday}
              </Typography>
              <Typography variant={variant} align="right">
                {formatDailyPeriods(getDailyPeriods(store.hours, day))}
              </Typography>
            </Row>
          );
        })}
      </Card>
      {closures.length > 0 && (
        <>
          <GroupLabel>{storeText.closures}</GroupLabel>
          <RowCard>
            {closures.map((closure) => (
              <ListRow
                key={closure.id}
                leading={<IconCircle icon={CalendarOff} />}
                title={closure.reason}
                subtitle={describeClosurePeriod(closure, now)}
              />
            ))}
          </RowCard>
        </>
      )}
      <Typography variant="caption" color="textSecondary">
        {storeText.licence(store.licenceNumber)}
      </Typography>
    </Sheet>
  );
}
