import { screen } from '@testing-library/react-native';

import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { STAFF, STORE } from '../../../../dev/fake-server/fixtures';
import { STORE_SETTINGS } from '../../../../dev/fake-server/routes/console';

const openConsole = (phone: TestPhone, path: string) =>
  launchSignedIn(phone, `/console/${STORE.id}/${path}`);

describe('settings', () => {
  it('offers no payment QR to a store that is not affiliated', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.handle('get', '/stores/{storeId}/settings', () => ({
      ...STORE_SETTINGS,
      affiliated: false,
    }));

    await openConsole(phone, 'settings');

    await screen.findByText('Listed with prices only');
    expect(screen.queryByText('Payment QR')).toBeNull();
  });

  it('draws the store’s name inside the picture that is shared', async () => {
    await openConsole(createTestPhone(STAFF), 'payment-qr');

    const sign = await screen.findByRole('img', { name: `Payment QR of ${STORE.name}` });

    expect(sign.findAllByProps({ content: STORE.name })).not.toEqual([]);
  });

  it('refuses a week without an open day', async () => {
    const phone = createTestPhone(STAFF);
    const hours = STORE_SETTINGS.hours.slice(0, 1);
    phone.server.handle('get', '/stores/{storeId}/settings', () => ({ ...STORE_SETTINGS, hours }));
    await openConsole(phone, 'hours');
    await pressControl('switch', 'Open on Monday');

    await pressButton('Save hours');

    expect(await screen.findByText('Open on at least one day.')).toBeOnTheScreen();
  });

  it('asks before new hours can cancel an open order', async () => {
    await openConsole(createTestPhone(STAFF), 'hours');
    await pressControl('switch', 'Open on Sunday');

    await pressButton('Save hours');

    expect(await screen.findByText('Change your opening hours?')).toBeOnTheScreen();
  });

  it('asks before unsaved hours are discarded', async () => {
    await openConsole(createTestPhone(STAFF), 'hours');
    await pressControl('switch', 'Open on Sunday');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('keeps the reason when a pause fails', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.refuse('put', '/stores/{storeId}/pause', 503, 'service_unavailable');
    await openConsole(phone, 'pause');
    await fillField('Reason', 'Power cut');
    await pressButton('Pause store');

    await pressButton('Yes, pause');

    await screen.findByText(/Pegwise is busy/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Power cut');
  });
});

describe('earnings', () => {
  it('shows the bank reference of a paid statement', async () => {
    await openConsole(createTestPhone(STAFF), 'earnings');

    await pressButton(/Yesterday/);

    expect(await screen.findByText(/Bank reference HDFCN52027011/)).toBeOnTheScreen();
  });

  it('refuses a part refund above the payment', async () => {
    await openConsole(createTestPhone(STAFF), 'payments');
    await pressButton(/Ref 4F2K/);
    await pressControl('tab', 'Part of it');
    await fillField('Amount to refund', '320.01');

    await pressButton('Refund');

    expect(await screen.findByText('Enter ₹320 or less.')).toBeOnTheScreen();
  });

  it('refunds the whole payment by default', async () => {
    const phone = createTestPhone(STAFF);
    await openConsole(phone, 'payments');
    await pressButton(/Ref 4F2K/);
    await pressButton('Refund');

    await pressButton('Refund ₹320');

    await screen.findByText('₹320 is back in the customer’s wallet.');
    const [request] = phone.server.getRequests(
      'post',
      '/stores/{storeId}/payments/{paymentId}/refund',
    );
    expect(request?.body).toEqual({ amountPaise: 32_000 });
  });
});
