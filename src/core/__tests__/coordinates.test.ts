import { formatCoordinates, parseCoordinates } from '@/core/coordinates';

describe('parseCoordinates', () => {
  it.each([
    '13.0418, 80.2341',
    '13.0418,80.2341',
    ' 13.0418 80.2341\n',
    '(13.0418, 80.2341)',
    '13.0418° N, 80.2341° E',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 13.0418, lng: 80.2341 });
  });

  it.each(['', '13.0418', '13,04', '13.04° S, 80.23° E', '91.0, 80.2', '13.0, 180.1', 'T. Nagar'])(
    'refuses %j',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  it('reads back a formatted whole degree', () => {
    const point = { lat: 13, lng: 80.2341 };

    expect(parseCoordinates(formatCoordinates(point))).toEqual(point);
  });
});
