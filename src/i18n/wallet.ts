import type { TransactionStatus, TransactionType } from '@/api/schema';

export const walletText = {
  title: 'Wallet',
  balance: 'Balance',
  unknownBalance: '₹ –',
  balanceFailed: 'Couldn’t load your balance',
  topUp: 'Top up',
  limits: 'Limits',
  addableThisMonth: (amount: string) => `You can add ${amount} more this month`,
  addableToCap: (amount: string, cap: string) =>
    `You can add ${amount} more, up to a balance of ${cap}`,
  capReached: {
    balance: (cap: string) => `Your wallet holds up to ${cap}, so you can’t add more yet.`,
    monthlyLoad: (cap: string) => `You’ve added this month’s maximum of ${cap}.`,
  },
  limitRemaining: (amount: string) => `${amount} left of your monthly spending limit`,
  emptyTitle: 'No transactions yet',
  emptyMessage: 'Top up once, then pay for orders, gifts and at the counter.',
  transactionTypes: {
    topup: 'Top-up',
    order: 'Order',
    scanpay: 'Scan & Pay',
    gift: 'Gift',
    refund: 'Refund',
    payout: 'Balance returned',
  } satisfies Record<TransactionType, string>,
  transactionStatuses: { pending: 'Pending', failed: 'Failed' } satisfies Partial<
    Record<TransactionStatus, string>
  >,
  nothingAdded: 'Nothing added',
};

export const paymentText = {
  total: 'Total',
  walletBalance: 'Wallet balance',
  shortBy: 'Short by',
  balanceAfter: 'Left after paying',
  topUpAndContinue: (amount: string) => `Top up ${amount} and continue`,
  shortWithoutTopUps: 'Your balance is short, and top-ups are unavailable right now.',
  overCaps: (amount: string) =>
    `Wallet limits let you pay up to ${amount} right now, even with a top-up.`,
};

export const topUpText = {
  title: 'Top up',
  amount: 'Amount to add',
  submit: (amount?: string) => (amount ? `Add ${amount}` : 'Add money'),
  providerNote: 'You’ll pay on the payment provider’s page.',
  pendingNotice: (amount: string) => `A top-up of ${amount} is pending`,
  resume: 'Resume',
  pendingTitle: 'Waiting for your payment',
  pendingMessage: (time: string) =>
    `Finish paying by ${time}. Already paid? You can close this: the money is added as soon as your bank confirms.`,
  openPage: 'Open payment page',
  preparingPage: 'Getting the payment page ready…',
  pageFailed: 'The payment page didn’t open. Try again.',
  doneTitle: 'Added to your wallet',
  doneMessage: (balance: string) => `Your balance is ${balance}.`,
  failedTitle: 'Top-up failed',
  failedMessage:
    'Nothing was added to your wallet. If your bank took the money, it will be returned.',
  lateMessage:
    'Your payment arrived too late, so nothing was added to your wallet. We’re returning it to the account you paid from.',
  returnedMessage: (date: string) =>
    `Your payment arrived too late, so we returned it on ${date} to the account you paid from.`,
};
