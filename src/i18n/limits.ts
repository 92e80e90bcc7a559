const DELAY_MESSAGE =
  'Your current limit stays for 24 hours, and you can change your mind until then.';

export const limitsText = {
  title: 'Spending limits',
  introduction: 'You decide how much, and when to pause.',
  needsConnection: 'Connect to change this.',

  limitTitle: 'Monthly limit',
  limitSubtitle: 'Covers every wallet payment',
  spent: 'Spent this month',
  currentLimit: 'Your limit',
  remaining: (amount: string, date: string) => `${amount} left. Starts afresh on ${date}.`,
  noLimit: 'You haven’t set a limit.',
  setLimit: 'Set a limit',
  changeLimit: 'Change limit',
  limitField: 'Most to spend in a month',
  limitRule: 'A lower limit starts at once. Raising or removing it takes 24 hours.',
  saveLimit: 'Save limit',
  removeLimit: 'Remove limit',
  confirmTightening: (limit: string) => ({
    title: `Set your limit to ${limit}?`,
    message: 'It starts now. If you raise or remove it later, that takes 24 hours.',
    confirmLabel: 'Yes, set it',
  }),
  confirmRaise: (limit: string) => ({
    title: `Raise your limit to ${limit}?`,
    message: DELAY_MESSAGE,
    confirmLabel: 'Raise in 24 hours',
  }),
  confirmRemoval: {
    title: 'Remove your limit?',
    message: DELAY_MESSAGE,
    confirmLabel: 'Remove in 24 hours',
  },
  pendingTitle: (limit: string | null) => (limit ? `Raise to ${limit} pending` : 'Removal pending'),
  pendingMessage: (time: string) => `Takes effect ${time}.`,
  keepLimit: (limit: string) => `Keep it at ${limit}`,

  breakTitle: 'Take a break',
  breakSubtitle: 'Self-exclusion, a day or longer',
  breakEffects:
    'During a break you can’t pay or top up, and gifts to you go back to their senders. Your balance stays yours.',
  activeBreakTitle: 'You’re on a break',
  activeBreakMessage: (time: string) => `Until ${time}. Take good care of yourself.`,
  chooseBreak: 'Choose how long',
  extendBreak: 'Extend my break',
  breakDurations: [
    { days: 1, label: '24 hours' },
    { days: 7, label: '1 week' },
    { days: 30, label: '30 days' },
    { days: 90, label: '90 days' },
    { days: 365, label: '1 year' },
    { days: 1826, label: '5 years' },
  ],
  breakEnd: (time: string) => `Your break would end on ${time}.`,
  breakRule: 'A break can be extended, but not ended early.',
  chooseDuration: 'Pick a length, counted from now.',
  saveBreak: 'Extend it',
  startBreak: 'Start my break',
  confirmBreak: (time: string) => ({
    title: `Take a break until ${time}?`,
    message:
      'Nobody can end it early, not even our support team. Gifts waiting for you go back to their senders.',
    confirmLabel: 'Yes, take a break',
    cancelLabel: 'Not now',
  }),
};
