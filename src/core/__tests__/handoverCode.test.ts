import { parseHandoverCode } from '@/core/handoverCode';

it.each([
  ['b3n 9tc', 'B3N9TC'],
  [' R8TD-5WHN ', 'R8TD5WHN'],
])('reads "%s" as %s', (text, code) => {
  expect(parseHandoverCode(text)).toBe(code);
});

it.each(['', 'B3N9T', 'B3N9TC2', 'B3N9T0', 'B3N9TL', 'upi://pay?pa=shop@bank'])(
  'finds no code in "%s"',
  (text) => {
    expect(parseHandoverCode(text)).toBeNull();
  },
);
