import { DAY_MS } from '@/core/calendar';
import { getOpenStatus, type OpenInterval } from '@/core/openStatus';
import { useNow } from '@/hooks/useNow';
import { commonText } from '@/i18n/common';
import { formatNearbyTime, formatTime, joinDetails } from '@/i18n/format';
import { Typography } from '@/ui/components/Typography';
import type { ColorName } from '@/ui/theme/tokens';

const CLOSING_SOON_MS = 45 * 60_000;

const text = commonText.openStatus;

function describeStatus(
  intervals: readonly OpenInterval[],
  now: number,
): { label: string; color: ColorName; time: string | null } {
  const status = getOpenStatus(intervals, now);
  if (!status.isOpen) {
    const time = status.opensAt && text.opens(formatNearbyTime(status.opensAt, now));
    return { label: text.closed, color: 'error', time };
  }
  const remainingMs = Date.parse(status.closesAt) - now;
  if (remainingMs <= CLOSING_SOON_MS) {
    return { label: text.closingSoon, color: 'warning', time: formatTime(status.closesAt) };
  }
  const time = remainingMs >= DAY_MS ? text.allDay : text.until(formatTime(status.closesAt));
  return { label: text.open, color: 'success', time };
}

interface OpenStatusTextProps {
  intervals: readonly OpenInterval[];
  detail?: string | false | null;
}

/** "Open · until 10 pm", kept right by the clock. */
export function OpenStatusText({ intervals, detail }: OpenStatusTextProps) {
  const { label, color, time } = describeStatus(intervals, useNow());
  const details = joinDetails(time, detail);
  return (
    <Typography variant="detail" color="textSecondary">
      <Typography variant="detailStrong" color={color}>
        {label}
      </Typography>
      {details && ` · ${details}`}
    </Typography>
  );
}
