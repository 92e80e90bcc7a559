import dayjs from 'dayjs';

/** `day` 0 is Monday; times are HH:mm. A `closes` at or before `opens` is on the next day. */
export interface WeeklyPeriod {
  day: number;
  opens: string;
  closes: string;
}

export type DailyPeriod = Omit<WeeklyPeriod, 'day'>;

export interface ClockTime {
  /** 1 to 12. */
  hour: number;
  minute: number;
  meridiem: 'am' | 'pm';
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const ALL_DAY: DailyPeriod = { opens: '00:00', closes: '00:00' };

export function getDailyPeriods(hours: readonly WeeklyPeriod[], day: number): DailyPeriod[] {
  return hours
    .filter((period) => period.day === day)
    .map(({ opens, closes }) => ({ opens, closes }));
}

/** Gives each of `days` the same `periods` and keeps the other days. */
export function replaceDailyPeriods(
  hours: readonly WeeklyPeriod[],
  days: readonly number[],
  periods: readonly DailyPeriod[],
): WeeklyPeriod[] {
  return WEEKDAYS.flatMap((day) =>
    (days.includes(day) ? periods : getDailyPeriods(hours, day)).map((period) => ({
      day,
      ...period,
    })),
  );
}

export function isAllDay({ opens, closes }: DailyPeriod): boolean {
  return opens === ALL_DAY.opens && closes === ALL_DAY.closes;
}

export function parseClockTime(time: string): ClockTime {
  const hour = Number(time.slice(0, 2));
  return {
    hour: hour % 12 || 12,
    minute: Number(time.slice(3)),
    meridiem: hour < 12 ? 'am' : 'pm',
  };
}

export function serializeClockTime({ hour, minute, meridiem }: ClockTime): string {
  const fields = [(hour % 12) + (meridiem === 'pm' ? 12 : 0), minute];
  return fields.map((field) => String(field).padStart(2, '0')).join(':');
}

/** The YYYY-MM-DD dates of a YYYY-MM `month`, after one null for each weekday since Monday. */
export function listMonthCells(month: string): (string | null)[] {
  const firstDay = dayjs(`${month}-01`);
  const offset = (firstDay.day() + 6) % 7;
  return Array.from({ length: offset + firstDay.daysInMonth() }, (_, index) =>
    index < offset ? null : firstDay.date(index - offset + 1).format('YYYY-MM-DD'),
  );
}

export function addMonths(month: string, count: number): string {
  return dayjs(`${month}-01`).add(count, 'month').format('YYYY-MM');
}
