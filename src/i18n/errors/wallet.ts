import { formatRupees } from '@/core/money';
import { formatUntil, type ErrorTexts } from '@/i18n/errors/types';

function describeRemainingLoad(amountPaise: number | null | undefined): string {
  return amountPaise
    ? `You can add up to ${formatRupees(amountPaise)}.`
    : 'You can’t add more now.';
}

export const WALLET_ERRORS = {
  payment_not_made: 'The payment didn’t go through. No money was taken, so you can try again.',
  payment_unconfirmed:
    'We lost the connection while paying. Don’t pay again: we’ll show the result as soon as you’re back online.',
  idempotency_key_reused: 'This payment was already closed.',
  insufficient_balance: ({ amountPaise }) =>
    `Your wallet is ${formatRupees(amountPaise ?? 0)} short.`,
  balance_cap_exceeded: ({ amountPaise }) =>
    `That would take your wallet over its balance limit. ${describeRemainingLoad(amountPaise)}`,
  monthly_load_cap_exceeded: ({ amountPaise }) =>
    `That’s over this month’s top-up limit. ${describeRemainingLoad(amountPaise)}`,
  too_many_pending_top_ups: 'Several top-ups are still pending. Wait for them to finish.',
  top_ups_unavailable: 'Top-ups are unavailable right now.',
  spending_limit_exceeded: ({ amountPaise }) =>
    `That’s over your monthly spending limit, which has ${formatRupees(amountPaise ?? 0)} left.`,
  self_excluded: ({ retryAt }) => `You’re taking a break from Pegwise ${formatUntil(retryAt)}.`,
  qr_upi: 'That’s a UPI code. Your wallet can pay only a store’s Pegwise QR.',
  qr_foreign: 'That isn’t a Pegwise code. Ask the store for its Pegwise QR.',
  qr_unknown: 'This Pegwise QR is no longer in use. Ask the store for its current one.',
} satisfies ErrorTexts;
