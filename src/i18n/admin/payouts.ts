import type { StatementStatus } from '@/api/schema';
import { formatCount } from '@/i18n/format';

export const payoutText = {
  title: 'Payouts',
  owed: 'Owed to stores',
  earnedToday: (amount: string) => `Plus ${amount} earned so far today`,
  statuses: { unpaid: 'Unpaid', paid: 'Paid', open: 'Today' } satisfies Record<
    StatementStatus,
    string
  >,
  empty: {
    unpaid: { title: 'Nothing to pay', message: 'Each day’s statements arrive at midnight.' },
    paid: { title: 'No payouts yet', message: 'Record a payout under Unpaid and it moves here.' },
    open: { title: 'No earnings today', message: 'Stores earn when they hand over or get paid.' },
  } satisfies Record<StatementStatus, object>,
  entryCount: (count: number) => formatCount(count, 'entry', 'entries'),
  recordPayout: 'Record payout',
  payoutRecorded: 'Payout recorded',
  markAsSent: 'Mark as sent',
  bankReference: 'Bank reference',
  bankReferenceHint: 'Make the transfer at the bank first. This record can’t be changed.',
  reference: (bankReference: string) => `Ref. ${bankReference}`,

  export: 'Export statements',
  exportStatus: 'Statements',
  exportPeriod: 'Period',
  periods: { all: 'All time', day: 'Yesterday', week: 'Last 7 days', month: 'Last 31 days' },
  shareCsv: 'Share CSV file',
};

export const lateTopUpText = {
  title: 'Late top-ups',
  explanation:
    'These payments arrived after the top-up had failed, so nothing was credited. Refund each at its source.',
  waiting: (count: number) => `${formatCount(count, 'late top-up')} to refund`,
  statuses: { pending: 'To refund', refunded: 'Refunded' },
  empty: { pending: 'Nothing to refund', refunded: 'No refunds recorded yet' },
  paidAt: (time: string) => `Paid ${time}`,
  paymentReference: (topUpId: string) => `Find it at the payment provider as ${topUpId}`,
  recordRefund: 'Record refund',
  refundRecorded: 'Refund recorded',
};

export const walletCapText = {
  title: 'Wallet caps',
  balanceCap: 'Balance cap',
  balanceCapHint: 'The most that top-ups can bring a wallet to. Refunds are always credited.',
  monthlyLoadCap: 'Monthly top-up cap',
  monthlyLoadCapHint: 'The most that a person can add in a calendar month.',
  warning: 'Caps apply to every wallet at once. Keep them within what your RBI licence allows.',
  save: 'Save caps',
  saved: 'Caps saved',
  confirm: (balanceCap: string, monthlyLoadCap: string) => ({
    title: 'Change the caps for everyone?',
    message: `Wallets can hold ${balanceCap} and take ${monthlyLoadCap} a month.`,
    confirmLabel: 'Change caps',
  }),
};
