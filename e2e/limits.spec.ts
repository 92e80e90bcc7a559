import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createPayeeStore, enterScanAmount, launchWallet } from './support/wallet';

async function enterLimit(phone: Phone, amount: string): Promise<void> {
  await phone.getButton(/^(Set a|Change) limit$/).click();
  await phone.getField('Most to spend in a month').fill(amount);
  await phone.getButton('Save limit').click();
}

/** Opens the limits of a customer who has spent ₹1,200 of a ₹3,000 limit. */
async function openExistingLimit(phone: Phone, backend: Backend): Promise<void> {
  const { qrText } = await createPayeeStore(backend);
  const as = await launchWallet(phone, backend, 500_000);
  await backend.call('POST', '/scanpay', { as, data: { qrText, amountPaise: 120_000 } });
  await backend.call('PUT', '/wallet/spending-limit', { as, data: { monthlyLimitPaise: 300_000 } });
  await phone.getButton('₹1,800 left of your monthly spending limit').click();
}

test('a new limit stops a larger payment at once', async ({ phone, backend }) => {
  const store = await createPayeeStore(backend);
  await launchWallet(phone, backend, 500_000);
  await phone.getButton('Limits').click();
  await expect(phone.getText('You haven’t set a limit.')).toBeVisible();
  await phone.capture('limits/none');
  await enterLimit(phone, '1000');
  await phone.getButton('Yes, set it').click();
  await expect(phone.getText(/^₹1,000 left\./)).toBeVisible();
  await phone.getButton('Back').click();

  await enterScanAmount(phone, store.qrText, '1001');

  await expect(phone.getText(/over your monthly spending limit.*₹1,000 left/)).toBeVisible();
  await expect(phone.getButton('Pay ₹1,001')).toBeDisabled();
  await phone.capture('limits/payment-stopped');
});

test('a raise is pending while the old limit holds', async ({ phone, backend }) => {
  await openExistingLimit(phone, backend);

  await enterLimit(phone, '5000');
  await phone.capture('limits/confirm-raise');
  await phone.getButton('Raise in 24 hours').click();

  await expect(phone.getText('Raise to ₹5,000 pending')).toBeVisible();
  await expect(phone.getText(/^₹1,800 left\./)).toBeVisible();
  await phone.capture('limits/raise-pending');
});

test('a pending removal can be called off', async ({ phone, backend }) => {
  await openExistingLimit(phone, backend);
  await phone.getButton('Change limit').click();
  await phone.capture('limits/limit-form');
  await phone.getButton('Remove limit').click();
  await phone.getButton('Remove in 24 hours').click();
  await expect(phone.getText('Removal pending')).toBeVisible();

  await phone.getButton('Keep it at ₹3,000').click();

  await expect(phone.getText('Removal pending')).toBeHidden();
});

test('an exclusion stops top-ups and payments', async ({ phone, backend }) => {
  const store = await createPayeeStore(backend);
  await launchWallet(phone, backend, 500_000);
  await phone.getButton('Limits').click();
  await phone.getButton('Choose how long').click();
  await phone.page.getByRole('checkbox', { name: '30 days' }).click();
  await phone.capture('limits/break-form');
  await phone.getButton('Start my break').click();
  await phone.getButton('Yes, take a break').click();
  await expect(phone.getText('You’re on a break')).toBeVisible();
  await phone.capture('limits/on-a-break');

  await phone.getButton('Back').click();
  await expect(phone.getButton('Top up')).toBeDisabled();
  await enterScanAmount(phone, store.qrText, '1');

  await expect(phone.getText(/taking a break from Pegwise until/)).toBeVisible();
  await expect(phone.getButton('Pay ₹1')).toBeDisabled();
});
