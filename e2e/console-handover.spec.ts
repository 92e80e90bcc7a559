import { createStaffedStore, openTab, payByScan } from './support/console';
import { expect, test } from './support/fixtures';
import { confirmHandover, enterHandoverCode, handOverByCode } from './support/handover';
import { placeOrder } from './support/orders';
import { getBalancePaise } from './support/wallet';

test('one scan and one tap hand over an order, with one look-up for many camera frames', async ({
  backend,
  phone,
}) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  const order = await placeOrder(backend, customer, store, [1, 4]);
  let lookUpCount = 0;
  phone.page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/look-up')) lookUpCount += 1;
  });
  await phone.launch({ account: staff, device: { cameraPermission: 'granted' } });
  await phone.getButton('Scan').click();
  await expect(phone.getText(/^Point at the customer/)).toBeVisible();
  await phone.capture('console/scanner');

  await phone.setDevice({ qrText: order.pickupCode });
  await expect(phone.getText('Check photo ID: 21 or older')).toBeVisible();
  // The camera reports the code ten times in this time.
  await phone.page.waitForTimeout(1_000);
  await confirmHandover(phone);

  await expect(phone.getText('No orders waiting')).toBeVisible();
  expect(lookUpCount).toBe(1);
  await phone.capture('console/counter-empty');
});

test('a blocked camera leads from any tab to the code input', async ({ backend, phone }) => {
  const { staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff, device: { cameraPermission: 'blocked' } });
  await openTab(phone, 'Earnings');
  await phone.getButton('Scan').click();
  await expect(phone.getButton('Open Settings')).toBeVisible();

  await phone.getButton('Type the code instead').click();

  await expect(phone.getField('Pickup or gift code')).toBeVisible();
});

test('five unknown codes lock entry, also after a restart', async ({ backend, phone }) => {
  const { staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff });
  for (const code of ['ZZZZZ2', 'ZZZZZ3', 'ZZZZZ4', 'ZZZZZ5']) {
    await enterHandoverCode(phone, code);
    await expect(phone.getText(/^No order or gift here/)).toBeVisible();
  }
  await expect(phone.getText('1 more wrong code locks entry for 10 minutes.')).toBeVisible();
  await phone.capture('console/counter-wrong-code');

  await enterHandoverCode(phone, 'ZZZZZ6');
  await expect(phone.getText(/^Code entry is locked until/)).toBeVisible();
  await phone.restart();

  await expect(phone.getText(/^Code entry is locked until/)).toBeVisible();
  await expect(phone.getButton('Scan a code')).toBeDisabled();
  await phone.capture('console/counter-locked');
});

test('Mark ready reaches the customer’s open screen and sends an SMS', async ({
  backend,
  phone,
  secondPhone,
}) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  const order = await placeOrder(backend, customer, store);
  await secondPhone.launch({ account: customer, url: `/order/${order.id}` });
  await expect(secondPhone.getButton('Cancel order')).toBeVisible();
  await phone.launch({ account: staff });

  await phone.getButton(`Mark order ${order.number} ready`).click();

  await expect(phone.getText('1 ready for pickup')).toBeVisible();
  await expect(secondPhone.getText('Ready to collect')).toBeVisible();
  expect(await backend.waitForSms(customer.user.phone, 2)).toMatch(
    new RegExp(`${order.number}.*ready`),
  );
});

test('Can’t fulfil refunds the order and marks the missing drink out of stock', async ({
  backend,
  phone,
}) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  const order = await placeOrder(backend, customer, store, [1, 4]);
  await phone.launch({ account: staff });
  await phone.getButton(new RegExp(`^Order ${order.number}`)).click();
  await expect(phone.getButton('Can’t fulfil')).toBeVisible();
  await phone.capture('console/queued-order');

  await phone.getButton('Can’t fulfil').click();
  await phone.page.getByRole('checkbox', { name: 'Out of stock' }).click();
  await phone.page.getByRole('checkbox', { name: 'Kingfisher Strong' }).click();
  await phone.capture('console/cancellation');
  await phone.getButton('Cancel and refund ₹1,680').click();

  await expect(phone.getText('No orders waiting')).toBeVisible();
  expect(await getBalancePaise(backend, customer)).toBe(500_000);
  await openTab(phone, 'Stock');
  await expect(phone.getText('650 ml · Out of stock')).toBeVisible();
  await expect(phone.getText('2 of 3 in stock')).toBeVisible();
});

test('a payment appears on the open Counter with the customer’s reference', async ({
  backend,
  phone,
}) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  await phone.launch({ account: staff });
  await expect(phone.getText('No orders waiting')).toBeVisible();

  const { reference } = await payByScan(backend, customer, store, 32_000);

  // Less than the polling interval, so the update came over the socket.
  await expect(phone.getText('₹320 received')).toBeVisible({ timeout: 8_000 });
  await expect(phone.getText(`Scan & Pay · ref ${reference} · just now`)).toBeVisible();
});

test('a part refund returns that amount to the customer', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  await payByScan(backend, customer, store, 125_000);
  const { reference } = await payByScan(backend, customer, store, 32_000);
  await phone.launch({ account: staff });
  await phone.getText('₹320 received').click();
  await phone.getText(`Ref ${reference}`).click();

  await openTab(phone, 'Part of it');
  await phone.getField('Amount to refund').fill('120.50');
  await phone.capture('console/refund');
  await phone.getButton('Refund').click();
  await phone.getButton('Refund ₹120.50').click();

  await expect(phone.getText('₹120.50 refunded')).toBeVisible();
  expect(await getBalancePaise(backend, customer)).toBe(355_050);
  await phone.capture('console/payments');
});

test('today’s statement lists a handover and a payment', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  const order = await placeOrder(backend, customer, store);
  const { reference } = await payByScan(backend, customer, store, 32_000);
  await phone.launch({ account: staff });
  await handOverByCode(phone, order.pickupCode);

  await openTab(phone, 'Earnings');
  await phone.getButton(/2 entries.*₹1,360/).click();

  await expect(phone.getText(`Order ${order.number}`)).toBeVisible();
  await expect(phone.getText(`Scan & Pay · ${reference}`)).toBeVisible();
  await phone.capture('console/statement');
});

test('an admin returns from a store’s console to the admin screens', async ({ backend, phone }) => {
  const { store } = await createStaffedStore(backend);
  const admin = await backend.createAccount({ role: 'admin' });
  await phone.launch({ account: admin, url: `/console/${store.id}/stock` });
  await expect(phone.getText('3 of 3 in stock')).toBeVisible();
  await phone.capture('console/stock-as-admin');

  await phone.getButton('Back to admin').click();

  await expect(phone.page).toHaveURL(/\/admin$/);
});
