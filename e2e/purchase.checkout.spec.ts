import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  arrangePurchase,
  BALANCE_PAISE,
  BEER,
  confirmPayment,
  editStock,
  enterOrderCode,
  launchCart,
  listOrders,
  RUM,
} from './support/purchase';
import { API_URL } from './support/settings';
import { createUniqueDrink } from './support/testData';
import { answerPaymentPage, getBalancePaise } from './support/wallet';

test('Acceptance check 5, short balance: a top-up is offered and no order is created', async ({
  phone,
  backend,
}) => {
  const items = [{ ...RUM, pricePaise: 80_000 }];
  const purchase = await arrangePurchase(backend, { items, balancePaise: 50_000 });
  await launchCart(phone, purchase);
  await expect(phone.getText('Short by')).toBeVisible();
  await phone.getButton('Top up ₹300 and continue').click();
  await expect(phone.page.getByRole('dialog').getByRole('textbox')).toHaveValue('300');
  expect(await listOrders(backend, purchase.customer)).toEqual([]);
});

test('a top-up of the shortfall returns to the intact cart', async ({ phone, backend }) => {
  const purchase = await arrangePurchase(backend, { balancePaise: 100_000 });
  await launchCart(phone, purchase);
  await phone.getButton('Top up ₹480 and continue').click();
  await phone.getButton('Add ₹480').click();
  await answerPaymentPage(phone, 'Succeed');
  await phone.getButton('Done').click();
  await enterOrderCode(phone, backend, purchase);
  await confirmPayment(phone);
  await expect(phone.getText('Order paid')).toBeVisible();
  expect(await getBalancePaise(backend, purchase.customer)).toBe(0);
});

test('a price that changes at checkout is shown, then charged with the same code', async ({
  phone,
  backend,
}) => {
  const purchase = await arrangePurchase(backend);
  await launchCart(phone, purchase);
  await enterOrderCode(phone, backend, purchase);
  await phone.capture('purchase/confirmation');
  await editStock(backend, purchase, 0, { pricePaise: 90_000 });
  await editStock(backend, purchase, 1, { inStock: false });
  await confirmPayment(phone);
  await expect(phone.getText(/750 ml is now ₹900, was ₹840/)).toBeVisible();
  await expect(phone.getText(/Kingfisher Strong 650 ml is out of stock/)).toBeVisible();
  await phone.capture('purchase/cart-changed');

  await phone.getButton('Pay ₹900').click();
  await phone.getButton('Confirm and pay ₹900').click();
  await expect(phone.getText('Order paid')).toBeVisible();
  expect(await getBalancePaise(backend, purchase.customer)).toBe(BALANCE_PAISE - 90_000);
});

test('the cart is kept across a restart', async ({ phone, backend }) => {
  await launchCart(phone, await arrangePurchase(backend));
  await phone.getButton('One more Kingfisher Strong').click();
  await phone.restart('/cart');
  await expect(phone.getButton('Pay ₹1,640')).toBeVisible();
});

test('one tap moves the cart to a cheaper store', async ({ phone, backend }) => {
  const [rum, beer] = [createUniqueDrink(RUM), createUniqueDrink(BEER)];
  const purchase = await arrangePurchase(backend, { items: [rum, beer] });
  const cheaperStore = await backend.createStore({ items: [{ ...rum, pricePaise: 78_000 }, beer] });
  await launchCart(phone, purchase);
  await phone.getText('Same cart for ₹60 less').click();
  await phone.getText(cheaperStore.name).click();
  await enterOrderCode(phone, backend, purchase);
  await confirmPayment(phone);
  await expect(phone.getText('Order paid')).toBeVisible();
  expect(await listOrders(backend, purchase.customer)).toMatchObject([
    { storeId: cheaperStore.id, totalPaise: 142_000 },
  ]);
});

test('a move to a store that lacks a drink names it and asks first', async ({ phone, backend }) => {
  const [rum, beer] = [createUniqueDrink(RUM), createUniqueDrink(BEER)];
  const purchase = await arrangePurchase(backend, { items: [rum, beer] });
  await backend.createStore({ items: [rum] });
  await launchCart(phone, purchase);
  await phone.getText('Compare nearby stores').click();
  await phone.getText(`Missing: ${beer.name} 650 ml`).click();
  await phone.getButton('Move without it').click();
  await expect(phone.getButton('Pay ₹840')).toBeVisible();
});

/** An earlier failure of any background request would disable the payment before it is sent. */
async function loseResponsesFromNextOrder(phone: Phone): Promise<void> {
  await phone.page.route(
    `${API_URL}/orders`,
    async (route) => {
      await route.fetch();
      await phone.setDevice({ network: 'responses-lost' });
      await route.abort();
    },
    { times: 1 },
  );
}

for (const recovery of ['reconnect', 'restart']) {
  test(`an order whose response is lost is debited once and opens after a ${recovery}`, async ({
    phone,
    backend,
  }) => {
    const purchase = await arrangePurchase(backend);
    await launchCart(phone, purchase);
    await enterOrderCode(phone, backend, purchase);
    await loseResponsesFromNextOrder(phone);
    await confirmPayment(phone);
    await expect(phone.getText(/We lost the connection while paying/)).toBeVisible();
    if (recovery === 'restart') {
      await phone.restart('/cart');
      await expect(phone.getText(/Checking whether your last payment/)).toBeVisible();
    } else {
      await phone.capture('purchase/cart-payment-unconfirmed');
    }
    await phone.setDevice({ network: 'online' });
    await expect(phone.getText('Order paid')).toBeVisible();
    expect(await listOrders(backend, purchase.customer)).toHaveLength(1);
    expect(await getBalancePaise(backend, purchase.customer)).toBe(BALANCE_PAISE - 148_000);
  });
}
