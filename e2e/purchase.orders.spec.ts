import { createTimestamp } from '../dev/fake-server/fixtures';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import {
  arrangePurchase,
  BALANCE_PAISE,
  collectOrder,
  editStock,
  launchCart,
  QUANTITIES,
  readPickupCode,
} from './support/purchase';
import { getBalancePaise } from './support/wallet';

test('Acceptance check 7, expiry refund: an order left for 48 hours is refunded', async ({
  phone,
  backend,
}) => {
  const { customer, store } = await arrangePurchase(backend);
  const order = await placeOrder(backend, customer, store, QUANTITIES);
  await phone.launch({ account: customer, url: `/order/${order.id}` });
  await expect(phone.getText('Order paid')).toBeVisible();
  await backend.call('POST', `/dev/orders/${order.id}/backdate`, { data: { hours: 49 } });
  await expect(phone.getText('₹1,480 is back in your wallet')).toBeVisible();
  await expect(phone.getText('Order expired')).toBeVisible();
  await phone.capture('purchase/order-expired');
  const { items } = await backend.call('GET', '/wallet/transactions', { as: customer });
  expect(items[0]).toMatchObject({ type: 'refund', ref: order.id, amountPaise: 148_000 });
});

test('cancelling a Paid order refunds it in full', async ({ phone, backend }) => {
  const { customer, store } = await arrangePurchase(backend);
  await placeOrder(backend, customer, store, QUANTITIES);
  await phone.launch({ account: customer, url: '/orders' });
  await phone.getText(store.name).click();
  await phone.getButton('Cancel order').click();
  await phone.capture('purchase/order-cancel-question');
  await phone.getButton('Cancel and refund').click();
  await expect(phone.getText('You cancelled this order.')).toBeVisible();
  expect(await getBalancePaise(backend, customer)).toBe(BALANCE_PAISE);
});

test('a pickup code is readable offline after a restart, if only the list was seen', async ({
  phone,
  backend,
}) => {
  const { customer, store } = await arrangePurchase(backend);
  const order = await placeOrder(backend, customer, store, QUANTITIES);
  await phone.launch({ account: customer, url: '/orders' });
  await expect(phone.getText(store.name)).toBeVisible();
  await phone.setDevice({ network: 'offline' });
  await phone.restart('/orders');
  await phone.getText(store.name).click();
  expect(await readPickupCode(phone)).toBe(order.pickupCode);
  await phone.capture('purchase/order-offline');
});

test('order again fills the cart at today’s prices and says what changed', async ({
  phone,
  backend,
}) => {
  const purchase = await arrangePurchase(backend, { balancePaise: 300_000 });
  const order = await placeOrder(backend, purchase.customer, purchase.store, QUANTITIES);
  await collectOrder(backend, purchase, order.pickupCode);
  await editStock(backend, purchase, 0, { inStock: false });
  await editStock(backend, purchase, 1, { pricePaise: 17_000 });
  await phone.launch({ account: purchase.customer, url: `/order/${order.id}` });
  await phone.getButton('Order again').click();
  await expect(phone.getText('Out of stock')).toBeVisible();
  await expect(phone.getText('Now ₹170, was ₹160')).toBeVisible();
  await phone.capture('purchase/order-again');
  await phone.getButton('Add to cart').click();
  await expect(phone.getButton('Pay ₹680')).toBeVisible();
});

test('a collected order is paid in full and leads to an overcharge report', async ({
  phone,
  backend,
}) => {
  const purchase = await arrangePurchase(backend);
  const order = await placeOrder(backend, purchase.customer, purchase.store, QUANTITIES);
  await collectOrder(backend, purchase, order.pickupCode);
  await phone.launch({ account: purchase.customer, url: `/order/${order.id}` });
  await expect(phone.getText('Paid in full')).toBeVisible();
  await phone.capture('purchase/order-collected');
  await phone.getButton('I was asked to pay extra').click();
  await expect(phone.page).toHaveURL(`/support/new?orderId=${order.id}&kind=overcharge`);
});

test.describe('dry days', () => {
  // A closure covers the whole area, so these tests cannot overlap.
  test.describe.configure({ mode: 'default' });

  const areaId = 'vijayawada';
  const dryDayTest = test.extend<{ addDryDay: (startHours: number) => Promise<void> }>({
    async addDryDay({ backend }, provide) {
      const admin = await backend.createAccount({ role: 'admin' });
      const path = `/admin/areas/${areaId}/closures`;
      const closureIds: string[] = [];
      await provide(async (startHours) => {
        const period = { startsAt: createTimestamp(startHours), endsAt: createTimestamp(72) };
        const data = { ...period, reason: 'Assembly election' };
        closureIds.push((await backend.call('POST', path, { as: admin, data })).closure.id);
      });
      for (const id of closureIds) await backend.call('DELETE', `${path}/${id}`, { as: admin });
    },
  });

  dryDayTest(
    'a coming dry day shortens the time to collect',
    async ({ phone, backend, addDryDay }) => {
      const purchase = await arrangePurchase(backend, { areaId });
      await addDryDay(20);
      await launchCart(phone, purchase);
      await expect(phone.getText('Earlier because of a closure')).toBeVisible();
      await phone.capture('purchase/cart-dry-day');
    },
  );

  dryDayTest(
    'a dry day refunds an order and tells the customer',
    async ({ phone, backend, addDryDay }) => {
      const { customer, store } = await arrangePurchase(backend, { areaId });
      const order = await placeOrder(backend, customer, store, QUANTITIES);
      await phone.launch({ account: customer, url: `/order/${order.id}` });
      await expect(phone.getText('Order paid')).toBeVisible();
      await addDryDay(-1);
      await expect(phone.getText(/Reason: Assembly election/)).toBeVisible();
      await phone.capture('purchase/order-cancelled');
      expect(await backend.waitForSms(customer.user.phone, 2)).toContain('Rs 1,480 is back');
      expect(await getBalancePaise(backend, customer)).toBe(BALANCE_PAISE);
    },
  );
});
