import { computePauseEnd, findPauseEndProblem } from '@/core/pause';

const NOW = Date.parse('2027-01-10T10:07:00Z');

it('rounds the end up to a quarter of an hour', () => {
  expect(computePauseEnd(NOW, 3)).toBe('2027-01-10T13:15:00.000Z');
});

it.each([
  ['2027-01-10T10:07:00Z', 'past'],
  ['2027-02-09T10:07:00Z', null],
  ['2027-02-09T10:08:00Z', 'tooLate'],
])('finds that an end at %s has the problem %s', (endsAt, problem) => {
  expect(findPauseEndProblem(endsAt, NOW)).toBe(problem);
});
