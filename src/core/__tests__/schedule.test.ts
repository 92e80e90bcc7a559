import {
  listMonthCells,
  parseClockTime,
  replaceDailyPeriods,
  serializeClockTime,
} from '@/core/schedule';

const EVENING = { opens: '17:00', closes: '01:00' };
const MORNING = { opens: '09:00', closes: '12:00' };

it('replaces the periods of one day and keeps the others', () => {
  const hours = [0, 1].map((day) => ({ day, ...EVENING }));

  expect(replaceDailyPeriods(hours, [0], [MORNING])).toEqual([
    { day: 0, ...MORNING },
    { day: 1, ...EVENING },
  ]);
});

it.each([
  ['00:00', { hour: 12, minute: 0, meridiem: 'am' }],
  ['12:30', { hour: 12, minute: 30, meridiem: 'pm' }],
  ['21:05', { hour: 9, minute: 5, meridiem: 'pm' }],
] as const)('converts %s to the 12-hour clock and back', (time, clockTime) => {
  expect(parseClockTime(time)).toEqual(clockTime);
  expect(serializeClockTime(clockTime)).toBe(time);
});

it('starts a month under its weekday', () => {
  expect(listMonthCells('2028-02').slice(0, 2)).toEqual([null, '2028-02-01']);
});

it('includes the leap day', () => {
  expect(listMonthCells('2028-02').at(-1)).toBe('2028-02-29');
});
