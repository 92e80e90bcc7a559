import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';

test('the support form with errors and without camera access', async ({ phone, backend }) => {
  await phone.launch({ account: await backend.createAccount(), url: '/support/new' });
  await phone.getButton('Take a photo with the camera').click();
  await expect(phone.getText('Allow the camera')).toBeVisible();
  await phone.capture('support/camera-explanation');

  await phone.setDevice({ promptAnswer: 'blocked' });
  await phone.getButton('Allow camera').click();
  await phone.getButton('Send request').click();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await phone.capture('support/camera-blocked');
});

test('the order picker', async ({ phone, backend }) => {
  const account = await backend.createAccount({ balancePaise: 100_000 });
  const store = await backend.createStore({
    name: 'Panagal Park Wines',
    items: [{ name: 'Harbour Light Rum', genre: 'rum', volumeMl: 750, pricePaise: 84_000 }],
  });
  await placeOrder(backend, account, store);
  await phone.launch({ account, url: '/support/new' });
  await phone.getButton('Order: Link an order').click();
  await expect(phone.getText(store.name)).toBeVisible();
  await phone.capture('support/order-picker');

  await phone.getText(store.name).click();
  await expect(phone.getButton('Remove the linked order')).toBeVisible();
  await phone.capture('support/form-linked-order');
});
