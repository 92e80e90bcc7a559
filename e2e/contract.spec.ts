/** The fake server of the Jest tests answers the same requests in the same shape as the real one. */
import { randomUUID } from 'node:crypto';

import type { SignInResult } from '@/api/schema';

import { createFakeServer } from '../dev/fake-server/createFakeServer';
import { CUSTOMER, RUM, STORE, VALID_CODE } from '../dev/fake-server/fixtures';
import { RECEIVED_GIFT } from '../dev/fake-server/routes/gifts';
import { PAID_ORDER } from '../dev/fake-server/routes/orders';
import { PENDING_TOP_UP, STORE_QR_TEXT } from '../dev/fake-server/routes/wallet';
import { createPhoneNumber, type Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import { API_URL } from './support/settings';
import { createUniqueName } from './support/testData';

const FAKE_VALUES = {
  storeId: STORE.id,
  productId: RUM.productId,
  qrText: STORE_QR_TEXT,
  orderId: PAID_ORDER.id,
  topUpId: PENDING_TOP_UP.id,
  giftCode: RECEIVED_GIFT.code,
  orderCode: VALID_CODE,
  phone: CUSTOMER.phone,
  signInCode: VALID_CODE,
};

type Values = typeof FAKE_VALUES;
type Call = [method: 'GET' | 'POST', path: string, body?: object];

function createCart({ storeId, productId }: Values) {
  return { storeId, items: [{ productId, qty: 1, pricePaise: RUM.pricePaise }] };
}

function createGift({ productId, storeId }: Values, recipientPhone: string) {
  return { productId, storeId, recipientPhone, senderName: 'Arjun', pricePaise: RUM.pricePaise };
}

function createTicketForm(): FormData {
  const form = new FormData();
  form.append('subject', 'A question');
  form.append('text', 'About my order');
  return form;
}

const CALLS: Record<string, (values: Values) => Call> = {
  'requesting a code': () => ['POST', '/auth/request-code', { phone: createPhoneNumber() }],
  'signing in': ({ phone, signInCode }) => [
    'POST',
    '/auth/verify',
    { phone, code: signInCode, dob: CUSTOMER.dob, areaId: 'chennai' },
  ],
  'listing stores': () => ['GET', '/stores?areaId=chennai'],
  'reading a catalogue': ({ storeId }) => ['GET', `/stores/${storeId}/catalogue`],
  searching: () => ['GET', '/search?areaId=chennai&q=monk&genre=rum'],
  ordering: (values) => ['POST', '/orders', { ...createCart(values), code: values.orderCode }],
  'cancelling an order': ({ orderId }) => ['POST', `/orders/${orderId}/cancel`],
  'topping up': () => ['POST', '/wallet/topups', { amountPaise: 100 }],
  'polling a top-up': ({ topUpId }) => ['GET', `/wallet/topups/${topUpId}`],
  'paying by QR': ({ qrText }) => ['POST', '/scanpay', { qrText, amountPaise: 100 }],
  'sending a gift': (values) => ['POST', '/gifts', createGift(values, createPhoneNumber())],
  'redeeming a gift': ({ storeId, giftCode }) => [
    'POST',
    '/gifts/redeem',
    { storeId, code: giftCode },
  ],
  'opening a ticket': () => ['POST', '/tickets', createTicketForm()],
  'sending feedback': () => ['POST', '/feedback', { rating: 5 }],
};

/** Creates the real counterpart of each of FAKE_VALUES. The caller is also the store's staff. */
async function createRealValues(backend: Backend): Promise<[Values, SignInResult]> {
  const drink = { ...RUM, name: createUniqueName() };
  const store = await backend.createStore({ items: [drink] });
  const balancePaise = 500_000;
  const as = await backend.createAccount({ role: 'staff', storeId: store.id, balancePaise });
  const [sender, recipient] = [
    await backend.createAccount({ balancePaise }),
    await backend.createAccount(),
  ];
  const values = {
    ...FAKE_VALUES,
    storeId: store.id,
    productId: store.productIds[0],
    qrText: store.qrText,
    phone: createPhoneNumber(),
  };

  values.orderId = (await placeOrder(backend, as, store)).id;
  values.topUpId = (
    await backend.call('POST', '/wallet/topups', { as, data: { amountPaise: 100 } })
  ).id;
  const gift = await backend.call('POST', '/gifts', {
    as: sender,
    data: createGift(values, recipient.user.phone),
  });
  values.giftCode = (await backend.call('GET', `/gifts/${gift.id}`, { as: recipient })).code;
  await backend.call('POST', '/orders/request-code', { as, data: createCart(values) });
  values.orderCode = (await backend.waitForSms(as.user.phone, 2)).slice(0, 6);
  await backend.call('POST', '/auth/request-code', { data: { phone: values.phone } });
  values.signInCode = (await backend.waitForSms(values.phone)).slice(0, 6);
  return [values, as];
}

function createRequest([method, path, body]: Call, token: string): Request {
  const isJson = body !== undefined && !(body instanceof FormData);
  return new Request(API_URL + path, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      Authorization: `Bearer ${token}`,
      'Idempotency-Key': randomUUID(),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
  });
}

/** Whether the request succeeded, and the fields of the body and of its first item. */
async function describeResponse(response: Response) {
  const body = JSON.parse((await response.text()) || '{}');
  const listFields = (value = {}) => Object.keys(value).sort();
  return { ok: response.ok, fields: listFields(body), itemFields: listFields(body.items?.[0]) };
}

for (const [name, createCall] of Object.entries(CALLS)) {
  test(`the fake server matches the real one for ${name}`, async ({ backend }) => {
    const [realValues, { token }] = await createRealValues(backend);

    const realResponse = await fetch(createRequest(createCall(realValues), token));
    const fakeResponse = await createFakeServer(CUSTOMER).fetch(
      createRequest(createCall(FAKE_VALUES), token),
    );

    expect(await describeResponse(realResponse)).toEqual({
      ...(await describeResponse(fakeResponse)),
      ok: true,
    });
  });
}
