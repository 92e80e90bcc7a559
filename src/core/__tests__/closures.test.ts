import { findNextClosure, isWholeDay } from '@/core/closures';

const DRY_DAY = { startsAt: '2027-01-26T00:00:00+05:30', endsAt: '2027-01-27T00:00:00+05:30' };

it.each([
  ['more than a week before', '2027-01-18T23:59:00+05:30', undefined],
  ['a week before', '2027-01-19T00:00:00+05:30', DRY_DAY],
  ['during', '2027-01-26T23:59:00+05:30', DRY_DAY],
  ['at the end of', DRY_DAY.endsAt, undefined],
])('decides whether to announce a closure %s it', (_name, now, expected) => {
  expect(findNextClosure([DRY_DAY], Date.parse(now))).toBe(expected);
});

it('counts midnight to midnight in India as a whole day', () => {
  expect(isWholeDay(DRY_DAY)).toBe(true);
});

it('does not count midnight to midnight in UTC as a whole day', () => {
  expect(isWholeDay({ startsAt: '2027-01-26T00:00Z', endsAt: '2027-01-27T00:00Z' })).toBe(false);
});
