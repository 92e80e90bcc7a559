import { expect, test } from './support/fixtures';
import { enterHandoverCode, handOverByCode } from './support/handover';
import { passAgeGate, requestSignInCode } from './support/onboarding';
import {
  arrangePurchase,
  BALANCE_PAISE,
  confirmPayment,
  enterOrderCode,
  launchCart,
  listOrders,
  readPickupCode,
  RUM,
} from './support/purchase';
import { createUniqueDrink } from './support/testData';
import { getBalancePaise } from './support/wallet';

test('Acceptance check 6, order and pickup: a paid order is collected with its code, once', async ({
  phone,
  secondPhone: staffPhone,
  backend,
}) => {
  const purchase = await arrangePurchase(backend);
  await launchCart(phone, purchase);
  await expect(phone.getText(/^Collect by/)).toBeVisible();
  await phone.capture('purchase/cart');
  await enterOrderCode(phone, backend, purchase);
  await confirmPayment(phone);
  await expect(phone.getText('Order paid')).toBeVisible();
  await phone.capture('purchase/order-paid');
  const pickupCode = await readPickupCode(phone);
  expect(pickupCode).toMatch(/^[A-Z2-9]{6}$/);
  expect(await getBalancePaise(backend, purchase.customer)).toBe(BALANCE_PAISE - 148_000);

  await staffPhone.launch({ account: purchase.staff, url: `/console/${purchase.store.id}` });
  await handOverByCode(staffPhone, pickupCode);
  await expect(phone.getText('Order collected')).toBeVisible();

  await enterHandoverCode(staffPhone, pickupCode);
  await expect(staffPhone.getText(/already collected/)).toBeVisible();
});

test('a fresh install goes from the age gate through search to a pickup code', async ({
  phone,
  backend,
}) => {
  const drink = createUniqueDrink(RUM);
  const purchase = await arrangePurchase(backend, { items: [drink] });
  const { customer } = purchase;
  await phone.launch({ device: { readsSms: false } });
  await passAgeGate(phone);
  await requestSignInCode(phone, customer.user.phone);
  const signInMessage = await backend.waitForSms(customer.user.phone);
  await phone.getField('6-digit code').fill(signInMessage.slice(0, 6));

  await phone.getButton('Search drinks').click();
  await phone.getField('Search drinks').fill(drink.name);
  await phone.getText(drink.name).click();
  await phone.getButton(/^Add /).click();
  await phone.getButton(/View cart/).click();
  await enterOrderCode(phone, backend, purchase, 2);
  await confirmPayment(phone);

  const pickupCode = await readPickupCode(phone);
  expect(await listOrders(backend, customer)).toMatchObject([{ status: 'Paid', pickupCode }]);
});
