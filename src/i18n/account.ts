import { formatCount } from '@/i18n/format';

export const accountText = {
  title: 'Account',
  addName: 'Add your name',
  editName: 'Edit your name',
  nameTitle: 'Your name',
  name: 'Name',
  nameHint: 'Friends see it on the gifts that you send.',
  nameSaved: 'Name saved',
  switchToShopping: 'Switch to shopping',
  switchToWork: { staff: 'Switch to the store console', admin: 'Switch to operations' },

  shoppingGroup: 'Shopping',
  area: 'Area',
  saved: 'Saved drinks and stores',
  limits: 'Spending limit and break',

  helpGroup: 'Help',
  support: 'Support',
  feedback: 'Send feedback',

  privacyGroup: 'Privacy',
  privacyNotice: 'Privacy notice',
  mapTelemetry: 'Share map usage',
  mapTelemetryDetail: 'With Mapbox, including your location',

  signOut: 'Sign out',
  signOutConfirmation: {
    title: 'Sign out?',
    message:
      'Your cart and pickup codes are removed from this phone. Your wallet, orders and gifts stay in your account.',
    confirmLabel: 'Sign out',
    isDestructive: true,
  },
  version: (version: string) => `Pegwise ${version}`,

  deletion: {
    title: 'Delete account',
    heading: 'Before you go',
    message: 'Deleting your account can’t be undone.',
    blockersGroup: 'Finish these first',
    blockers: {
      openOrderCount: {
        title: (count: number) => formatCount(count, 'open order'),
        detail: 'Not collected or refunded yet',
      },
      sentGiftCount: {
        title: (count: number) => `${formatCount(count, 'gift')} you sent`,
        detail: 'Not redeemed or refunded yet',
      },
      receivedGiftCount: {
        title: (count: number) => `${formatCount(count, 'gift')} for you`,
        detail: 'Redeem or decline first',
      },
      hasPendingTopUp: { title: () => 'A top-up in progress', detail: 'It ends within 10 minutes' },
    },
    effectsGroup: 'What happens',
    balanceTitle: (amount: string) => `Your ${amount} is returned`,
    balanceDetail: 'Our team sends your wallet balance back to the account you topped up from.',
    noBalanceTitle: 'Your wallet is closed',
    noBalanceDetail: 'It’s empty, so there’s nothing to return.',
    erasedTitle: 'Your details are erased',
    erasedDetail:
      'Your name, number, date of birth, saved list, gift messages, feedback, and support messages and photos.',
    keptTitle: 'Some records stay',
    keptDetail:
      'Payment records stay without your name or number. If you sign up again, this month’s top-ups, your spending limit and any break still apply until they end.',
    action: 'Delete my account',
    confirmation: {
      title: 'Delete your account?',
      message: 'You’ll be signed out on every phone. This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    },
    deleted: 'Your account was deleted',
  },
};
