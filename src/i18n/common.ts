import type { Genre } from '@/core/genres';

/** Text that several features show. Each feature has a file of its own beside this one. */
export const commonText = {
  appName: 'Pegwise',
  add: 'Add',
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  clearSearch: 'Clear search',
  directions: 'Directions',
  openSettings: 'Open Settings',
  goHome: 'Go to Home',
  copyCode: 'Copy code',
  codeCopied: 'Code copied',
  healthWarning: 'Consumption of alcohol is injurious to health. Be safe. Don’t drink and drive.',

  genres: {
    whisky: 'Whisky',
    beer: 'Beer',
    rum: 'Rum',
    vodka: 'Vodka',
    gin: 'Gin',
    wine: 'Wine',
    brandy: 'Brandy',
    other: 'Other',
  } satisfies Record<Genre, string>,

  loadFailed: 'Couldn’t load this',
  loadMoreFailed: 'Couldn’t load the rest',
  updatedAt: (time: string) => `Couldn’t refresh. Last updated ${time}`,
  pricesAsOf: (time: string) => `Prices as of ${time}`,
  connectivity: { offline: 'You’re offline', unreachable: 'Can’t reach Pegwise. Reconnecting…' },
  paymentNeedsConnection: {
    offline: 'You’re offline. Connect to pay.',
    unreachable: 'Can’t reach Pegwise, so payments are paused.',
  },
  checkingPayment: 'Checking whether your last payment went through…',
  lastPaymentNotMade: 'Your last payment didn’t go through. No money was taken.',
  noMapsApp: 'No maps app could be opened.',
  mapUnavailable: 'The map needs a connection',
  yourLocation: 'Your location',

  addProduct: (name: string) => `Add ${name}`,
  increaseQuantity: (name: string) => `One more ${name}`,
  decreaseQuantity: (name: string) => `One less ${name}`,
  cartFull: (lineCount: number) => `A cart holds up to ${lineCount} different drinks.`,
  replaceCart: (storeName: string) => ({
    title: 'Start a new cart?',
    message: `Your cart has drinks from ${storeName}. An order comes from one store.`,
    confirmLabel: 'Start new cart',
    cancelLabel: 'Keep my cart',
  }),
  discardChanges: {
    title: 'Discard what you entered?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  },

  openStatus: {
    open: 'Open',
    closed: 'Closed',
    closingSoon: 'Closes soon',
    allDay: '24 hours',
    until: (time: string) => `until ${time}`,
    opens: (time: string) => `opens ${time}`,
  },

  oneTimeCode: {
    label: '6-digit code',
    resend: 'Resend code',
    resendIn: (seconds: number) => `Resend in ${seconds} s`,
  },

  camera: {
    requestTitle: 'Allow the camera',
    offTitle: 'Camera access is off',
    allow: 'Allow camera',
    turnOnInSettings: 'Turn it on in Settings.',
    failedTitle: 'The camera didn’t start',
    failedMessage: 'Close other apps that use the camera, then try again.',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
  },

  fields: {
    required: 'Fill this in.',
    checkForm: 'Something above is missing. Check the form.',
    tooLong: (maxLength: number) => `Use ${maxLength} characters or fewer.`,
    amountInvalid: 'Enter an amount in rupees, like 1,250 or 99.50.',
    amountTooLow: (amount: string) => `Enter at least ${amount}.`,
    amountTooHigh: (amount: string) => `Enter ${amount} or less.`,
  },

  notFoundTitle: 'This page doesn’t exist',
  notFoundMessage: 'The link may be old or incomplete.',
};
