import type { OrderDetail, StoreOffer, StoreSummary } from '@/api/schema';
import { computeTotalPaise } from '@/core/cart';
import { isAwaitingPickup } from '@/core/orders';

import { createProblemResponse, type FakeServer } from '../FakeServer';
import { BEER, createId, createPage, createTimestamp, RUM, STORE, VALID_CODE } from '../fixtures';

export const PAID_ORDER: OrderDetail = {
  id: createId(301),
  number: 1042,
  status: 'Paid',
  storeId: STORE.id,
  storeName: STORE.name,
  store: STORE,
  items: [
    { ...RUM, qty: 1 },
    { ...BEER, qty: 4 },
  ],
  totalPaise: 148_000,
  pickupCode: 'K7M4QX',
  createdAt: createTimestamp(-1),
  expiresAt: createTimestamp(47),
  collectBy: createTimestamp(47),
  cancellationReason: null,
  timeline: [{ status: 'Paid', at: createTimestamp(-1) }],
};

export function createClosedOrder(status: 'Collected' | 'Cancelled' | 'Expired'): OrderDetail {
  const timeline = [...PAID_ORDER.timeline, { status, at: createTimestamp() }];
  return { ...PAID_ORDER, status, pickupCode: null, collectBy: null, timeline };
}

export function createOffer(
  store: StoreSummary,
  lines: StoreOffer['lines'],
  missingProductIds: string[] = [],
): StoreOffer {
  return { ...store, lines, totalPaise: computeTotalPaise(lines), missingProductIds };
}

/** Makes `initialOrders` the customer's orders. Paying adds PAID_ORDER to them. */
export function registerOrdersRoutes(server: FakeServer, initialOrders: OrderDetail[] = []): void {
  const orders = new Map(initialOrders.map((order) => [order.id, order]));

  server.handle('get', '/orders', ({ query }) => {
    const state = query.get('state');
    const matchesState = (order: OrderDetail) =>
      state === null || isAwaitingPickup(order) === (state === 'open');
    return createPage([...orders.values()].filter(matchesState));
  });
  server.handle(
    'get',
    '/orders/{orderId}',
    ({ params }) => orders.get(params.orderId ?? '') ?? createProblemResponse(404, 'not_found'),
  );
  server.handle('post', '/orders/quote', ({ body }) => ({
    totalPaise: computeTotalPaise(body.items),
    collectBy: createTimestamp(48),
  }));
  server.handle('post', '/orders/request-code', () => ({
    resendAt: createTimestamp(30 / 3600),
    expiresAt: createTimestamp(10 / 60),
  }));
  server.handle('post', '/orders', ({ body }) => {
    if (body.code !== VALID_CODE) {
      return createProblemResponse(400, 'code_wrong', { remainingAttempts: 2 });
    }
    orders.set(PAID_ORDER.id, PAID_ORDER);
    // Only an order's detail has its store.
    return { ...PAID_ORDER, store: undefined };
  });
  server.handle('post', '/orders/{orderId}/cancel', () => {
    const order = createClosedOrder('Cancelled');
    orders.set(order.id, order);
    return order;
  });
  server.handle('post', '/cart/comparison', () =>
    createPage([createOffer(STORE, PAID_ORDER.items)]),
  );
}
