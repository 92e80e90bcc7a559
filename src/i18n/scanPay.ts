export const scanPayText = {
  instruction: 'Point at the store’s Pegwise QR',
  cameraExplanation:
    'Pegwise uses the camera only to read the store’s QR code, so that you can pay at the counter.',
  checkingQr: 'Checking the code…',
  scanAgain: 'Scan again',

  paying: 'Paying',
  amount: 'Amount',
  amountHint: 'Ask the counter for your total.',
  pay: (amount?: string) => (amount ? `Pay ${amount}` : 'Pay'),
  confirmPayment: (amount: string, storeName: string) => ({
    title: `Pay ${amount} to ${storeName}?`,
    message: 'It leaves your wallet now. Only the store can refund it, and only today.',
    confirmLabel: 'Confirm and pay',
    cancelLabel: 'Not yet',
  }),

  receiptTitle: 'Receipt',
  paid: 'Paid',
  partlyRefunded: 'Paid, partly refunded',
  refunded: 'Refunded',
  reference: 'Reference',
  referenceHint: 'The store sees it at the counter too.',
  refundTitle: (amount: string) => `${amount} is back in your wallet`,
  refundMessage: (time: string) => `Refunded ${time}`,
  getHelp: 'Get help with this payment',
};
