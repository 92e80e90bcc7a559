import type { Cart } from '@/core/cart';

import { createPhoneNumber, type Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { passAgeGate, requestSignInCode } from './support/onboarding';
import { placeOrder } from './support/orders';
import type { Phone } from './support/Phone';
import { API_URL } from './support/settings';

const RUM = { name: 'Lighthouse Rum', genre: 'rum', volumeMl: 750, pricePaise: 84_000 } as const;

function getTab(phone: Phone, name: string) {
  return phone.page.getByRole('tab', { name });
}

function readDeviceStorage(phone: Phone): Promise<string> {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

async function createCustomerWithOrder(backend: Backend) {
  const account = await backend.createAccount({ name: 'Meera Krishnan', balancePaise: 234_000 });
  const store = await backend.createStore({ items: [RUM] });
  return { account, store, order: await placeOrder(backend, account, store) };
}

/** Starts with an order and a cart, lets the app cache the order, and signs out. */
async function signOutWithOrderAndCart(phone: Phone, backend: Backend) {
  const { account, store, order } = await createCustomerWithOrder(backend);
  const cart: Cart = {
    store: { id: store.id, name: store.name, areaId: 'chennai' },
    lines: [{ ...RUM, productId: store.productIds[0] ?? '', qty: 1 }],
  };
  await phone.launch({ account, storedValues: { 'account:cart': cart } });
  await expect(phone.getButton(/View cart/)).toBeVisible();
  await expect.poll(() => readDeviceStorage(phone)).toContain(order.pickupCode);
  await phone.getButton('Account').click();
  await phone.getButton('Sign out').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getText('When were you born?')).toBeVisible();
  return { account, order };
}

test('a changed name survives a restart', async ({ phone, backend }) => {
  await phone.launch({ account: await backend.createAccount(), url: '/account' });
  await phone.getButton(/Add your name/).click();
  await phone.getField('Name').fill('Meera Krishnan');
  await phone.capture('account/name');
  await phone.getButton('Save').click();
  await expect(phone.getText('Name saved')).toBeVisible();

  await phone.restart('/account');

  await expect(phone.getText('Meera Krishnan')).toBeVisible();
  await phone.capture('account/customer');
});

test('staff switch to shopping and back', async ({ phone, backend }) => {
  const store = await backend.createStore({ items: [RUM] });
  const account = await backend.createAccount({ role: 'staff', storeId: store.id });
  await phone.launch({ account });
  await expect(getTab(phone, 'Counter')).toBeVisible();

  await phone.getButton('Account').click();
  await phone.getButton('Switch to shopping').click();
  await expect(getTab(phone, 'Wallet')).toBeVisible();

  await phone.getButton('Account').click();
  await phone.getButton('Switch to the store console').click();
  await expect(getTab(phone, 'Counter')).toBeVisible();
});

test('sign-out leaves nothing of the account on the device', async ({ phone, backend }) => {
  const { account, order } = await signOutWithOrderAndCart(phone, backend);

  const { id, phone: phoneNumber, name, dob } = account.user;
  const values = [account.token, id, phoneNumber, name, dob, order.id, order.pickupCode, RUM.name];
  for (const value of values)
    await expect.poll(() => readDeviceStorage(phone)).not.toContain(value);
});

test('after sign-out a second account sees nothing of the first', async ({ phone, backend }) => {
  await signOutWithOrderAndCart(phone, backend);

  await passAgeGate(phone);
  await requestSignInCode(phone, createPhoneNumber());

  await expect(getTab(phone, 'Home')).toBeVisible();
  await expect(phone.getButton(/View cart/)).toBeHidden();
  await getTab(phone, 'Orders').click();
  await expect(phone.getText('No orders yet')).toBeVisible();
  await getTab(phone, 'Wallet').click();
  await expect(phone.page.getByLabel('Wallet balance ₹0')).toBeVisible();
});

test('an open order blocks account deletion and leads to Orders', async ({ phone, backend }) => {
  const { account } = await createCustomerWithOrder(backend);
  await phone.launch({ account });
  await phone.getButton('Account').click();
  await phone.getButton('Delete account').click();

  await expect(phone.getButton('Delete my account')).toBeDisabled();
  await phone.capture('account/deletion-blocked');
  await phone.getText('1 open order').click();
  await expect(getTab(phone, 'Orders')).toHaveAttribute('aria-selected', 'true');
});

test('a blocker leads staff out of the console to their own orders', async ({ phone, backend }) => {
  const store = await backend.createStore({ items: [RUM] });
  const options = { role: 'staff', storeId: store.id, balancePaise: 100_000 } as const;
  const account = await backend.createAccount(options);
  await placeOrder(backend, account, store);
  await phone.launch({ account });
  await phone.getButton('Account').click();
  await phone.getButton('Delete account').click();

  await phone.getText('1 open order').click();

  await expect(getTab(phone, 'Wallet')).toBeVisible();
  await expect(getTab(phone, 'Orders')).toHaveAttribute('aria-selected', 'true');
});

test('deleting the account ends its session', async ({ phone, backend, request }) => {
  const account = await backend.createAccount();
  await phone.launch({ account, url: '/delete-account' });
  await phone.getButton('Delete my account').click();
  await phone.capture('account/deletion-confirmation');

  await phone.getButton('Delete for good').click();

  await expect(phone.getText('Your account was deleted')).toBeVisible();
  await expect(phone.getText('When were you born?')).toBeVisible();
  const headers = { Authorization: `Bearer ${account.token}` };
  expect((await request.get(`${API_URL}/me`, { headers })).status()).toBe(401);
});

test('the balance of a deleted account goes to an admin to return', async ({ phone, backend }) => {
  const account = await backend.createAccount({ balancePaise: 234_000 });
  const admin = await backend.createAccount({ role: 'admin' });
  await phone.launch({ account, url: '/delete-account' });
  await expect(phone.getText('Your ₹2,340 is returned')).toBeVisible();
  await phone.capture('account/deletion');

  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  await expect(phone.getText('When were you born?')).toBeVisible();
  const path = '/admin/tickets?kind=closed_wallet&status=open';
  expect((await backend.call('GET', path, { as: admin })).items).toContainEqual(
    expect.objectContaining({
      customer: { id: account.user.id, phone: null, name: null, balancePaise: 234_000 },
    }),
  );
});
