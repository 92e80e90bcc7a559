/** The smallest top-up or Scan & Pay amount that the API accepts. */
export const MIN_AMOUNT_PAISE = 100;
/** Bounds typed amounts; the wallet's caps are far lower. */
export const MAX_AMOUNT_PAISE = 100_000_000;

const SUGGESTED_TOP_UPS_PAISE = [50_000, 100_000, 200_000];

interface SpendingLimits {
  remainingPaise: number | null;
  excludedUntil: string | null;
}

/** The fields of the API's wallet that decide whether a payment is possible. */
interface WalletState {
  balancePaise: number;
  addablePaise: number;
  topUpsAvailable: boolean;
  pendingTopUps: { amountPaise: number }[];
  limits: SpendingLimits;
}

export type PaymentAssessment =
  | { kind: 'payable' }
  | { kind: 'needsTopUp'; topUpPaise: number }
  | { kind: 'excluded'; excludedUntil: string }
  | { kind: 'overSpendingLimit'; remainingPaise: number }
  | { kind: 'topUpsUnavailable' }
  | { kind: 'overCaps'; payablePaise: number };

/** The end of the self-exclusion, or null if none is running; a cached one may have ended. */
export function getExclusionEnd({ excludedUntil }: SpendingLimits, now: number): string | null {
  return excludedUntil !== null && Date.parse(excludedUntil) > now ? excludedUntil : null;
}

/** Predicts the server's answer to a debit of `amountPaise`, so that the app can explain it first. */
export function assessPayment(
  wallet: WalletState,
  amountPaise: number,
  now: number,
): PaymentAssessment {
  const excludedUntil = getExclusionEnd(wallet.limits, now);
  if (excludedUntil) return { kind: 'excluded', excludedUntil };
  const { remainingPaise } = wallet.limits;
  if (remainingPaise !== null && amountPaise > remainingPaise) {
    return { kind: 'overSpendingLimit', remainingPaise };
  }
  if (amountPaise <= wallet.balancePaise) return { kind: 'payable' };
  if (!wallet.topUpsAvailable) return { kind: 'topUpsUnavailable' };

  const topUpPaise = Math.max(amountPaise - wallet.balancePaise, MIN_AMOUNT_PAISE);
  // A pending top-up uses up the caps, but it can still be completed.
  const pendingPaise = wallet.pendingTopUps.reduce((sum, topUp) => sum + topUp.amountPaise, 0);
  const loadablePaise = wallet.addablePaise + pendingPaise;
  return topUpPaise <= loadablePaise
    ? { kind: 'needsTopUp', topUpPaise }
    : { kind: 'overCaps', payablePaise: wallet.balancePaise + loadablePaise };
}

/** Round amounts within the caps, ending with the allowance itself if that cuts the list short. */
export function listSuggestedTopUps(addablePaise: number): number[] {
  const amounts = SUGGESTED_TOP_UPS_PAISE.map((amount) => Math.min(amount, addablePaise));
  return [...new Set(amounts)].filter((amount) => amount >= MIN_AMOUNT_PAISE);
}

/** True if the change waits 24 hours. `currentPaise` is null without a limit. */
export function isLimitRaise(currentPaise: number | null, newPaise: number): boolean {
  return currentPaise !== null && newPaise > currentPaise;
}
