import { formatAmountInput, formatRupees, formatSignedRupees, parseRupees } from '@/core/money';

describe('formatRupees', () => {
  it.each([
    [0, '₹0'],
    [5, '₹0.05'],
    [9_950, '₹99.50'],
    [100_000, '₹1,000'],
    [12_000_000, '₹1,20,000'],
    [1_234_567_800, '₹1,23,45,678'],
    [-148_000, '−₹1,480'],
  ])('formats %i paise as %s', (amountPaise, expected) => {
    expect(formatRupees(amountPaise)).toBe(expected);
  });
});

describe('formatSignedRupees', () => {
  it.each([
    [56_000, '+₹560'],
    [-32_000, '−₹320'],
    [0, '₹0'],
  ])('formats %i paise as %s', (amountPaise, expected) => {
    expect(formatSignedRupees(amountPaise)).toBe(expected);
  });
});

describe('parseRupees', () => {
  it.each([
    ['1,250', 125_000],
    ['1250.50', 125_050],
    ['₹ 1250', 125_000],
    [' Rs. 1,20,000/- ', 12_000_000],
    ['120,000', 12_000_000],
    ['12.5', 1_250],
    ['12.', 1_200],
    ['007', 700],
  ])('reads "%s" as %i paise', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  it.each(['', '₹', '12,50', '1.250', '1.2.3', '-5', '1e3', '1 250', 'ten', '9'.repeat(20)])(
    'refuses "%s"',
    (text) => {
      expect(parseRupees(text)).toBeNull();
    },
  );

  it('reads back every amount up to ₹1,200 without a rounding error', () => {
    const amounts = Array.from({ length: 120_001 }, (_, amountPaise) => amountPaise);

    expect(amounts.filter((amount) => parseRupees(formatAmountInput(amount)) !== amount)).toEqual(
      [],
    );
  });
});
