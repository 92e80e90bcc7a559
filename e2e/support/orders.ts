import type { OrderView, PageCatalogueItem, SignInResult } from '@/api/schema';

import type { Backend, CreatedStore } from './backend';

/**
 * Pays for an order through the API, from the wallet of `customer`. `quantities` follow the order
 * of the store's `productIds`; by default the order holds one of the first drink.
 */
export async function placeOrder(
  backend: Backend,
  customer: SignInResult,
  store: CreatedStore,
  quantities = [1],
): Promise<OrderView & { pickupCode: string }> {
  const as = customer;
  const catalogue: PageCatalogueItem = await backend.call('GET', `/stores/${store.id}/catalogue`, {
    as,
  });
  const items = quantities.map((qty, index) => {
    const productId = store.productIds[index];
    const item = catalogue.items.find((candidate) => candidate.productId === productId);
    return { productId, qty, pricePaise: item?.pricePaise };
  });
  const cart = { storeId: store.id, items };
  const smsCount = (await backend.listSms(customer.user.phone)).length;
  await backend.call('POST', '/orders/request-code', { as, data: cart });
  const code = (await backend.waitForSms(customer.user.phone, smsCount + 1)).slice(0, 6);
  return backend.call('POST', '/orders', { as, data: { ...cart, code } });
}
