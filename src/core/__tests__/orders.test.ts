import { getCurrentStatus, opensBeforeExpiry, ORDER_LIFETIME_MS } from '@/core/orders';

const expiresAt = '2027-01-12T13:00:00Z';
const EXPIRY_TIME = Date.parse(expiresAt);

describe('getCurrentStatus', () => {
  it('keeps an open status before expiresAt', () => {
    expect(getCurrentStatus({ status: 'Ready', expiresAt }, EXPIRY_TIME - 1)).toBe('Ready');
  });

  it('expires an open order at expiresAt', () => {
    expect(getCurrentStatus({ status: 'Paid', expiresAt }, EXPIRY_TIME)).toBe('Expired');
  });

  it('keeps a closed status after expiresAt', () => {
    expect(getCurrentStatus({ status: 'Collected', expiresAt }, EXPIRY_TIME)).toBe('Collected');
  });
});

describe('opensBeforeExpiry', () => {
  const intervals = [{ opensAt: expiresAt, closesAt: '2027-01-12T16:30:00Z' }];

  it('accepts a store that opens within 48 hours', () => {
    expect(opensBeforeExpiry(intervals, EXPIRY_TIME - ORDER_LIFETIME_MS + 1)).toBe(true);
  });

  it('refuses a store that opens only when the order expires', () => {
    expect(opensBeforeExpiry(intervals, EXPIRY_TIME - ORDER_LIFETIME_MS)).toBe(false);
  });

  it('refuses a store without a known opening', () => {
    expect(opensBeforeExpiry([], EXPIRY_TIME)).toBe(false);
  });
});
