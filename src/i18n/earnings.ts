import type { EarningSource, StatementStatus } from '@/api/schema';
import { formatCount } from '@/i18n/format';

export const earningsText = {
  earnedToday: 'Earned today',
  awaitingPayout: (amount: string) => `${amount} from earlier days awaits payout`,
  nothingAwaitingPayout: 'Nothing from earlier days awaits payout',
  statements: 'Daily statements',
  statement: 'Statement',
  statuses: { open: 'Open', unpaid: 'Unpaid', paid: 'Paid' } satisfies Record<
    StatementStatus,
    string
  >,
  rowCount: (count: number) => formatCount(count, 'entry', 'entries'),
  emptyTitle: 'No earnings yet',
  emptyMessage: 'Your store earns when it hands over an order or a gift, or takes a Scan & Pay.',
  statementOpen: 'This statement closes at midnight.',
  statementUnpaid: 'Closed. The bank reference appears here once it’s paid out.',
  statementPaid: (date: string, bankReference: string) =>
    `Paid out on ${date}. Bank reference ${bankReference}.`,
  /** The argument is the order's title, the gift's drink or the payment's reference. */
  sources: {
    order: (title) => title,
    gift: (drink) => `Gift · ${drink}`,
    scanpay: (reference) => `Scan & Pay · ${reference}`,
    scanpay_refund: (reference) => `Refund · ${reference}`,
  } satisfies Record<EarningSource, (description: string) => string>,
  handledBy: (name: string) => `by ${name}`,

  payments: {
    title: 'Today’s payments',
    summary: 'Check or refund a Scan & Pay',
    hint: 'Tap a payment to refund it. Refunds are possible once, on the same day.',
    reference: (reference: string) => `Ref ${reference}`,
    refunded: 'Refunded',
    partlyRefunded: (amount: string) => `${amount} refunded`,
    ownPayment: 'Your own payment',
    emptyTitle: 'No payments today',
    emptyMessage: 'When a customer scans your QR and pays, it appears here at once.',
    showQr: 'Show payment QR',
  },

  refund: {
    title: 'Refund payment',
    full: 'Full amount',
    part: 'Part of it',
    amount: 'Amount to refund',
    explanation: 'The money goes back to the customer’s wallet and comes off today’s earnings.',
    submit: 'Refund',
    confirmation: (amount: string, reference: string) => ({
      title: `Refund ${amount}?`,
      message: `Payment ${reference} can be refunded only once, and this can’t be undone.`,
      confirmLabel: `Refund ${amount}`,
      isDestructive: true,
    }),
    done: (amount: string) => `${amount} is back in the customer’s wallet.`,
  },
};
