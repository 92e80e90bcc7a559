import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

export const DAY_MS = 24 * 60 * 60_000;
const INDIA_OFFSET_MINUTES = 330;

/** The wall clock in India at `instant`, whatever the phone's time zone. For reading fields only. */
export function getIndiaTime(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(INDIA_OFFSET_MINUTES, 'minute');
}

/** The date in India as YYYY-MM-DD. */
export function getIndiaDate(instant: Instant): string {
  return getIndiaTime(instant).format('YYYY-MM-DD');
}

/** The timestamp of a YYYY-MM-DD date and an HH:mm time in India. */
export function createIndiaTimestamp(date: string, time = '00:00'): string {
  return `${date}T${time}:00+05:30`;
}

/** How many midnights in India lie between `from` and `to`; negative if `to` is earlier. */
export function countCalendarDays(from: Instant, to: Instant): number {
  return getIndiaTime(to).startOf('day').diff(getIndiaTime(from).startOf('day'), 'day');
}
