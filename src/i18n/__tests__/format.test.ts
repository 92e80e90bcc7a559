import { formatDistance, formatNearbyTime, formatVolume } from '@/i18n/format';

it.each([
  [447, '450 m'],
  [996, '1.0 km'],
  [12_400, '12 km'],
])('formats %d metres as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

it('formats a litre or more in litres', () => {
  expect([750, 1750].map(formatVolume)).toEqual(['750 ml', '1.75 L']);
});

it.each([
  ['2027-01-11T16:30:00Z', '10 pm'],
  ['2027-01-11T18:45:00Z', 'tomorrow, 12:15 am'],
  ['2027-01-14T06:30:00Z', 'Thu 14 Jan, 12 pm'],
])('formats %s in the time of India as %s', (instant, expectedText) => {
  expect(formatNearbyTime(instant, '2027-01-11T09:30:00Z')).toBe(expectedText);
});
