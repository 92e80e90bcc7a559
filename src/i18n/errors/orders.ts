import type { ErrorTexts } from '@/i18n/errors/types';

export const ORDER_ERRORS = {
  cart_changed: 'Prices or stock changed. Check the new total.',
  store_not_opening: 'This store doesn’t open in the next 48 hours, so you couldn’t collect.',
  order_cancelled: 'This order was cancelled and refunded.',
  order_collected: 'This order was already collected.',
  order_expired: 'This order wasn’t collected in time and is refunded.',
  order_ready: 'The store has already packed this order, so only the store can cancel it.',
} satisfies ErrorTexts;
