export const MAX_GIFT_NAME_LENGTH = 60;
export const MAX_GIFT_MESSAGE_LENGTH = 140;

export type GiftState = 'open' | 'redeemed' | 'declined' | 'expired';

interface GiftHistory {
  expiresAt: string;
  timeline: { status: string }[];
}

/** Fits a contact's name into the API's limit, which counts code points. */
export function truncateGiftName(name: string): string {
  return [...name.trim()].slice(0, MAX_GIFT_NAME_LENGTH).join('');
}

/** A gift is expired from `expiresAt` on, even in cached data or before the server's sweep. */
export function getGiftState(gift: GiftHistory, now: number): GiftState {
  const hasEvent = (status: string) => gift.timeline.some((event) => event.status === status);
  if (hasEvent('Redeemed')) return 'redeemed';
  if (hasEvent('Declined')) return 'declined';
  return hasEvent('Expired') || Date.parse(gift.expiresAt) <= now ? 'expired' : 'open';
}

/** The gift to open after sign-in: the one that `linkUrl` names, or else the first unseen one. */
export function findLandingGift<Gift extends GiftHistory & { id: string; seen: boolean }>(
  gifts: Gift[],
  linkUrl: string | null,
  now: number,
): Gift | undefined {
  return (
    gifts.find((gift) => linkUrl?.includes(`gift/${gift.id}`)) ??
    gifts.find((gift) => !gift.seen && getGiftState(gift, now) === 'open')
  );
}
