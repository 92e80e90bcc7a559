import { assessPayment, isLimitRaise, listSuggestedTopUps } from '@/core/wallet';

import { createTimestamp } from '../../../dev/fake-server/fixtures';
import { NO_LIMITS, PENDING_TOP_UP, WALLET } from '../../../dev/fake-server/routes/wallet';

function assessAmount(amountPaise: number, wallet = {}, limits = {}) {
  const changes = { ...wallet, limits: { ...NO_LIMITS, ...limits } };
  return assessPayment({ ...WALLET, balancePaise: 50_000, ...changes }, amountPaise, Date.now());
}

describe('assessPayment', () => {
  it('allows the whole balance', () => {
    expect(assessAmount(50_000)).toEqual({ kind: 'payable' });
  });

  it('asks for a top-up of the shortfall', () => {
    expect(assessAmount(80_000)).toEqual({ kind: 'needsTopUp', topUpPaise: 30_000 });
  });

  it('raises a shortfall under ₹1 to the smallest top-up', () => {
    expect(assessAmount(50_050)).toEqual({ kind: 'needsTopUp', topUpPaise: 100 });
  });

  it('offers no top-up that the caps would refuse', () => {
    expect(assessAmount(80_000, { addablePaise: 29_999 })).toEqual({
      kind: 'overCaps',
      payablePaise: 79_999,
    });
  });

  it('offers a top-up while a pending one holds the allowance', () => {
    const wallet = { addablePaise: 0, pendingTopUps: [PENDING_TOP_UP] };

    expect(assessAmount(80_000, wallet).kind).toBe('needsTopUp');
  });

  it('offers no top-up without a provider', () => {
    expect(assessAmount(80_000, { topUpsAvailable: false }).kind).toBe('topUpsUnavailable');
  });

  it('offers no top-up for an amount over the spending limit', () => {
    expect(assessAmount(80_000, {}, { remainingPaise: 79_999 }).kind).toBe('overSpendingLimit');
  });

  it('refuses any amount during an exclusion', () => {
    expect(assessAmount(100, {}, { excludedUntil: createTimestamp(1) }).kind).toBe('excluded');
  });

  it('ignores an exclusion that has ended', () => {
    expect(assessAmount(100, {}, { excludedUntil: createTimestamp(-1) }).kind).toBe('payable');
  });
});

it.each([
  [1_000_000, [50_000, 100_000, 200_000]],
  [130_000, [50_000, 100_000, 130_000]],
  [99, []],
])('listSuggestedTopUps stays within %i paise', (addablePaise, expected) => {
  expect(listSuggestedTopUps(addablePaise)).toEqual(expected);
});

it.each([
  [null, 500, false],
  [500, 500, false],
  [500, 501, true],
])('isLimitRaise from %s to %s is %s', (currentPaise, newPaise, expected) => {
  expect(isLimitRaise(currentPaise, newPaise)).toBe(expected);
});
