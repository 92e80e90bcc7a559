import { computeAge, parseBirthDate } from '@/core/age';

const NOW = '2027-01-11T12:00:00+05:30';

it('counts a birthday on 29 February from 1 March in a common year', () => {
  const ages = ['2025-02-28', '2025-03-01'].map((day) =>
    computeAge('2004-02-29', `${day}T06:00:00Z`),
  );

  expect(ages).toEqual([20, 21]);
});

it('starts a birthday at midnight in India', () => {
  expect(computeAge('2006-01-12', '2027-01-11T18:30:00Z')).toBe(21);
});

it('pads a single-digit day and month', () => {
  expect(parseBirthDate({ day: '4', month: '8', year: '1990' }, NOW)).toBe('1990-08-04');
});

it.each([
  ['29', '02', '1999'],
  ['01', '13', '1990'],
  ['01', '01', '90'],
  ['12', '01', '2027'],
  ['', '01', '1990'],
])('refuses day %s, month %s, year %s', (day, month, year) => {
  expect(parseBirthDate({ day, month, year }, NOW)).toBeNull();
});
