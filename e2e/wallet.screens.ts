import { expect, test } from './support/fixtures';
import { answerPaymentPage, createPayeeStore, launchWallet } from './support/wallet';

test('a wallet with every kind of top-up, a payment and a refund', async ({ phone, backend }) => {
  const store = await createPayeeStore(backend);
  const staff = await backend.createAccount({ role: 'staff', storeId: store.id });
  const account = await launchWallet(phone, backend, 380_000);
  const payment = await backend.call('POST', '/scanpay', {
    as: account,
    data: { qrText: store.qrText, amountPaise: 202_000 },
  });
  await backend.call('POST', `/stores/${store.id}/payments/${payment.id}/refund`, {
    as: staff,
    data: { amountPaise: 56_000 },
  });
  await expect(phone.getText('+₹560')).toBeVisible();
  await phone.capture('wallet/transactions');

  await phone.getButton('Top up').click();
  await phone.getField('Amount to add').fill('1000');
  await phone.getButton('Add ₹1,000').click();
  await answerPaymentPage(phone, 'Fail');
  await phone.getButton('Try again').click();
  await phone.getButton('Add ₹1,000').click();
  await answerPaymentPage(phone, 'Stay pending');
  await phone.getButton('Close').click();
  await expect(phone.getText('Pending')).toBeVisible();
  await phone.capture('wallet/pending-and-failed');

  await phone.setDevice({ network: 'offline' });
  await phone.restart('/wallet');
  await expect(phone.getText('₹2,340')).toBeVisible();
  await phone.capture('wallet/offline');
});
