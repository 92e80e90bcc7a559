import { screen } from '@testing-library/react-native';

import type { OrderDetail } from '@/api/schema';
import { createCart } from '@/core/cart';
import { CART } from '@/hooks/useCart';
import { createTestPhone } from '@/testing/createTestPhone';
import { pressButton } from '@/testing/interactions';
import { launchApp, launchSignedIn } from '@/testing/renderApp';

import { createPage, createTimestamp, RUM, STORE } from '../../../../dev/fake-server/fixtures';
import {
  createClosedOrder,
  createOffer,
  PAID_ORDER,
  registerOrdersRoutes,
} from '../../../../dev/fake-server/routes/orders';

const ORDER_URL = `/order/${PAID_ORDER.id}`;

function createPhoneWithOrder(order: OrderDetail) {
  const phone = createTestPhone();
  registerOrdersRoutes(phone.server, [order]);
  return phone;
}

describe('orders tab', () => {
  it('offers the search without orders', async () => {
    await launchSignedIn(createTestPhone(), '/orders');
    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  it('shows a failure, not an empty list, when only the past orders fail to load', async () => {
    const phone = createTestPhone();
    phone.server.handle('get', '/orders', ({ query }) =>
      query.get('state') === 'open' ? createPage([]) : new Response(null, { status: 502 }),
    );
    await launchSignedIn(phone, '/orders');
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  it('loads every page of the open orders', async () => {
    const phone = createTestPhone();
    const olderOrder = { ...PAID_ORDER, id: 'older', storeName: 'Panagal Park Wines' };
    phone.server.handle('get', '/orders', ({ query }) => {
      if (query.get('state') === 'past') return createPage([]);
      return query.has('cursor')
        ? createPage([olderOrder])
        : { items: [PAID_ORDER], nextCursor: 'next' };
    });
    await launchSignedIn(phone, '/orders');
    expect(await screen.findByText('Panagal Park Wines')).toBeOnTheScreen();
  });
});

describe('order', () => {
  it('shows the code offline after a restart, when only the list was seen', async () => {
    const phone = createPhoneWithOrder(PAID_ORDER);
    await launchSignedIn(phone, '/orders');
    await screen.findByText('To collect');
    screen.unmount();
    phone.device.setState({ network: 'offline' });
    await launchApp(phone, ORDER_URL);
    expect(await screen.findByText('K7M 4QX')).toBeOnTheScreen();
  });

  it('hides the code of an order that is past its expiry time', async () => {
    const order = { ...PAID_ORDER, expiresAt: createTimestamp(-1) };
    await launchSignedIn(createPhoneWithOrder(order), ORDER_URL);
    await screen.findByText('The time to collect has passed');
    expect(screen.queryByText('K7M 4QX')).toBeNull();
  });

  it('warns when the store does not open again before the order expires', async () => {
    await launchSignedIn(createPhoneWithOrder({ ...PAID_ORDER, collectBy: null }), ORDER_URL);
    expect(await screen.findByText('The store doesn’t open again in time')).toBeOnTheScreen();
  });

  it('cannot be cancelled once it is Ready', async () => {
    await launchSignedIn(createPhoneWithOrder({ ...PAID_ORDER, status: 'Ready' }), ORDER_URL);
    await screen.findByText('Ready to collect');
    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });

  it('explains a cancellation that came after the store packed the order', async () => {
    const phone = createPhoneWithOrder(PAID_ORDER);
    await launchSignedIn(phone, ORDER_URL);
    await pressButton('Cancel order');
    registerOrdersRoutes(phone.server, [{ ...PAID_ORDER, status: 'Ready' }]);
    phone.server.refuse('post', '/orders/{orderId}/cancel', 409, 'order_ready');
    await pressButton('Cancel and refund');
    await screen.findByText('Ready to collect');
    expect(screen.getByText(/already packed this order/)).toBeOnTheScreen();
  });

  it('gives the reason of the store for a cancellation', async () => {
    const order = { ...createClosedOrder('Cancelled'), cancellationReason: 'Bottle broke' };
    await launchSignedIn(createPhoneWithOrder(order), ORDER_URL);
    expect(await screen.findByText(/Reason: Bottle broke/)).toBeOnTheScreen();
  });

  it('says so when the order does not exist', async () => {
    await launchSignedIn(createTestPhone(), ORDER_URL);
    expect(await screen.findByText(/couldn’t find that/)).toBeOnTheScreen();
  });
});

describe('order again', () => {
  it('says so when the store has none of the drinks', async () => {
    const phone = createPhoneWithOrder(createClosedOrder('Collected'));
    phone.server.handle('post', '/cart/comparison', () => createPage([createOffer(STORE, [])]));
    await launchSignedIn(phone, ORDER_URL);
    await pressButton('Order again');
    expect(await screen.findByText(/none of these drinks/)).toBeOnTheScreen();
  });

  it('warns that it replaces the current cart', async () => {
    const cart = createCart({ ...STORE, name: 'Panagal Park Wines' }, [{ ...RUM, qty: 1 }]);
    await launchSignedIn(
      createPhoneWithOrder(createClosedOrder('Expired')),
      ORDER_URL,
      (services) => services.storedValues.setValue(CART, cart),
    );
    await pressButton('Order again');
    expect(await screen.findByText(/replaces your cart from Panagal Park/)).toBeOnTheScreen();
  });

  it('offers a retry when the prices fail to load', async () => {
    const phone = createPhoneWithOrder(createClosedOrder('Collected'));
    phone.server.refuse('post', '/cart/comparison', 500, 'internal_error');
    await launchSignedIn(phone, ORDER_URL);
    await pressButton('Order again');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
