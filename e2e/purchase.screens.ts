import { createTimestamp } from '../dev/fake-server/fixtures';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import {
  arrangePurchase,
  BEER,
  collectOrder,
  confirmPayment,
  launchCart,
  QUANTITIES,
  RUM,
} from './support/purchase';

// The comparisons use sample drinks that other tests do not stock, so they list the sample stores.
test('cart and comparison', async ({ phone, backend }) => {
  const items = [
    { ...RUM, name: 'Old Monk Deluxe', pricePaise: 64_000 },
    { ...BEER, name: 'Kingfisher Premium' },
  ];
  await launchCart(phone, await arrangePurchase(backend, { items, balancePaise: 100_000 }));
  await expect(phone.getText(/Same cart for/)).toBeVisible();
  await phone.capture('purchase/cart-short');
  await phone.getText(/Same cart for/).click();
  await expect(phone.getText('Have everything')).toBeVisible();
  await phone.capture('purchase/compare');
});

test('comparison with a missing drink', async ({ phone, backend }) => {
  const whisky = {
    name: 'Nilgiri Cask Peated Single Malt Distillers Limited Edition 12',
    genre: 'whisky',
    volumeMl: 700,
    pricePaise: 92_000,
  } as const;
  await launchCart(
    phone,
    await arrangePurchase(backend, { items: [whisky, { ...BEER, name: 'Kingfisher Ultra Max' }] }),
  );
  await expect(phone.getText(/Collect by/)).toBeVisible();
  await phone.capture('purchase/cart-long-name');
  await phone.getText('Compare nearby stores').click();
  await expect(phone.getText('Missing one drink')).toBeAttached();
  await phone.capture('purchase/compare-missing');
});

test('wrong code and offline cart', async ({ phone, backend }) => {
  const purchase = await arrangePurchase(backend);
  await launchCart(phone, purchase);
  await phone.setDevice({ readsSms: false });
  await phone.getButton('Pay ₹1,480').click();
  const firstDigit = Number((await backend.waitForSms(purchase.customer.user.phone))[0]);
  await phone.getField('6-digit code').fill(`${(firstDigit + 1) % 10}48213`);
  await confirmPayment(phone);
  await expect(phone.getText(/2 tries left/)).toBeVisible();
  await phone.capture('purchase/confirmation-wrong-code');
  await phone.setDevice({ network: 'offline' });
  await phone.restart('/cart');
  await expect(phone.getText(/Connect to pay/)).toBeVisible();
  await phone.capture('purchase/cart-offline');
});

test('cart at a paused store', async ({ phone, backend }) => {
  const purchase = await arrangePurchase(backend);
  const data = { endsAt: createTimestamp(72), reason: 'Stock audit' };
  await backend.call('PUT', `/stores/${purchase.store.id}/pause`, { as: purchase.staff, data });
  await launchCart(phone, purchase);
  await expect(phone.getText(/doesn’t open in the next 48 hours/)).toBeVisible();
  await phone.capture('purchase/cart-store-paused');
});

test('empty cart and orders', async ({ phone, backend }) => {
  await phone.launch({ account: await backend.createAccount(), url: '/cart' });
  await expect(phone.getText('Your cart is empty')).toBeVisible();
  await phone.capture('purchase/cart-empty');
  await phone.restart('/orders');
  await expect(phone.getText('No orders yet')).toBeVisible();
  await phone.capture('purchase/orders-empty');
});

test('orders and a ready order', async ({ phone, backend }) => {
  const purchase = await arrangePurchase(backend, { balancePaise: 900_000 });
  const { customer, staff, store } = purchase;
  const collectedOrder = await placeOrder(backend, customer, store, [2]);
  await collectOrder(backend, purchase, collectedOrder.pickupCode);
  const cancelledOrder = await placeOrder(backend, customer, store, [1, 2]);
  await backend.call('POST', `/orders/${cancelledOrder.id}/cancel`, { as: customer });
  await placeOrder(backend, customer, store);
  const order = await placeOrder(backend, customer, store, QUANTITIES);
  await backend.call('POST', `/stores/${store.id}/orders/${order.id}/ready`, { as: staff });
  await phone.launch({ account: customer, url: '/orders' });
  await expect(phone.getText('Past orders')).toBeVisible();
  await phone.capture('purchase/orders');
  await phone.getText('Ready').click();
  await expect(phone.getButton('Directions')).toBeVisible();
  await phone.capture('purchase/order-ready');
});
