import { MAX_PAUSE_DAY_COUNT, type PauseEndProblem } from '@/core/pause';
import { formatCount } from '@/i18n/format';

const REFUND_CONSEQUENCE =
  'Orders that can no longer be collected are refunded. That can’t be undone.';

function describeRefunds(orderCount: number): string {
  return orderCount === 0
    ? ''
    : ` ${formatCount(orderCount, 'order was', 'orders were')} refunded.`;
}

export const storeSettingsText = {
  licence: (licenceNumber: string) => `Licence or shop no. ${licenceNumber}`,
  notAffiliated: {
    title: 'Listed with prices only',
    message: 'This store takes no Pegwise orders, gifts or payments. Customers pay at the counter.',
  },
  pausedUntil: (time: string) => `Paused until ${time}`,
  areaClosure: (start: string, end: string) =>
    `No sales or handovers in this area from ${start} to ${end}.`,
  refundWarning: (openOrderCount: number) => ({
    title: openOrderCount > 0 ? formatCount(openOrderCount, 'open order') : 'No open orders now',
    message: 'Orders that can no longer be collected in time are cancelled and refunded.',
  }),

  qr: {
    title: 'Payment QR',
    summary: 'Show it or print it',
    label: (storeName: string) => `Payment QR of ${storeName}`,
    signTitle: 'Pay with Pegwise',
    instruction: 'Open Pegwise and tap Scan & Pay',
    staffHint: 'Each payment appears on your Counter. Check there, not on the customer’s phone.',
    share: 'Share for printing',
    fileName: 'pegwise-payment-qr.png',
  },

  hours: {
    title: 'Opening hours',
    hint: 'Tap a day to change its times.',
    save: 'Save hours',
    saved: (orderCount: number) => `Hours saved.${describeRefunds(orderCount)}`,
    edit: 'Edit hours',
    confirmation: {
      title: 'Change your opening hours?',
      message: REFUND_CONSEQUENCE,
      confirmLabel: 'Yes, change them',
    },
  },

  pause: {
    title: 'Pause store',
    summary: 'Close for a while',
    explanation: 'Customers see your store as closed until the time you choose.',
    change: 'Change pause',
    changeSummary: 'Reopen now, or choose another time',
    duration: (hourCount: number) =>
      hourCount < 24 ? formatCount(hourCount, 'hour') : formatCount(hourCount / 24, 'day'),
    endsAt: 'Reopen on',
    endProblems: {
      past: 'Choose a time in the future.',
      tooLate: `A pause can last up to ${MAX_PAUSE_DAY_COUNT} days.`,
    } satisfies Record<PauseEndProblem, string>,
    reason: 'Reason',
    reasonHint: 'Customers see this.',
    reasonPlaceholder: 'Stock-taking, power cut…',
    submit: 'Pause store',
    update: 'Update pause',
    confirmation: (time: string) => ({
      title: `Pause until ${time}?`,
      message: REFUND_CONSEQUENCE,
      confirmLabel: 'Yes, pause',
      isDestructive: true,
    }),
    paused: (orderCount: number) => `Store paused.${describeRefunds(orderCount)}`,
    resume: 'Reopen now',
    resumed: 'Pause ended.',
  },
};
