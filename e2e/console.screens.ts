import type { StatementPage } from '@/api/schema';
import { getIndiaDate } from '@/core/calendar';

import { createId, createTimestamp } from '../dev/fake-server/fixtures';
import { GIFT_HANDOVER, PAID_STATEMENT } from '../dev/fake-server/routes/console';
import { choosePriceList, createStaffedStore, openTab, payByScan } from './support/console';
import { expect, test } from './support/fixtures';
import { enterHandoverCode } from './support/handover';
import { placeOrder } from './support/orders';

test('a busy counter', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  const orders = [];
  for (const quantities of [[1, 4], [1], [1, 2, 1], [2]]) {
    const buyer = await backend.createAccount({ balancePaise: 500_000 });
    orders.push(await placeOrder(backend, buyer, store, quantities));
  }
  await backend.call('POST', `/stores/${store.id}/orders/${orders[0]?.id}/ready`, { as: staff });
  await payByScan(backend, customer, store, 32_000);
  await phone.launch({ account: staff });
  await expect(phone.getText('3 to prepare')).toBeVisible();
  await phone.capture('console/counter');

  await enterHandoverCode(phone, orders[0]?.pickupCode ?? '');
  await expect(phone.getButton('Hand over')).toBeVisible();
  await phone.capture('console/handover-order');
  await phone.getButton('Close').click();

  await phone.page.route('**/look-up', (route) => route.fulfill({ json: GIFT_HANDOVER }));
  await enterHandoverCode(phone, 'R8TD 5WHN');
  await expect(phone.getText('Your store earns')).toBeVisible();
  await phone.capture('console/handover-gift');
});

test('a full stock list', async ({ backend, phone }) => {
  const staff = await backend.createAccount();
  const { items } = await backend.call('GET', '/stores?areaId=chennai', { as: staff });
  const store =
    items.find(({ name }: { name: string }) => name === 'Kodambakkam Liquors') ?? items[0];
  await phone.launch({
    account: await backend.createAccount({ role: 'staff', storeId: store.id }),
  });
  await openTab(phone, 'Stock');
  await expect(phone.getButton('All still correct')).toBeVisible();
  await phone.capture('console/stock');

  await phone.getField('Search your stock').fill('xyzzy');
  await expect(phone.getText('No drinks match')).toBeVisible();
  await phone.capture('console/stock-no-match');
});

test('a week of earnings', async ({ backend, phone }) => {
  const { staff } = await createStaffedStore(backend);
  const statuses = ['open', 'unpaid', 'unpaid', 'paid', 'paid', 'paid'] as const;
  const items = statuses.map((status, index) => ({
    ...PAID_STATEMENT,
    id: createId(index),
    status,
    day: getIndiaDate(createTimestamp(-24 * index)),
    totalPaise: 1_248_000 + 337_000 * index,
    rowCount: 11 + 3 * index,
  }));
  const json: StatementPage = {
    items,
    nextCursor: null,
    todayPaise: 1_248_000,
    unpaidPaise: 3_507_000,
  };
  await phone.page.route('**/statements', (route) => route.fulfill({ json }));
  await phone.launch({ account: staff });
  await openTab(phone, 'Earnings');
  await expect(phone.getText('Daily statements')).toBeVisible();
  await phone.capture('console/earnings');
});

test('a refused file and the calendar', async ({ backend, phone }) => {
  const { store, staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff, url: `/console/${store.id}/price-list` });
  await choosePriceList(phone, 'invoice.pdf', Buffer.from('%PDF-1.7\0\0\0'));
  await expect(phone.getText('This file can’t be imported')).toBeVisible();
  await phone.capture('console/import-refused');

  await phone.restart(`/console/${store.id}/pause`);
  await phone.getButton(/^Reopen on, day/).click();
  await expect(phone.getText('Choose a day')).toBeVisible();
  await phone.capture('console/calendar');
});
