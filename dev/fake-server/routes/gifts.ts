import type { GiftQuote, ReceivedGift, SentGift } from '@/api/schema';

import type { FakeServer } from '../FakeServer';
import { CHENNAI, createId, createPage, createTimestamp, RUM, STORE } from '../fixtures';

export const GIFT_QUOTE: GiftQuote = {
  product: { id: RUM.productId, name: RUM.name, genre: RUM.genre, volumeMl: RUM.volumeMl },
  area: { id: CHENNAI.id, name: CHENNAI.name, minAge: CHENNAI.minAge },
  pricePaise: RUM.pricePaise,
  lowestPricePaise: 80_000,
  storeCount: 2,
  expiresAt: createTimestamp(30 * 24),
};

const OPEN_GIFT = {
  status: 'Sent',
  product: GIFT_QUOTE.product,
  area: GIFT_QUOTE.area,
  senderName: 'Arjun',
  message: 'Congratulations!',
  redeemedStoreName: null,
  createdAt: createTimestamp(-1),
  expiresAt: GIFT_QUOTE.expiresAt,
  timeline: [{ status: 'Sent', at: createTimestamp(-1) }],
} satisfies Partial<ReceivedGift>;

export const RECEIVED_GIFT: ReceivedGift = {
  ...OPEN_GIFT,
  id: createId(701),
  direction: 'received',
  code: 'R8TD5WHN',
  ofAge: true,
  seen: true,
};

export const SENT_GIFT: SentGift = {
  ...OPEN_GIFT,
  id: createId(702),
  direction: 'sent',
  recipientName: 'Meera',
  recipientPhone: '+919840011223',
  pricePaise: GIFT_QUOTE.pricePaise,
  refundedPaise: 0,
  smsStatus: 'sent',
};

/** Makes `initialGift` the user's one received gift. */
export function serveReceivedGift(server: FakeServer, initialGift: ReceivedGift): void {
  let gift = initialGift;
  const getDetail = () => ({ ...gift, stores: [STORE], storeCount: 1 });
  server.handle('get', '/gifts/received', () => createPage([gift]));
  server.handle('get', '/gifts/unseen-count', () => ({ count: gift.seen ? 0 : 1 }));
  server.handle('get', '/gifts/{giftId}', getDetail);
  server.handle('post', '/gifts/mark-seen', () => {
    gift = { ...gift, seen: true };
  });
  server.handle('post', '/gifts/{giftId}/decline', () => {
    const at = createTimestamp();
    const events = (['Declined', 'Refunded'] as const).map((status) => ({ status, at }));
    gift = { ...gift, status: 'Refunded', code: null, timeline: [...gift.timeline, ...events] };
    return getDetail();
  });
}

export function registerGiftsRoutes(server: FakeServer): void {
  server.handle('get', '/gifts/received', () => createPage([]));
  server.handle('get', '/gifts/sent', () => createPage([]));
  server.handle('get', '/gifts/unseen-count', () => ({ count: 0 }));
  server.handle('get', '/gifts/quote', () => GIFT_QUOTE);
  server.handle('post', '/gifts', () => SENT_GIFT);
  server.handle('get', '/gifts/{giftId}', () => SENT_GIFT);
}
