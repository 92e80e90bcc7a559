import { formatRupees } from '@/core/money';
import type { ErrorTexts } from '@/i18n/errors/types';

export const GIFT_ERRORS = {
  gift_daily_limit: 'You’ve sent as many gifts as you can today. Try again tomorrow.',
  gift_to_self: 'That’s your own number. Choose someone else.',
  gift_price_changed: ({ amountPaise }) => `The price is now ${formatRupees(amountPaise ?? 0)}.`,
  gift_not_stocked: ({ reason }) => `${reason ?? 'This drink'} isn’t in stock here.`,
  gift_wrong_area: ({ reason }) => `This gift can be collected only in ${reason}.`,
  gift_declined: 'This gift was declined.',
  gift_expired: 'This gift has expired.',
  gift_redeemed: 'This gift was already collected.',
} satisfies ErrorTexts;
