import { formatCount } from '@/i18n/format';

export const handoverText = {
  codeLabel: 'Pickup or gift code',
  codeMalformed: 'A code has 6 or 8 letters and digits, and never 0, O, 1, I or L.',
  lookUp: 'Look up',
  scan: 'Scan',
  scanCode: 'Scan a code',
  remainingAttempts: (count: number) =>
    `${formatCount(count, 'more wrong code locks', 'more wrong codes lock')} entry for 10 minutes.`,
  locked: (time: string) => ({
    title: `Code entry is locked until ${time}`,
    message: 'Five codes in a row were refused. You can still prepare orders and take payments.',
  }),

  scanner: {
    instruction: 'Point at the customer’s pickup or gift QR',
    explanation: 'Pegwise uses the camera only to read customers’ pickup and gift codes.',
    foreignQr: 'That isn’t a Pegwise pickup or gift code.',
    checking: 'Checking the code…',
    typeInstead: 'Type the code instead',
  },

  paymentReceived: (amount: string) => `${amount} received`,
  paymentSource: 'Scan & Pay',
  reference: (reference: string) => `ref ${reference}`,

  toPrepare: (count: number) => `${count} to prepare`,
  readyForPickup: (count: number) => `${count} ready for pickup`,
  emptyTitle: 'No orders waiting',
  emptyMessage: 'New orders and payments appear here the moment a customer pays.',
  showPaymentQr: 'Show payment QR',
  order: (number: number) => `Order ${number}`,
  drinkCount: (count: number) => formatCount(count, 'drink'),
  markReady: 'Mark ready',
  markOrderReady: (number: number) => `Mark order ${number} ready`,
  markedReady: (number: number) => `Order ${number} is ready. We’ve told the customer.`,
  ready: 'Ready',
  expires: (time: string) => `Refunded automatically if not collected by ${time}.`,
  needsCode: 'To hand it over, scan or type the customer’s code.',

  gift: 'Gift',
  paidInFull: 'Paid in full',
  giftEarns: 'Your store earns',
  quantity: (qty: number) => `× ${qty}`,
  checkId: (minAge: number) => `Check photo ID: ${minAge} or older`,
  handOver: 'Hand over',
  cannotHandOver: 'Can’t hand over',
  giftStaysValid: 'Not handed over. The gift stays valid.',
  handedOver: (title: string) => `${title} handed over`,
  unconfirmed: {
    title: 'Not confirmed yet',
    message: 'Keep the drinks until Hand over goes through. Tapping it again is safe.',
  },
  recordedEarlier: {
    title: 'Already recorded as handed over',
    message: 'Your earlier tap probably went through. Hand it over unless a colleague just did.',
  },

  cancellation: {
    open: 'Can’t fulfil',
    explanation: (amount: string) =>
      `Cancelling returns ${amount} to the customer’s wallet, and they see your reason.`,
    reasonLabel: 'Why?',
    reasons: {
      outOfStock: 'Out of stock',
      noId: 'No valid photo ID',
      closing: 'Store closed',
      other: 'Another reason',
    },
    reasonRequired: 'Choose a reason.',
    otherReasonLabel: 'Reason for the customer',
    outOfStockLabel: 'Mark as out of stock',
    outOfStockRequired: 'Tick the drinks that ran out.',
    submit: (amount: string) => `Cancel and refund ${amount}`,
    keep: 'Keep the order',
    done: (amount: string) => `Order cancelled. ${amount} refunded.`,
  },
};
