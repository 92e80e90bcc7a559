import { act, screen } from '@testing-library/react-native';

import type { WalletView } from '@/api/schema';
import { createTestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { createPage, createTimestamp } from '../../../../dev/fake-server/fixtures';
import { NO_LIMITS, PENDING_TOP_UP, WALLET } from '../../../../dev/fake-server/routes/wallet';

function createPhoneWithWallet(changes: Partial<WalletView>) {
  const phone = createTestPhone();
  phone.server.handle('get', '/wallet', () => ({ ...WALLET, ...changes }));
  return phone;
}

describe('wallet', () => {
  it('opens the receipt of a transaction', async () => {
    await launchSignedIn(createTestPhone(), '/wallet');

    await pressButton(/Pondy Bazaar Cellars/);

    expect(await screen.findByText('4F 2K')).toBeOnTheScreen();
  });

  it('says what to do without transactions', async () => {
    const phone = createTestPhone();
    phone.server.handle('get', '/wallet/transactions', () => createPage([]));

    await launchSignedIn(phone, '/wallet');

    expect(await screen.findByText('No transactions yet')).toBeOnTheScreen();
  });

  it('loads the balance on a retry', async () => {
    const phone = createTestPhone();
    phone.server.refuse('get', '/wallet', 500, 'internal_error');
    await launchSignedIn(phone, '/wallet');
    await screen.findByText('Couldn’t load your balance');

    phone.server.handle('get', '/wallet', () => WALLET);
    await pressButton(/Try again/);

    expect(await screen.findByText('₹2,340')).toBeOnTheScreen();
  });

  it('disables top-ups offline, with the reason', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/wallet');
    await screen.findByText('₹2,340');

    await act(async () => phone.device.setState({ network: 'offline' }));

    expect(screen.getByText('You’re offline. Connect to pay.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  });

  it('disables top-ups without a provider, with the reason', async () => {
    await launchSignedIn(createPhoneWithWallet({ topUpsAvailable: false }), '/wallet');

    expect(await screen.findByText('Top-ups are unavailable right now.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  });
});

describe('top-up', () => {
  it('refuses an amount over the monthly cap before payment', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/wallet');
    await pressButton('Top up');

    await fillField('Amount to add', '6201');
    await pressButton('Add ₹6,201');

    expect(await screen.findByText(/this month’s top-up limit.*₹6,200/)).toBeOnTheScreen();
    expect(phone.server.getRequests('post', '/wallet/topups')).toEqual([]);
  });

  it('opens the provider’s page once polling has found its URL', async () => {
    const phone = createTestPhone();
    const topUpPath = '/wallet/topups/{topUpId}';
    phone.server.handle('get', topUpPath, () => ({ ...PENDING_TOP_UP, paymentUrl: null }));
    await launchSignedIn(phone, '/wallet');
    await pressButton('Top up');
    await pressControl('checkbox', '₹500');
    await pressButton('Add ₹500');
    await screen.findByText('Getting the payment page ready…');

    phone.server.handle('get', topUpPath, () => PENDING_TOP_UP);
    await screen.findByRole('button', { name: 'Open payment page', disabled: false });

    expect(phone.device.getState().lastOpenedLink).toBe(PENDING_TOP_UP.paymentUrl);
  });

  it('says that a payment that arrived late is returned', async () => {
    const phone = createPhoneWithWallet({ pendingTopUps: [PENDING_TOP_UP] });
    phone.server.handle('get', '/wallet/topups/{topUpId}', () => ({
      ...PENDING_TOP_UP,
      status: 'failed' as const,
      lateSuccessAt: createTimestamp(),
    }));
    await launchSignedIn(phone, '/wallet');

    await pressButton(/Resume/);

    expect(await screen.findByText(/arrived too late.*returning it/)).toBeOnTheScreen();
  });
});

describe('spending limits', () => {
  it('keeps the typed limit when saving fails', async () => {
    const phone = createTestPhone();
    phone.server.refuse('put', '/wallet/spending-limit', 500, 'internal_error');
    await launchSignedIn(phone, '/limits');
    await pressButton('Set a limit');
    await fillField('Most to spend in a month', '3000');

    await pressButton('Save limit');
    await pressButton('Yes, set it');

    await screen.findByText(/Something went wrong on our side/);
    expect(screen.getByDisplayValue('3000')).toBeOnTheScreen();
  });

  it('starts no exclusion without a confirmation', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/limits');
    await pressButton('Choose how long');
    await pressControl('checkbox', '1 week');

    await pressButton('Start my break');
    await pressButton('Not now');

    expect(phone.server.getRequests('post', '/wallet/self-exclusion')).toEqual([]);
  });

  it('offers only durations that extend a running exclusion', async () => {
    const limits = { ...NO_LIMITS, excludedUntil: createTimestamp(100 * 24) };
    await launchSignedIn(createPhoneWithWallet({ limits }), '/limits');

    await pressButton('Extend my break');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});
