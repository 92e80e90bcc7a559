import type { GiftEventKind } from '@/api/schema';
import type { GiftState } from '@/core/gifts';
import { formatCount } from '@/i18n/format';

export const giftText = {
  title: 'Gift',
  sentYou: (senderName: string) => `${senderName} sent you`,
  quoteMessage: (message: string) => `“${message}”`,
  states: {
    open: 'Sent',
    redeemed: 'Redeemed',
    declined: 'Declined',
    expired: 'Expired',
  } satisfies Record<GiftState, string>,
  events: {
    Sent: 'Sent',
    Redeemed: 'Redeemed',
    Declined: 'Declined',
    Expired: 'Expired',
    Refunded: 'Refunded',
  } satisfies Record<GiftEventKind, string>,
  notFoundTitle: 'This gift isn’t for your number',
  notFoundMessage: (phone: string) =>
    `You’re signed in as ${phone}. To open it, sign in with the number that got the SMS.`,
  seeGifts: 'See my gifts',

  list: {
    inviteTitle: 'This one’s on you',
    inviteMessage: 'Pay here. They collect it at a store near them.',
    send: 'Send a gift',
    received: 'Received',
    sent: 'Sent',
    from: (name: string) => `From ${name}`,
    to: (name: string) => `To ${name}`,
    isNew: 'New',
    useBy: (date: string) => `Use by ${date}`,
    minAge: (minAge: number) => `${minAge}+ only`,
    smsFailed: 'SMS failed',
    noneReceivedTitle: 'No gifts yet',
    noneReceivedMessage: 'When a friend sends a drink to your number, it shows up here.',
    noneSentTitle: 'Nothing sent yet',
    noneSentMessage: 'All you need is a friend’s mobile number. They don’t need the app yet.',
  },

  received: {
    code: 'Gift code',
    qrLabel: 'QR code of the gift',
    useBy: (time: string) => `Use by ${time}. Bring your photo ID.`,
    collectAt: (storeCount: number) =>
      storeCount === 1 ? 'Collect at this store' : `Collect at any of ${storeCount} stores`,
    showStores: (storeCount: number) => `Show ${formatCount(storeCount, 'more store')}`,
    storesUnavailable: (areaName: string) =>
      `Collect it at any Pegwise store in ${areaName} that stocks it. The list of stores needs a connection.`,
    noStoresTitle: 'Out of stock right now',
    noStoresMessage: (areaName: string) =>
      `No store in ${areaName} has this drink today. Your code stays valid, so check again soon.`,
    tooYoungTitle: (minAge: number, areaName: string) =>
      `The legal age in ${areaName} is ${minAge}`,
    tooYoungMessage: (senderName: string) =>
      `We can’t show you this gift’s code. Decline it and ${senderName} gets the money back now.`,
    decline: 'Decline gift',
    confirmDecline: (senderName: string) => ({
      title: 'Decline this gift?',
      message: `${senderName} gets the money back and sees that you declined. This can’t be undone.`,
      confirmLabel: 'Decline',
      cancelLabel: 'Keep gift',
      isDestructive: true,
    }),
    redeemedTitle: 'You collected this gift',
    declinedTitle: 'You declined this gift',
    expiredTitle: 'This gift has expired',
    refundedTo: (senderName: string) => `The money went back to ${senderName}.`,
    notCollected: (date: string, senderName: string) =>
      `It wasn’t collected by ${date}, so the money goes back to ${senderName}.`,
  },

  sent: {
    forRecipient: (name: string) => `For ${name}`,
    titles: {
      open: 'Gift sent',
      redeemed: 'Gift redeemed',
      declined: 'Gift declined',
      expired: 'Gift expired',
    } satisfies Record<GiftState, string>,
    open: (name: string, time: string) => `${name} has until ${time} to collect it.`,
    refunded: (amount: string) => `${amount} is back in your wallet.`,
    refundDue: (amount: string) => `${amount} is on its way back to your wallet.`,
    smsSent: (phone: string) => `SMS sent to ${phone}`,
    smsPending: (phone: string) => `Sending the SMS to ${phone}`,
    smsPendingMessage: 'We keep trying until it goes through.',
    smsFailed: 'The SMS didn’t go through',
    smsFailedMessage: (phone: string) =>
      `The gift is safe. Share the link: it opens when they sign in with ${phone}.`,
    share: 'Share the link',
    shareMessage: (areaName: string, url: string) =>
      `I sent you a gift on Pegwise. Collect it in ${areaName}: ${url}`,
    shareFailed: 'Sharing isn’t available right now.',
    to: 'To',
    area: 'Collect in',
    paid: 'You paid',
    refund: 'Refunded to wallet',
    difference: 'Difference refunded',
    sendAgain: 'Send this drink again',
  },
  collectedAt: (storeName: string | null) => `Collected at ${storeName ?? 'a store'}.`,
};

export const sendGiftText = {
  title: 'Send a gift',
  progress: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  selected: 'Selected',
  change: 'Change',
  chooseAnotherDrink: 'Choose another drink',

  area: {
    title: 'Where is your friend?',
    label: (areaName: string) => `Your friend is in ${areaName}`,
    minAge: (minAge: number) => `${minAge} or older`,
    tooYoung: (minAge: number) => `You must be ${minAge} to send a gift here`,
  },

  drink: {
    title: 'Pick a drink',
    fromStore: (storeName: string) => `From ${storeName}`,
    closeMatches: 'No exact match. These are the closest.',
    noneTitle: 'No drink matches',
    noneMessage: 'Try another name or kind of drink.',
    showAll: 'Show all drinks',
  },

  store: {
    title: 'Where will they collect it?',
    anyStore: (areaName: string) => `Any store in ${areaName}`,
    anyStoreDetail: (storeCount: number) =>
      storeCount === 1 ? '1 store has it' : `They choose from ${storeCount} stores`,
    highestPrice: 'at most',
    suggest: 'Or suggest a store',
    unavailableTitle: 'This drink can’t be gifted here',
    unavailableMessage: 'No store here that takes Pegwise payments has it in stock.',
  },

  recipient: {
    title: 'Who is it for?',
    contacts: 'Contacts',
    number: 'Type a number',
    search: 'Search name or number',
    requestTitle: 'Pick from your contacts',
    requestMessage:
      'Your contacts stay on this phone. Pegwise gets only the name and number that you pick.',
    allow: 'Allow contacts',
    offTitle: 'Contacts access is off',
    deniedMessage: 'Allow it to pick a friend by name, or type their number.',
    blockedMessage: 'Turn it on in Settings to pick a friend by name, or type their number.',
    typeInstead: 'Contacts access is off, so type their number.',
    enterNumber: 'Enter a number',
    noMobile: 'No Indian mobile number',
    numberCount: (count: number) => `${count} mobile numbers`,
    whichNumber: 'Which number?',
    noneTitle: 'No contact found',
    noneMessage: 'You can send a gift to any Indian mobile number.',
    phone: 'Friend’s mobile number',
    phoneHint: 'They get an SMS and sign in with this number.',
    name: 'Friend’s name (optional)',
  },

  message: {
    title: 'Write the card',
    senderName: 'Your name',
    senderNameHint: 'Shown on the card and in the SMS.',
    senderNameRequired: 'Add your name, so they know who it’s from.',
    anonymousSender: 'A friend',
    message: 'Message (optional)',
    length: (length: number, maxLength: number) => `${length} of ${maxLength}`,
    suggestions: ['Happy birthday!', 'Congratulations!', 'Thank you!', 'This one’s on me.'],
    review: 'Review gift',
  },

  review: {
    title: 'Ready to send?',
    collectIn: (areaName: string) => `Collect in ${areaName}`,
    collectBy: (storeCount: number, date: string, minAge: number) =>
      `${formatCount(storeCount, 'store')} · by ${date} · age ${minAge}+`,
    chosenStore: 'The store you chose',
    listedFirst: 'Listed first for your friend',
    differenceTitle: 'Any difference comes back',
    priceRange: (lowest: string, highest: string) =>
      `Stores charge ${lowest} to ${highest}. You pay the highest, so your friend pays nothing.`,
    singlePrice: 'Your friend pays nothing. A lower price at the store is refunded.',
    refundPromise: 'Not collected? You get it all back.',
    pay: (amount: string) => `Pay ${amount} and send`,
  },
};
