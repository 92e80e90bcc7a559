import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { createTimestamp, CUSTOMER, STORE } from '../../../../dev/fake-server/fixtures';
import { RECEIPT, STORE_QR_TEXT, WALLET } from '../../../../dev/fake-server/routes/wallet';

function createScanningPhone() {
  return createTestPhone(CUSTOMER, { cameraPermission: 'granted', qrText: STORE_QR_TEXT });
}

async function enterAmount(phone: TestPhone, amount: string) {
  await launchSignedIn(phone, `/pay?qrText=${STORE_QR_TEXT}`);
  await fillField('Amount', amount);
}

it('offers a retry when the store cannot be looked up', async () => {
  const phone = createScanningPhone();
  phone.server.refuse('post', '/scanpay/resolve', 503, 'service_unavailable');
  await launchSignedIn(phone, '/scan');
  await screen.findByText(/Pegwise is busy/);

  phone.server.handle('post', '/scanpay/resolve', () => RECEIPT.store);
  await pressButton('Try again');

  expect(await screen.findByText(STORE.address)).toBeOnTheScreen();
});

it('says that the scanner needs a connection', async () => {
  const phone = createScanningPhone();
  phone.device.setState({ network: 'offline' });

  await launchSignedIn(phone, '/scan');

  expect(await screen.findByText('You’re offline. Connect to pay.')).toBeOnTheScreen();
});

it.each([
  ['0.99', 'Enter at least ₹1.'],
  ['12,50', 'Enter an amount in rupees, like 1,250 or 99.50.'],
])('refuses the amount %s', async (amount, expected) => {
  await enterAmount(createScanningPhone(), amount);

  await pressButton(/^Pay/);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('pays nothing without a confirmation', async () => {
  const phone = createScanningPhone();
  await enterAmount(phone, '320');

  await pressButton('Pay ₹320');
  await pressButton('Not yet');

  expect(phone.server.getRequests('post', '/scanpay')).toEqual([]);
});

it('says that no money was taken when the server refuses', async () => {
  const phone = createScanningPhone();
  phone.server.refuse('post', '/scanpay', 422, 'qr_unknown');
  await enterAmount(phone, '320');

  await pressButton('Pay ₹320');
  await pressButton('Confirm and pay');

  expect(await screen.findByText(/no longer in use.*No money was taken/)).toBeOnTheScreen();
});

it('clears a refusal for a short balance when the top-up starts', async () => {
  const phone = createScanningPhone();
  phone.server.refuse('post', '/scanpay', 402, 'insufficient_balance', { amountPaise: 32_000 });
  await enterAmount(phone, '320');
  await pressButton('Pay ₹320');
  phone.server.handle('get', '/wallet', () => ({ ...WALLET, balancePaise: 0 }));
  await pressButton('Confirm and pay');
  await screen.findByText(/₹320 short/);

  await pressButton('Top up ₹320 and continue');

  await screen.findByLabelText('Amount to add');
  expect(screen.queryByText(/₹320 short/)).toBeNull();
});

it('opens the receipt of a recovered payment without asking to discard the amount', async () => {
  const phone = createScanningPhone();
  phone.server.refuse('post', '/scanpay', 500, 'internal_error');
  phone.server.refuse('post', '/payment-attempts/settle', 500, 'internal_error');
  await launchSignedIn(phone, '/wallet');
  await screen.findByText('₹2,340');
  await act(async () => router.push({ pathname: '/pay', params: { qrText: STORE_QR_TEXT } }));
  await fillField('Amount', '320');
  await pressButton('Pay ₹320');
  await pressButton('Confirm and pay');
  await screen.findByText(/Don’t pay again/);

  phone.server.handle('post', '/payment-attempts/settle', () => ({ resourceId: RECEIPT.id }));

  await screen.findByText('4F 2K');
  expect(screen.queryByText('Discard what you entered?')).toBeNull();
});

it('says so when the caps make an amount unpayable', async () => {
  await enterAmount(createScanningPhone(), '9000');

  expect(await screen.findByText(/let you pay up to ₹8,540/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₹9,000' })).toBeDisabled();
});

it('shows a refund on the open receipt', async () => {
  const phone = createScanningPhone();
  await launchSignedIn(phone, `/payment/${RECEIPT.id}`);
  await screen.findByText('Paid');

  phone.server.handle('get', '/scanpay/{paymentId}', () => ({
    ...RECEIPT,
    refundedPaise: RECEIPT.amountPaise,
    refundedAt: createTimestamp(),
  }));
  await act(async () => phone.receiveEvent('wallet'));

  expect(await screen.findByText('₹320 is back in your wallet')).toBeOnTheScreen();
});
