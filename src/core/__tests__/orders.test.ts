import { getCurrentStatus } from '@/core/orders';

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
