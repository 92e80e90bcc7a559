import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  answerPaymentPage,
  createPayeeStore,
  getBalancePaise,
  launchWallet,
} from './support/wallet';

const PAGE_SIZE = 30;

async function submitTopUp(phone: Phone, amount: string): Promise<void> {
  await phone.getButton('Top up').click();
  await phone.getField('Amount to add').fill(amount);
  await phone.getButton(/^Add ₹/).click();
}

test('Acceptance check 9, wallet cap: ₹1,000 on top of ₹9,500 is refused before payment', async ({
  phone,
  backend,
}) => {
  const account = await launchWallet(phone, backend, 950_000);

  await submitTopUp(phone, '1000');

  await expect(phone.getText(/over its balance limit. You can add up to ₹500/)).toBeVisible();
  await phone.capture('wallet/top-up-over-cap');
  await expect(phone.page.getByTitle('Payment page')).toHaveCount(0);
  expect((await backend.call('GET', '/wallet', { as: account })).pendingTopUps).toEqual([]);
});

test('a top-up that succeeds is added to the balance', async ({ phone, backend }) => {
  await launchWallet(phone, backend, 0);
  await expect(phone.getText('No transactions yet')).toBeVisible();
  await phone.capture('wallet/empty');
  await phone.getButton('Top up').click();
  await phone.page.getByRole('checkbox', { name: '₹2,000' }).click();
  await phone.capture('wallet/top-up-form');
  await phone.getButton('Add ₹2,000').click();

  await answerPaymentPage(phone, 'Succeed');

  await expect(phone.getText('Your balance is ₹2,000.')).toBeVisible();
  await phone.capture('wallet/top-up-done');
  await phone.getButton('Done').click();
  await expect(phone.getText('+₹2,000')).toBeVisible();
});

test('a top-up that the provider fails credits nothing', async ({ phone, backend }) => {
  const account = await launchWallet(phone, backend, 0);
  await submitTopUp(phone, '500');

  await answerPaymentPage(phone, 'Fail');

  await expect(phone.getText('Top-up failed')).toBeVisible();
  await phone.capture('wallet/top-up-failed');
  expect(await getBalancePaise(backend, account)).toBe(0);
});

test('a top-up that stays pending for 10 minutes fails', async ({ phone, backend }) => {
  const account = await launchWallet(phone, backend, 0);
  await submitTopUp(phone, '500');
  await answerPaymentPage(phone, 'Stay pending');
  await expect(phone.getText('Waiting for your payment')).toBeVisible();
  await phone.capture('wallet/top-up-pending');
  const [topUp] = (await backend.call('GET', '/wallet', { as: account })).pendingTopUps;

  await backend.call('POST', `/dev/topups/${topUp.id}/backdate`, { data: { hours: 1 } });

  await expect(phone.getText('Top-up failed')).toBeVisible();
  expect(await getBalancePaise(backend, account)).toBe(0);
});

test('a pending top-up can be resumed after a restart', async ({ phone, backend }) => {
  await launchWallet(phone, backend, 0);
  await submitTopUp(phone, '500');
  await phone.getButton('Return to Pegwise').click();
  await phone.restart('/wallet');

  await phone.getButton(/A top-up of ₹500 is pending/).click();
  await phone.getButton('Open payment page').click();
  await answerPaymentPage(phone, 'Succeed');

  await expect(phone.getText('Your balance is ₹500.')).toBeVisible();
});

test('scrolling loads transactions beyond the first page', async ({ phone, backend }) => {
  const account = await backend.createAccount({ balancePaise: 500_000 });
  const { qrText } = await createPayeeStore(backend);
  for (let index = 0; index < PAGE_SIZE; index++) {
    await backend.call('POST', '/scanpay', { as: account, data: { qrText, amountPaise: 100 } });
  }
  await phone.launch({ account, url: '/wallet' });
  await phone.getText('Today').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 1_500);
    await expect(phone.getText('+₹5,000')).toBeVisible({ timeout: 500 });
  }).toPass();
});
