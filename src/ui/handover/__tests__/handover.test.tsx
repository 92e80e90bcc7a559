import { act, screen } from '@testing-library/react-native';

import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { createProblemResponse } from '../../../../dev/fake-server/FakeServer';
import { createId, STAFF, STORE } from '../../../../dev/fake-server/fixtures';
import { createOrderQueue } from '../../../../dev/fake-server/routes/console';

const LOOK_UP = '/stores/{storeId}/handover/look-up';
const COLLECT = '/stores/{storeId}/handover/collect';
const CANCEL = '/stores/{storeId}/orders/{orderId}/cancel';

async function enterCode(phone: TestPhone, code: string) {
  await launchSignedIn(phone);
  await fillField('Pickup or gift code', code);
  await pressButton('Look up');
}

describe('queue', () => {
  it('says that no orders are waiting', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.handle('get', '/stores/{storeId}/orders', () => createOrderQueue([]));

    await launchSignedIn(phone);

    expect(await screen.findByText('No orders waiting')).toBeOnTheScreen();
  });

  it('keeps code entry when the queue fails to load', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.refuse('get', '/stores/{storeId}/orders', 500, 'internal_error');

    await launchSignedIn(phone);

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup or gift code')).toBeOnTheScreen();
  });

  it('sends staff from another store’s console to their own', async () => {
    const phone = createTestPhone(STAFF);

    await launchSignedIn(phone, `/console/${createId(999)}`);

    await screen.findByText('1 to prepare');
    const requests = phone.server.getRequests('get', '/stores/{storeId}/orders');
    expect(new Set(requests.map(({ params }) => params.storeId))).toEqual(new Set([STORE.id]));
  });

  it('cancels no order without a reason', async () => {
    const phone = createTestPhone(STAFF);
    await launchSignedIn(phone);
    await pressButton(/^Order 1042/);
    await pressButton('Can’t fulfil');

    await pressButton('Cancel and refund ₹1,480');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expect(phone.server.getRequests('post', CANCEL)).toEqual([]);
  });
});

describe('code entry', () => {
  it('does not send text that cannot be a code', async () => {
    const phone = createTestPhone(STAFF);

    await enterCode(phone, 'B3N9T0');

    expect(await screen.findByText(/never 0, O, 1, I or L/)).toBeOnTheScreen();
    expect(phone.server.getRequests('post', LOOK_UP)).toEqual([]);
  });

  it('does not send a foreign QR code', async () => {
    const phone = createTestPhone(STAFF, {
      cameraPermission: 'granted',
      qrText: 'upi://pay?pa=a@b',
    });
    await launchSignedIn(phone);

    await pressButton('Scan a code');

    expect(await screen.findByText('That isn’t a Pegwise pickup or gift code.')).toBeOnTheScreen();
    expect(phone.server.getRequests('post', LOOK_UP)).toEqual([]);
  });

  it.each([
    ['order_collected', /already collected/],
    ['order_expired', /wasn’t collected in time/],
    ['order_cancelled', /was cancelled/],
  ] as const)('gives the reason for %s', async (code, reason) => {
    const phone = createTestPhone(STAFF);
    phone.server.refuse('post', LOOK_UP, 409, code, { remainingAttempts: 4 });

    await enterCode(phone, 'B3N9TC');

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('keeps the typed code while offline', async () => {
    await enterCode(createTestPhone(STAFF, { network: 'offline' }), 'B3N9TC');

    await screen.findByRole('button', { name: 'Look up', busy: false });
    expect(screen.getAllByText(/Check your connection/)).toHaveLength(2);
    expect(screen.getByLabelText('Pickup or gift code')).toHaveDisplayValue('B3N9TC');
  });
});

describe('handover', () => {
  it('shows what a gift earns before it is redeemed', async () => {
    await enterCode(createTestPhone(STAFF), 'r8td-5whn');

    expect(await screen.findByText('Your store earns · ₹840')).toBeOnTheScreen();
  });

  it('redeems a gift for this store', async () => {
    const phone = createTestPhone(STAFF);
    await enterCode(phone, 'r8td-5whn');

    await pressButton('Hand over');

    await screen.findByText('Gift handed over');
    const [request] = phone.server.getRequests('post', '/gifts/redeem');
    expect(request?.body).toEqual({ storeId: STORE.id, code: 'R8TD5WHN' });
  });

  it('cancels with the reason when the customer has no ID', async () => {
    const phone = createTestPhone(STAFF);
    await enterCode(phone, 'B3N9TC');
    await pressButton('Can’t hand over');

    await pressControl('checkbox', 'No valid photo ID');
    await pressButton('Cancel and refund ₹1,480');

    await screen.findByText('Order cancelled. ₹1,480 refunded.');
    const [request] = phone.server.getRequests('post', CANCEL);
    expect(request?.body).toEqual({ reason: 'No valid photo ID', outOfStockProductIds: [] });
  });

  it('stays open until a cancellation is answered', async () => {
    const phone = createTestPhone(STAFF);
    let sendResponse = (_response: Response) => {};
    phone.server.handle(
      'post',
      CANCEL,
      () => new Promise<Response>((resolve) => (sendResponse = resolve)),
    );
    await enterCode(phone, 'B3N9TC');
    await pressButton('Can’t hand over');
    await pressControl('checkbox', 'No valid photo ID');

    await pressButton('Cancel and refund ₹1,480');

    await screen.findByRole('button', { name: 'Close', disabled: true });
    await act(async () => sendResponse(createProblemResponse(409, 'order_collected')));
    expect(await screen.findByText(/already collected/)).toBeOnTheScreen();
  });

  it('cannot call a gift still valid after a lost response', async () => {
    const phone = createTestPhone(STAFF);
    await enterCode(phone, 'R8TD5WHN');
    await screen.findByText('Check photo ID: 21 or older');
    act(() => phone.device.setState({ network: 'responses-lost' }));

    await pressButton('Hand over');

    await screen.findByText('Not confirmed yet');
    expect(screen.getByRole('button', { name: 'Can’t hand over' })).toBeDisabled();
  });

  it('recognises its own handover after a lost response', async () => {
    const phone = createTestPhone(STAFF);
    await enterCode(phone, 'B3N9TC');
    await screen.findByText('Check photo ID: 21 or older');
    act(() => phone.device.setState({ network: 'responses-lost' }));
    await pressButton('Hand over');
    await screen.findByText(/Check your connection/);
    await act(async () => phone.device.setState({ network: 'online' }));
    phone.server.refuse('post', COLLECT, 409, 'order_collected');

    await pressButton('Hand over');

    expect(await screen.findByText('Already recorded as handed over')).toBeOnTheScreen();
  });
});
