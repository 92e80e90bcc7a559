import { formatCount } from '@/i18n/format';

export const cartText = {
  title: 'Cart',
  itemCount: (count: number) => formatCount(count, 'item'),
  viewCart: 'View cart',
  emptyTitle: 'Your cart is empty',
  emptyMessage: 'Add a drink from a store near you. There’s no minimum order.',
  findDrink: 'Find a drink',
  unitPrice: (price: string) => `${price} each`,
  collectWithin48Hours: 'Collect within 48 hours',
  cannotOrder: 'You can’t order from this store now',
  shortenedByClosure: 'Earlier because of a closure',
  saving: (amount: string) => `Same cart for ${amount} less`,
  compare: 'Compare nearby stores',
  promise:
    'Nothing more to pay for these drinks at the counter. If you don’t collect in time, you get a full refund.',
  pay: (amount: string) => `Pay ${amount}`,
  changes: {
    title: 'We updated your cart',
    newPrice: (drink: string, oldPrice: string, newPrice: string) =>
      `${drink} is now ${newPrice}, was ${oldPrice}.`,
    removed: (drink: string) => `${drink} is out of stock and was removed.`,
  },
  confirmation: {
    title: 'Confirm your order',
    message: (phone: string) => `Enter the code from our SMS to ${phone}.`,
    pay: (amount: string) => `Confirm and pay ${amount}`,
  },
};

export const compareText = {
  title: 'Compare stores',
  hint: 'Tap to move your cart',
  currentCart: 'Your cart',
  cheapestGroup: 'Lowest total',
  completeGroup: 'Have everything',
  incompleteGroup: 'Missing one drink',
  missing: (drink: string) => `Missing: ${drink}`,
  cheaper: (amount: string) => `${amount} less`,
  moreExpensive: (amount: string) => `${amount} more`,
  samePrice: 'Same price',
  emptyTitle: 'No other store has this cart',
  emptyMessage: 'Stores nearby don’t stock enough of these drinks to compare.',
  backToCart: 'Back to cart',
  moved: (storeName: string) => `Cart moved to ${storeName}`,
  confirmRemoval: (storeName: string, drink: string) => ({
    title: `Move your cart to ${storeName}?`,
    message: `It doesn’t have ${drink}, so that will be removed.`,
    confirmLabel: 'Move without it',
    cancelLabel: 'Keep my cart',
  }),
};
