import CalendarOff from 'lucide-react-native/icons/calendar-off';

import type { ClosureView } from '@/api/schema';
import { findNextClosure, isWholeDay } from '@/core/closures';
import { useNow } from '@/hooks/useNow';
import { closureText } from '@/i18n/closures';
import { formatDate, formatNearbyTime } from '@/i18n/format';
import { Notice } from '@/ui/components/Notice';

export function describeClosurePeriod(closure: ClosureView, now: number): string {
  const endTime = formatNearbyTime(closure.endsAt, now);
  if (Date.parse(closure.startsAt) <= now) return closureText.running(endTime);
  if (isWholeDay(closure)) return closureText.comingWholeDay(formatDate(closure.startsAt, now));
  return closureText.coming(formatNearbyTime(closure.startsAt, now), endTime);
}

/** The running closure, or the next one within a week; otherwise renders nothing. */
export function ClosureNotice({ closures }: { closures: readonly ClosureView[] }) {
  const now = useNow();
  const closure = findNextClosure(closures, now);
  if (!closure) return null;
  return (
    <Notice
      icon={CalendarOff}
      title={closure.reason}
      message={describeClosurePeriod(closure, now)}
    />
  );
}
