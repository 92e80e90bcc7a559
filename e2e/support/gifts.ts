import type { GiftQuote, GiftRequest, SentGift, SignInResult } from '@/api/schema';

import type { Backend } from './backend';

/** Starts the app as on any launch after the first, when a new gift no longer opens by itself. */
export const RETURNING_USER_VALUES = { 'account:has-checked-gifts': true };

type GiftOptions = Pick<GiftRequest, 'productId' | 'recipientPhone'> & Partial<GiftRequest>;

/** Pays for a gift through the API at its quoted price, by default from Arjun in Chennai. */
export async function sendGift(
  backend: Backend,
  sender: SignInResult,
  options: GiftOptions,
): Promise<SentGift> {
  const gift = { areaId: 'chennai', senderName: 'Arjun', ...options };
  const quotePath = `/gifts/quote?productId=${gift.productId}&areaId=${gift.areaId}`;
  const { pricePaise }: GiftQuote = await backend.call('GET', quotePath, { as: sender });
  return backend.call('POST', '/gifts', { as: sender, data: { ...gift, pricePaise } });
}
