import { readFile } from 'node:fs/promises';

import { createStaffedStore, openTab } from './support/console';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import { getBalancePaise } from './support/wallet';

test('new opening hours reach the customer’s store page', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  await phone.launch({ account: staff });
  await openTab(phone, 'Store');
  await phone.getButton('Edit hours').click();
  await phone.getButton(/^Monday/).click();
  await phone.page.getByRole('switch', { name: 'Open 24 hours' }).click();
  await phone.getButton('Closes: 10 pm').click();
  await phone.page.getByRole('radio', { name: 'Minute 30' }).click();
  await phone.capture('console/time-picker');
  await phone.getButton('Use 10:30 pm').click();
  await phone.capture('console/daily-hours');
  await phone.getButton('Use for every day').click();
  await phone.page.getByRole('switch', { name: 'Open on Sunday' }).click();
  await phone.capture('console/hours');

  await phone.getButton('Save hours').click();

  await expect(phone.getText('Hours saved.')).toBeVisible();
  const { hours } = await backend.call('GET', `/stores/${store.id}`, { as: customer });
  expect(hours).toEqual(
    [0, 1, 2, 3, 4, 5].map((day) => ({ day, opens: '10:00', closes: '22:30' })),
  );
  await phone.capture('console/store');
});

test('a pause past an order’s expiry refunds the order', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  await placeOrder(backend, customer, store);
  await phone.launch({ account: staff, url: `/console/${store.id}/settings` });
  await phone.getButton(/^Pause store/).click();
  await phone.getText('3 days').click();
  await phone.getField('Reason').fill('Stock-taking');
  await expect(phone.getText('1 open order')).toBeVisible();
  await phone.capture('console/pause');

  await phone.getButton('Pause store').click();
  await phone.getButton('Yes, pause').click();

  await expect(phone.getText('Store paused. 1 order was refunded.')).toBeVisible();
  expect(await getBalancePaise(backend, customer)).toBe(500_000);
});

test('a paused store reopens early', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  const endsAt = new Date(Date.now() + 3_600_000).toISOString();
  await backend.call('PUT', `/stores/${store.id}/pause`, {
    as: staff,
    data: { endsAt, reason: 'Power cut' },
  });
  await phone.launch({ account: staff });
  await phone.getText(/^Paused until/).click();

  await phone.getButton('Reopen now').click();

  await expect(phone.getText('Pause ended.')).toBeVisible();
  const { closures } = await backend.call('GET', `/stores/${store.id}`, { as: customer });
  expect(closures).toEqual([]);
});

test('the payment QR is shared as a picture', async ({ backend, phone }) => {
  const { staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff });
  await phone.getButton('Show payment QR').click();
  const download = phone.page.waitForEvent('download');

  await phone.getButton('Share for printing').click();

  const content = await readFile(await (await download).path());
  expect(content.toString('ascii', 1, 4)).toBe('PNG');
  await phone.capture('console/payment-qr');
});
