import { formatDistance, formatNearbyTime, formatVolume } from '@/i18n/format';

it.each([
  [447, '450\u00A0m'],
  [996, '1.0\u00A0km'],
  [12_400, '12\u00A0km'],
])('formats %d metres as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

it('formats a litre or more in litres', () => {
  expect([750, 1750].map(formatVolume)).toEqual(['750 ml', '1.75 L']);
});

it.each([
  ['2027-01-11T16:30:00Z', '10\u00A0pm'],
  ['2027-01-11T18:45:00Z', 'tomorrow, 12:15\u00A0am'],
  ['2027-01-14T06:30:00Z', 'Thu 14 Jan, 12\u00A0pm'],
])('formats %s in the time of India as %s', (instant, expectedText) => {
  expect(formatNearbyTime(instant, '2027-01-11T09:30:00Z')).toBe(expectedText);
});
