import { createIndiaTimestamp, getIndiaTime } from '@/core/calendar';
import { isAllDay, type DailyPeriod } from '@/core/schedule';
import { formatTime } from '@/i18n/format';

/** A week that starts on Monday 1 January, so that its dates name the weekdays. */
const REFERENCE_MONTH = '2024-01';

export const scheduleText = {
  closed: 'Closed',
  allDay: 'Open 24 hours',
  opens: 'Opens',
  closes: 'Closes',
  closesNextDay: 'Closes the next day.',
  addPeriod: 'Add hours after a break',
  removePeriod: 'Remove these hours',
  useEveryDay: 'Use for every day',
  isOpenOn: (weekday: string) => `Open on ${weekday}`,
  noOpenDay: 'Open on at least one day.',

  hour: 'Hour',
  minute: 'Minute',
  am: 'am',
  pm: 'pm',
  chooseDay: 'Choose a day',
  chooseTime: 'Choose a time',
  useTime: (time: string) => `Use ${time}`,
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  dayOf: (label: string) => `${label}, day`,
  timeOf: (label: string) => `${label}, time`,
};

/** `day` 0 is Monday. */
export function formatWeekday(day: number): string {
  return getIndiaTime(createIndiaTimestamp(`${REFERENCE_MONTH}-0${day + 1}`)).format('dddd');
}

/** "January 2027" for a YYYY-MM month. */
export function formatMonthTitle(month: string): string {
  return getIndiaTime(createIndiaTimestamp(`${month}-01`)).format('MMMM YYYY');
}

/** "9:30 pm" for an HH:mm time. */
export function formatTimeOfDay(time: string): string {
  return formatTime(createIndiaTimestamp(`${REFERENCE_MONTH}-01`, time));
}

/** "10 am – 2 pm, 5 pm – 10 pm". */
export function formatDailyPeriods(periods: readonly DailyPeriod[]): string {
  if (periods.length === 0) return scheduleText.closed;
  if (periods.some(isAllDay)) return scheduleText.allDay;
  return periods
    .map(({ opens, closes }) => `${formatTimeOfDay(opens)} – ${formatTimeOfDay(closes)}`)
    .join(', ');
}
