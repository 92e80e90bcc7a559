import type { OrderView, SignInResult, StockPage } from '@/api/schema';

import type { Backend, CreatedStore, StockedDrink } from './backend';
import type { Phone } from './Phone';

export const RUM: StockedDrink = {
  name: 'Old Monk Gold Reserve',
  genre: 'rum',
  volumeMl: 750,
  pricePaise: 84_000,
};

export const BEER: StockedDrink = {
  name: 'Kingfisher Strong',
  genre: 'beer',
  volumeMl: 650,
  pricePaise: 16_000,
};

export const BALANCE_PAISE = 200_000;

/** One rum and four beers cost ₹1,480. */
export const QUANTITIES = [1, 4];

export interface Purchase {
  customer: SignInResult;
  staff: SignInResult;
  store: CreatedStore;
  /** The stored values of a phone whose cart holds the store's drinks. */
  storedValues: Record<string, unknown>;
}

/** A store with its staff, and a customer with a balance. */
export async function arrangePurchase(
  backend: Backend,
  { items = [RUM, BEER], balancePaise = BALANCE_PAISE, areaId = 'chennai' } = {},
): Promise<Purchase> {
  const name = 'Burkit Road Cellars';
  const store = await backend.createStore({ name, areaId, items, lat: 13.0378, lng: 80.2347 });
  const lines = items.map((item, index) => ({
    ...item,
    productId: store.productIds[index],
    qty: QUANTITIES[index],
  }));
  return {
    store,
    customer: await backend.createAccount({ balancePaise }),
    staff: await backend.createAccount({ role: 'staff', storeId: store.id }),
    storedValues: { 'account:cart': { store: { id: store.id, name, areaId }, lines } },
  };
}

export function launchCart(phone: Phone, { customer, storedValues }: Purchase): Promise<void> {
  return phone.launch({ account: customer, url: '/cart', storedValues });
}

/** Presses Pay and types the code of the customer's message number `smsCount`. */
export async function enterOrderCode(
  phone: Phone,
  backend: Backend,
  { customer }: Purchase,
  smsCount = 1,
): Promise<void> {
  await phone.getButton(/^Pay ₹/).click();
  const message = await backend.waitForSms(customer.user.phone, smsCount);
  await phone.getField('6-digit code').fill(message.slice(0, 6));
}

export function confirmPayment(phone: Phone): Promise<void> {
  return phone.getButton(/^Confirm and pay ₹/).click();
}

export async function readPickupCode(phone: Phone): Promise<string> {
  return (await phone.page.getByTestId('code-plate').last().innerText()).replace(' ', '');
}

export async function editStock(
  backend: Backend,
  { staff, store }: Purchase,
  productIndex: number,
  changes: { pricePaise?: number; inStock?: boolean },
): Promise<void> {
  const productId = store.productIds[productIndex];
  const stock: StockPage = await backend.call('GET', `/stores/${store.id}/stock`, { as: staff });
  const entry = stock.items.find((item) => item.productId === productId);
  const data = { pricePaise: entry?.pricePaise, inStock: true, expectedVersion: entry?.version };
  await backend.call('PUT', `/stores/${store.id}/stock/${productId}`, {
    as: staff,
    data: { ...data, ...changes },
  });
}

export async function collectOrder(backend: Backend, { staff, store }: Purchase, code: string) {
  await backend.call('POST', `/stores/${store.id}/handover/collect`, { as: staff, data: { code } });
}

export async function listOrders(backend: Backend, customer: SignInResult): Promise<OrderView[]> {
  return (await backend.call('GET', '/orders', { as: customer })).items;
}
