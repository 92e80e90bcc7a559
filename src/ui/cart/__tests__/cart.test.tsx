import { act, screen } from '@testing-library/react-native';

import type { ChangedLine } from '@/api/schema';
import { createCart } from '@/core/cart';
import { CART } from '@/hooks/useCart';
import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { createProblemResponse } from '../../../../dev/fake-server/FakeServer';
import {
  createPage,
  createTimestamp,
  CUSTOMER,
  RUM,
  STORE,
  VALID_CODE,
} from '../../../../dev/fake-server/fixtures';
import { createOffer, PAID_ORDER } from '../../../../dev/fake-server/routes/orders';

const OTHER_STORE = { ...STORE, id: 'other', name: 'Kodambakkam Liquors' };
const RUM_PRICE_RISE = { productId: RUM.productId, pricePaise: 90_000, inStock: true };

function launchWithCart(phone: TestPhone, url = '/cart', lines = PAID_ORDER.items) {
  return launchSignedIn(phone, url, ({ storedValues }) =>
    storedValues.setValue(CART, createCart(STORE, lines)),
  );
}

function refuseFirstQuote(phone: TestPhone, changedLines: ChangedLine[]) {
  phone.server.handle('post', '/orders/quote', () =>
    phone.server.getRequests('post', '/orders/quote').length === 1
      ? createProblemResponse(409, 'cart_changed', { changedLines })
      : { totalPaise: 0, collectBy: createTimestamp(48) },
  );
}

async function payWithCode(code: string) {
  await pressButton('Pay ₹1,480');
  await fillField('6-digit code', code);
  await pressButton('Confirm and pay ₹1,480');
}

describe('cart', () => {
  it('offers the search when it is empty', async () => {
    await launchSignedIn(createTestPhone(), '/cart');
    expect(await screen.findByRole('button', { name: 'Find a drink' })).toBeOnTheScreen();
  });

  it('updates the total with a quantity', async () => {
    await launchWithCart(createTestPhone());
    await pressButton('One more Kingfisher Strong');
    expect(await screen.findByRole('button', { name: 'Pay ₹1,640' })).toBeOnTheScreen();
  });

  it('disables payment offline, with the reason', async () => {
    await launchWithCart(createTestPhone(CUSTOMER, { network: 'offline' }));
    await screen.findByText('You’re offline. Connect to pay.');
    expect(screen.getByRole('button', { name: 'Pay ₹1,480' })).toBeDisabled();
  });

  it('disables payment at a store that does not open in time', async () => {
    const phone = createTestPhone();
    phone.server.refuse('post', '/orders/quote', 409, 'store_not_opening');
    await launchWithCart(phone);
    await screen.findByText(/doesn’t open in the next 48 hours/);
    expect(screen.getByRole('button', { name: 'Pay ₹1,480' })).toBeDisabled();
  });

  it('names a price that changed since the drink was added', async () => {
    const phone = createTestPhone();
    refuseFirstQuote(phone, [RUM_PRICE_RISE]);
    await launchWithCart(phone);
    expect(
      await screen.findByText('Old Monk Gold Reserve 750 ml is now ₹900, was ₹840.'),
    ).toBeOnTheScreen();
  });

  it('updates the store’s price after the cart found a new one', async () => {
    const phone = createTestPhone();
    refuseFirstQuote(phone, [RUM_PRICE_RISE]);
    await launchWithCart(phone, `/store/${STORE.id}`);
    await screen.findByText('₹840');
    phone.server.handle('get', '/stores/{storeId}/catalogue', () =>
      createPage([{ ...RUM, ...RUM_PRICE_RISE }]),
    );
    await pressButton(/View cart/);
    await screen.findByText('We updated your cart');
    await pressButton('Back');
    expect(await screen.findByText('₹900')).toBeOnTheScreen();
  });

  it('explains a cart that a stock change left empty', async () => {
    const phone = createTestPhone();
    refuseFirstQuote(phone, [{ ...RUM_PRICE_RISE, inStock: false }]);
    await launchWithCart(phone, '/cart', [{ ...RUM, qty: 1 }]);
    await screen.findByText('Your cart is empty');
    expect(screen.getByText(/750 ml is out of stock and was removed/)).toBeOnTheScreen();
  });
});

describe('checkout', () => {
  it('waits for a press after it reads the code from an SMS', async () => {
    const phone = createTestPhone();
    await launchWithCart(phone);
    await pressButton('Pay ₹1,480');
    await screen.findByLabelText('6-digit code');
    await act(async () => phone.receiveSms(`${VALID_CODE} confirms your Pegwise order.`));
    expect(screen.getByRole('button', { name: 'Confirm and pay ₹1,480' })).toBeEnabled();
    expect(phone.server.getRequests('post', '/orders')).toEqual([]);
  });

  it('reads an SMS that arrives before the response to its request', async () => {
    const phone = createTestPhone();
    let sendResponse = () => {};
    phone.server.handle(
      'post',
      '/orders/request-code',
      () => new Promise((resolve) => (sendResponse = () => resolve(Response.json({})))),
    );
    await launchWithCart(phone);
    await pressButton('Pay ₹1,480');
    await act(async () => phone.receiveSms(`${VALID_CODE} confirms your Pegwise order.`));
    await act(async () => sendResponse());
    expect(screen.getByDisplayValue(VALID_CODE)).toBeOnTheScreen();
  });

  it('empties the cart and opens the order after payment', async () => {
    const { storedValues } = await launchWithCart(createTestPhone());
    await payWithCode(VALID_CODE);
    await screen.findByText('K7M 4QX');
    expect(storedValues.getValue(CART)).toBeNull();
  });

  it('says that a wrong code took no money', async () => {
    await launchWithCart(createTestPhone());
    await payWithCode('111111');
    expect(await screen.findByText(/2 tries left. No money was taken./)).toBeOnTheScreen();
  });

  it('accepts a code that was sent moments before', async () => {
    const phone = createTestPhone();
    phone.server.refuse('post', '/orders/request-code', 429, 'resend_too_soon');
    await launchWithCart(phone);
    await payWithCode(VALID_CODE);
    expect(await screen.findByText('K7M 4QX')).toBeOnTheScreen();
  });

  it('keeps the entered code when the balance is short', async () => {
    const phone = createTestPhone();
    phone.server.refuse('post', '/orders', 402, 'insufficient_balance', { amountPaise: 48_000 });
    await launchWithCart(phone);
    await payWithCode(VALID_CODE);
    await screen.findByText(/₹480 short/);
    await pressButton('Pay ₹1,480');
    expect(await screen.findByDisplayValue(VALID_CODE)).toBeOnTheScreen();
    expect(phone.server.getRequests('post', '/orders/request-code')).toHaveLength(1);
  });

  it('says once that the cart was updated when the payment finds a new price', async () => {
    const phone = createTestPhone();
    phone.server.refuse('post', '/orders', 409, 'cart_changed', { changedLines: [RUM_PRICE_RISE] });
    await launchWithCart(phone);
    await payWithCode(VALID_CODE);
    await screen.findByText(/No money was taken/);
    expect(screen.getAllByText(/updated your cart/)).toHaveLength(1);
  });

  it('requests a new code after the last one expired', async () => {
    const phone = createTestPhone();
    phone.server.refuse('post', '/orders', 400, 'code_expired');
    await launchWithCart(phone);
    await payWithCode(VALID_CODE);
    await pressButton('Close');
    await pressButton('Pay ₹1,480');
    expect(phone.server.getRequests('post', '/orders/request-code')).toHaveLength(2);
  });
});

describe('comparison', () => {
  it('says so when no other store has the cart', async () => {
    await launchWithCart(createTestPhone(), '/compare');
    expect(await screen.findByText('No other store has this cart')).toBeOnTheScreen();
  });

  it('offers a retry offline', async () => {
    await launchWithCart(createTestPhone(CUSTOMER, { network: 'offline' }), '/compare');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('leaves out a store that has nothing of a one-line cart', async () => {
    const phone = createTestPhone();
    const offer = createOffer(OTHER_STORE, [], [RUM.productId]);
    phone.server.handle('post', '/cart/comparison', () => createPage([offer]));
    await launchWithCart(phone, '/compare', [{ ...RUM, qty: 1 }]);
    expect(await screen.findByText('No other store has this cart')).toBeOnTheScreen();
  });
});
