import {
  countCalendarDays,
  createIndiaTimestamp,
  getIndiaTime,
  type Instant,
} from '@/core/calendar';

const MINUTE_MS = 60_000;

/** "1 store", "2 stores". Hermes has no Intl.PluralRules. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-IN')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatVolume(volumeMl: number): string {
  return volumeMl >= 1000 ? `${volumeMl / 1000} L` : `${volumeMl} ml`;
}

export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  if (roundedMeters < 1000) return `${roundedMeters}\u00A0m`;
  return `${(roundedMeters / 1000).toFixed(roundedMeters < 10_000 ? 1 : 0)}\u00A0km`;
}

/** "6:42 pm", "10 pm". The space does not break. All times are those of India. */
export function formatTime(instant: Instant): string {
  const time = getIndiaTime(instant);
  return time.format(time.minute() === 0 ? 'h\u00A0a' : 'h:mm\u00A0a');
}

/** "Tue 12 Jan", with the year if it is not the current one. */
export function formatDate(instant: Instant, now: Instant = Date.now()): string {
  const time = getIndiaTime(instant);
  return time.format(time.year() === getIndiaTime(now).year() ? 'ddd D MMM' : 'D MMM YYYY');
}

/** "Tue 12 Jan, 6:42 pm". */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(instant: Instant, now: Instant = Date.now()): string {
  const dayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  return dayNames[countCalendarDays(now, instant)] ?? formatDate(instant, now);
}

/** The time alone if it is today, else with its day. */
export function formatNearbyTime(instant: Instant, now: Instant = Date.now()): string {
  const dayCount = countCalendarDays(now, instant);
  if (dayCount === 0) return formatTime(instant);
  if (Math.abs(dayCount) > 1) return formatDateTime(instant);
  return `${formatDay(instant, now).toLowerCase()}, ${formatTime(instant)}`;
}

/** "just now", "12 min ago", "3 h ago", "2 days ago". */
export function formatElapsedTime(instant: Instant, now: number = Date.now()): string {
  const minuteCount = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return `${formatCount(countCalendarDays(instant, now), 'day')} ago`;
}

/** "14 August 1990" for a YYYY-MM-DD date. */
export function formatLongDate(date: string): string {
  return getIndiaTime(createIndiaTimestamp(date)).format('D MMMM YYYY');
}
