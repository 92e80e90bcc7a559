import CalendarOff from 'lucide-react-native/icons/calendar-off';

import type { StoreDetail, WeeklyInterval } from '@/api/schema';
import { createIndiaTimestamp, getIndiaDate, getIndiaTime } from '@/core/calendar';
import { useNow } from '@/hooks/useNow';
import { storeText } from '@/i18n/browse';
import { formatTime } from '@/i18n/format';
import { Card, RowCard } from '@/ui/components/Card';
import { describeClosurePeriod } from '@/ui/components/ClosureNotice';
import { GroupLabel } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { Sheet } from '@/ui/components/Sheet';
import { Typography } from '@/ui/components/Typography';

function describeDayHours(intervals: WeeklyInterval[], now: number): string {
  const formatTimeOfDay = (time: string) =>
    formatTime(createIndiaTimestamp(getIndiaDate(now), time));
  const ranges = intervals.map(({ opens, closes }) =>
    opens === closes
      ? storeText.allDay
      : storeText.timeRange(formatTimeOfDay(opens), formatTimeOfDay(closes)),
  );
  return ranges.join('\n') || storeText.closed;
}

export function HoursSheet({ store, onClose }: { store: StoreDetail; onClose: () => void }) {
  const now = useNow();
  // The API counts weekdays from Monday, dayjs from Sunday.
  const today = (getIndiaTime(now).day() + 6) % 7;
  const closures = store.closures.filter(({ endsAt }) => Date.parse(endsAt) > now);
  return (
    <Sheet title={storeText.hours} onClose={onClose}>
      <Card>
        {storeText.weekdays.map((weekday, day) => {
          const variant = day === today ? 'detailStrong' : 'detail';
          const intervals = store.hours.filter((interval) => interval.day === day);
          return (
            <Row key={weekday} accessible gap="sm" align="flex-start" justify="space-between" wrap>
              <Typography variant={variant}>
                {day === today ? storeText.today(weekday) : weekday}
              </Typography>
              <Typography variant={variant} align="right">
                {describeDayHours(intervals, now)}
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
