import type { WalletView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { getExclusionEnd, MIN_AMOUNT_PAISE, type PaymentAssessment } from '@/core/wallet';
import { WALLET_ERRORS } from '@/i18n/errors/wallet';
import { paymentText, walletText } from '@/i18n/wallet';

/** What the caps still allow. */
export function describeAllowance(wallet: WalletView): string {
  const { addablePaise, bindingCap, balanceCapPaise, monthlyLoadCapPaise } = wallet;
  if (addablePaise < MIN_AMOUNT_PAISE) {
    const capPaise = bindingCap === 'balance' ? balanceCapPaise : monthlyLoadCapPaise;
    return walletText.capReached[bindingCap](formatRupees(capPaise));
  }
  return addablePaise < monthlyLoadCapPaise - wallet.monthlyLoadPaise
    ? walletText.addableToCap(formatRupees(addablePaise), formatRupees(balanceCapPaise))
    : walletText.addableThisMonth(formatRupees(addablePaise));
}

/** The server's refusal of a top-up above `addablePaise`. */
export function describeExceededCap({ bindingCap, addablePaise }: WalletView): string {
  const code = bindingCap === 'balance' ? 'balance_cap_exceeded' : 'monthly_load_cap_exceeded';
  return WALLET_ERRORS[code]({ amountPaise: addablePaise });
}

/** Why no top-up of any amount is possible, apart from the caps. */
export function getTopUpDisabledReason(wallet: WalletView, now: number): string | undefined {
  const retryAt = getExclusionEnd(wallet.limits, now);
  if (retryAt) return WALLET_ERRORS.self_excluded({ retryAt });
  return wallet.topUpsAvailable ? undefined : WALLET_ERRORS.top_ups_unavailable;
}

/** Why the assessed payment cannot be made, even with a top-up. */
export function getUnpayableReason(assessment: PaymentAssessment): string | undefined {
  switch (assessment.kind) {
    case 'excluded':
      return WALLET_ERRORS.self_excluded({ retryAt: assessment.excludedUntil });
    case 'overSpendingLimit':
      return WALLET_ERRORS.spending_limit_exceeded({ amountPaise: assessment.remainingPaise });
    case 'topUpsUnavailable':
      return paymentText.shortWithoutTopUps;
    case 'overCaps':
      return paymentText.overCaps(formatRupees(assessment.payablePaise));
    case 'payable':
    case 'needsTopUp':
      return undefined;
  }
}
