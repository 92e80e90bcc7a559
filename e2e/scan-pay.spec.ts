import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  answerPaymentPage,
  confirmScanPayment,
  createPayeeStore,
  enterScanAmount,
  getBalancePaise,
  launchWallet,
} from './support/wallet';

const BALANCE_PAISE = 200_000;

async function preparePayment(phone: Phone, backend: Backend, amount: string) {
  const store = await createPayeeStore(backend);
  const account = await launchWallet(phone, backend, BALANCE_PAISE);
  await enterScanAmount(phone, store.qrText, amount);
  const getDebitPaise = async () => BALANCE_PAISE - (await getBalancePaise(backend, account));
  return { store, getDebitPaise };
}

async function refuseCamera(phone: Phone, backend: Backend): Promise<void> {
  await phone.launch({
    account: await backend.createAccount(),
    device: { promptAnswer: 'blocked' },
  });
  await phone.getButton('Scan & Pay').click();
  await phone.getButton('Allow camera').click();
}

test('Acceptance check 10, camera refused: an explanation and a settings link', async ({
  phone,
  backend,
}) => {
  await refuseCamera(phone, backend);

  await expect(phone.getText(/uses the camera only to read the store’s QR code/)).toBeVisible();
  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.capture('scan-pay/camera-refused');
  await phone.getButton('Open Settings').click();
  expect((await phone.getDevice()).lastOpenedLink).toBe('settings');
});

test('Acceptance check 10, camera refused: the scanner works on return from Settings', async ({
  phone,
  backend,
}) => {
  const store = await createPayeeStore(backend);
  await refuseCamera(phone, backend);
  await phone.getButton('Open Settings').click();

  await phone.setDevice({ cameraPermission: 'granted', qrText: store.qrText });
  await phone.returnToForeground();

  await expect(phone.getText(store.name)).toBeVisible();
});

test('each refused QR has its own message', async ({ phone, backend }) => {
  const unaffiliatedStore = await createPayeeStore(backend, false);
  await launchWallet(phone, backend, 0);
  await phone.getButton('Scan & Pay').first().click();
  await phone.capture('scan-pay/scanner');

  for (const [qrText, expected] of [
    ['https://example.com/menu', /isn’t a Pegwise code/],
    ['pegwise-pay:rotated-token', /no longer in use/],
    [unaffiliatedStore.qrText, /doesn’t take Pegwise payments/],
    ['upi://pay?pa=store@bank', /That’s a UPI code/],
  ] as const) {
    await phone.setDevice({ qrText });
    await expect(phone.getText(expected)).toBeVisible();
  }
  await phone.capture('scan-pay/upi-refused');
});

for (const [amount, expectedPaise] of [
  ['1,250', 125_000],
  ['1250.50', 125_050],
  ['₹ 1250', 125_000],
] as const) {
  test(`"${amount}" debits exactly ${expectedPaise} paise`, async ({ phone, backend }) => {
    const { getDebitPaise } = await preparePayment(phone, backend, amount);

    await confirmScanPayment(phone);

    await expect(phone.getText('Paid')).toBeVisible();
    expect(await getDebitPaise()).toBe(expectedPaise);
  });
}

test('Back from the receipt returns to where the scan began', async ({ phone, backend }) => {
  await preparePayment(phone, backend, '1,250');
  await phone.capture('scan-pay/amount');
  await phone.getButton('Pay ₹1,250').click();
  await phone.capture('scan-pay/confirmation');
  await phone.getButton('Confirm and pay').click();
  await expect(phone.getText('Paid')).toBeVisible();
  await phone.capture('scan-pay/receipt');

  await phone.getButton('Back').click();

  await expect(phone.getText('−₹1,250')).toBeVisible();
});

test('the receipt shows the store’s reference and its refund', async ({ phone, backend }) => {
  const { store } = await preparePayment(phone, backend, '320');
  const staff = await backend.createAccount({ role: 'staff', storeId: store.id });
  await confirmScanPayment(phone);
  await expect(phone.getText('Paid')).toBeVisible();
  const paymentsPath = `/stores/${store.id}/payments`;
  const [payment] = (await backend.call('GET', paymentsPath, { as: staff })).items;

  await backend.call('POST', `${paymentsPath}/${payment.id}/refund`, {
    as: staff,
    data: { amountPaise: 12_000 },
  });

  await expect(phone.getText('₹120 is back in your wallet')).toBeVisible();
  await expect(phone.getButton(`${[...payment.reference].join(' ')}. Copy code`)).toBeVisible();
  await phone.capture('scan-pay/receipt-refunded');
});

test('a short balance is topped up without losing the amount', async ({ phone, backend }) => {
  await preparePayment(phone, backend, '2480');
  await phone.capture('scan-pay/short-balance');

  await phone.getButton('Top up ₹480 and continue').click();
  await phone.getButton('Add ₹480').click();
  await answerPaymentPage(phone, 'Succeed');
  await phone.getButton('Done').click();

  await expect(phone.getButton('Pay ₹2,480')).toBeEnabled();
});

test('a top-up whose response is lost can be resumed from the same form', async ({
  phone,
  backend,
}) => {
  await preparePayment(phone, backend, '2480');
  await phone.getButton('Top up ₹480 and continue').click();
  await phone.setDevice({ network: 'responses-lost' });
  await phone.getButton('Add ₹480').click();
  await expect(phone.getText(/Don’t pay again/)).toBeVisible();

  await phone.setDevice({ network: 'online' });
  await phone.getButton(/A top-up of ₹480 is pending/).click();
  await phone.getButton('Open payment page').click();
  await answerPaymentPage(phone, 'Succeed');
  await phone.getButton('Done').click();

  await expect(phone.getButton('Pay ₹2,480')).toBeEnabled();
});

test.describe('a payment whose response is lost', () => {
  async function loseResponse(phone: Phone, backend: Backend) {
    const payment = await preparePayment(phone, backend, '320');
    await phone.getButton('Pay ₹320').click();
    await phone.setDevice({ network: 'responses-lost' });
    await phone.getButton('Confirm and pay').click();
    await expect(phone.getText(/Don’t pay again/)).toBeVisible();
    await expect(phone.getButton('Pay ₹320')).toBeDisabled();
    return payment;
  }

  test('debits once and ends on the receipt after a reconnect', async ({ phone, backend }) => {
    const { getDebitPaise } = await loseResponse(phone, backend);
    await phone.capture('scan-pay/unconfirmed');

    await phone.setDevice({ network: 'online' });

    await expect(phone.getText('Paid')).toBeVisible();
    await phone.getButton('Back').click();
    await expect(phone.getText('−₹320')).toBeVisible();
    expect(await getDebitPaise()).toBe(32_000);
  });

  test('debits once and ends on the receipt after a restart', async ({ phone, backend }) => {
    const { getDebitPaise } = await loseResponse(phone, backend);
    await phone.restart();

    await phone.setDevice({ network: 'online' });

    await expect(phone.getText('Paid')).toBeVisible();
    expect(await getDebitPaise()).toBe(32_000);
  });
});

for (const network of ['offline', 'api-down'] as const) {
  test(`a payment confirmed while ${network} is not sent on reconnect`, async ({
    phone,
    backend,
  }) => {
    const { getDebitPaise } = await preparePayment(phone, backend, '320');
    await phone.getButton('Pay ₹320').click();
    await phone.setDevice({ network });
    await phone.getButton('Confirm and pay').click();
    await expect(phone.page.getByRole('alert').first()).toBeVisible();

    await phone.setDevice({ network: 'online' });

    await expect(phone.getText(/didn’t go through. No money was taken/)).toBeVisible();
    await expect(phone.getButton('Pay ₹320')).toBeEnabled();
    expect(await getDebitPaise()).toBe(0);
  });
}
