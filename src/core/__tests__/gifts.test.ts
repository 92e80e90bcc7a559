import { findLandingGift, getGiftState, truncateGiftName } from '@/core/gifts';

const EXPIRES_AT = '2027-02-07T10:00:00Z';
const EXPIRY_TIME = Date.parse(EXPIRES_AT);
const NOW = EXPIRY_TIME - 1;

function createGift(statuses: string[], id = 'a', seen = false) {
  return { id, seen, expiresAt: EXPIRES_AT, timeline: statuses.map((status) => ({ status })) };
}

describe('getGiftState', () => {
  it.each([
    [['Sent'], 'open'],
    [['Sent', 'Redeemed'], 'redeemed'],
    [['Sent', 'Declined', 'Refunded'], 'declined'],
    [['Sent', 'Expired', 'Refunded'], 'expired'],
  ])('reads the timeline %j as %s', (statuses, expectedState) => {
    expect(getGiftState(createGift(statuses), NOW)).toBe(expectedState);
  });

  it('expires an open gift at expiresAt without an event', () => {
    expect(getGiftState(createGift(['Sent']), EXPIRY_TIME)).toBe('expired');
  });

  it('keeps a redeemed gift redeemed after expiresAt', () => {
    expect(getGiftState(createGift(['Sent', 'Redeemed']), EXPIRY_TIME)).toBe('redeemed');
  });
});

describe('findLandingGift', () => {
  const gifts = [
    createGift(['Sent', 'Expired', 'Refunded'], 'expired'),
    createGift(['Sent'], 'seen', true),
    createGift(['Sent'], 'unseen'),
  ];

  it('prefers the gift of the link', () => {
    expect(findLandingGift(gifts, 'pegwise://gift/seen', NOW)?.id).toBe('seen');
  });

  it('takes the first open unseen gift without a link', () => {
    expect(findLandingGift(gifts, null, NOW)?.id).toBe('unseen');
  });
});

describe('truncateGiftName', () => {
  it('does not split a surrogate pair at the limit', () => {
    expect(truncateGiftName(`${'a'.repeat(59)}🎉🎉`)).toBe(`${'a'.repeat(59)}🎉`);
  });
});
