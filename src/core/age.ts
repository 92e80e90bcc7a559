import { createIndiaTimestamp, getIndiaDate, type Instant } from '@/core/calendar';

const EARLIEST_BIRTH_DATE = '1900-01-01';

/** YYYY-MM-DD from typed parts; null unless it is a real date that has passed. */
export function parseBirthDate(
  parts: { day: string; month: string; year: string },
  now: Instant,
): string | null {
  const date = [parts.year, parts.month, parts.day]
    .map((part) => part.trim().padStart(2, '0'))
    .join('-');
  if (!/^\d{4}-\d\d-\d\d$/.test(date)) return null;
  // A day that the month lacks rolls over, so it does not survive the round trip.
  const isRealDate = getIndiaDate(createIndiaTimestamp(date)) === date;
  return isRealDate && date >= EARLIEST_BIRTH_DATE && date <= getIndiaDate(now) ? date : null;
}

/** Completed years. A birthday on 29 February counts from 1 March in a common year. */
export function computeAge(dob: string, now: Instant): number {
  const today = getIndiaDate(now);
  const hasHadBirthday = today.slice(5) >= dob.slice(5);
  return Number(today.slice(0, 4)) - Number(dob.slice(0, 4)) - (hasHadBirthday ? 0 : 1);
}
