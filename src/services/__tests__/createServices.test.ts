import { DAY_MS } from '@/core/calendar';
import { createServices, type Services } from '@/services/createServices';
import { SIGNED_IN_USER } from '@/services/session';
import { createMemoryStorage, createTestPhone } from '@/testing/createTestPhone';

import { createId, CUSTOMER, RUM, STAFF } from '../../../dev/fake-server/fixtures';

const ANDROID_MAX_ROW_BYTES = 2_000_000;
const ANDROID_MAX_TOTAL_BYTES = 6_000_000;
const ORDERS_KEY = ['orders', 'open'];
const ORDERS_STORAGE_KEY = 'cache-["orders","open"]';
const CATALOGUE = Array.from({ length: 2_000 }, (_, index) => ({
  ...RUM,
  productId: createId(index),
}));

let rows: Map<string, string>;
let adapters: ReturnType<typeof createTestPhone>['adapters'];
let services: Services;

async function runQuery(queryKey: unknown[], queryFn: () => unknown) {
  const data = await services.queryClient
    .fetchQuery({ queryKey, queryFn, meta: { persist: true } })
    .catch(() => undefined);
  // The persister writes in a timer.
  await jest.advanceTimersByTimeAsync(1);
  return data;
}

function cacheQuery(queryKey: unknown[], data: unknown) {
  return runQuery(queryKey, () => data);
}

async function restartApp() {
  services = await createServices(adapters);
}

async function readAfterOfflineRestart(queryKey: unknown[]) {
  await restartApp();
  return runQuery(queryKey, () => Promise.reject(new Error('The network is down.')));
}

beforeEach(async () => {
  jest.useFakeTimers();
  rows = new Map();
  adapters = { ...createTestPhone().adapters, storage: createMemoryStorage(rows) };
  await restartApp();
  await services.session.start({ token: 'first-token', user: CUSTOMER });
});
afterEach(() => jest.useRealTimers());

describe('after 30 catalogues of 2,000 items', () => {
  const EARLIER_QUERY_KEYS = [
    ORDERS_KEY,
    ['gifts', 'received'],
    ['stores', createId(1), {}],
    ['store-pins', createId(1)],
    ['wallet', 'summary'],
  ];

  beforeEach(async () => {
    for (const queryKey of EARLIER_QUERY_KEYS) await cacheQuery(queryKey, 'earlier data');
    for (let index = 0; index < 30; index++) await cacheQuery(['catalogue', index], CATALOGUE);
  });

  it('stays within the limits of AsyncStorage on Android', () => {
    const rowSizes = [...rows].map(([key, value]) => Buffer.byteLength(key + value));

    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
    expect(rowSizes.reduce((total, size) => total + size)).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
  });

  it('holds the most recent catalogues', async () => {
    for (const index of [25, 26, 27, 28, 29]) {
      expect(await readAfterOfflineRestart(['catalogue', index])).toHaveLength(2_000);
    }
    expect(await readAfterOfflineRestart(['catalogue', 0])).toBeUndefined();
  });

  it('still holds the codes, Home and the wallet', async () => {
    for (const queryKey of EARLIER_QUERY_KEYS) {
      expect(await readAfterOfflineRestart(queryKey)).toBe('earlier data');
    }
  });
});

describe('cache', () => {
  it('keeps an old catalogue that is read again and again', async () => {
    await cacheQuery(['catalogue', 'favourite'], CATALOGUE);

    for (let index = 0; index < 12; index++) {
      await cacheQuery(['catalogue', index], CATALOGUE);
      await readAfterOfflineRestart(['catalogue', 'favourite']);
    }

    expect(await readAfterOfflineRestart(['catalogue', 'favourite'])).toHaveLength(2_000);
  });

  it('keeps a pickup code through hundreds of small queries', async () => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');

    for (let index = 0; index < 300; index++) await cacheQuery(['product', index], RUM);

    expect(await readAfterOfflineRestart(ORDERS_KEY)).toBe('K7M2QX');
  });

  it('does not store a response that Android could not read back', async () => {
    await cacheQuery(['catalogue', 1], 'x'.repeat(ANDROID_MAX_ROW_BYTES));

    expect(rows.has('cache-["catalogue",1]')).toBe(false);
  });

  it.each([
    ['truncated', (json: string) => json.slice(0, 20)],
    ['of another shape', () => '{"items":[]}'],
    ['of an older version', (json: string) => JSON.stringify({ ...JSON.parse(json), buster: '0' })],
  ])('discards an entry that is %s', async (_description, alterEntry) => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');
    rows.set(ORDERS_STORAGE_KEY, alterEntry(rows.get(ORDERS_STORAGE_KEY)));

    expect(await readAfterOfflineRestart(ORDERS_KEY)).toBeUndefined();
    expect(rows.has(ORDERS_STORAGE_KEY)).toBe(false);
  });

  it('discards an entry after 30 days', async () => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');

    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    expect(await readAfterOfflineRestart(ORDERS_KEY)).toBeUndefined();
  });

  it('removes its entries when their index is corrupt', async () => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');
    rows.set('account:cache-index', '[[');

    await restartApp();

    expect(rows.has(ORDERS_STORAGE_KEY)).toBe(false);
  });

  it('stays readable when the disk is full', async () => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');

    adapters.storage.setItem = () => Promise.reject(new Error('database or disk is full'));

    expect(await readAfterOfflineRestart(ORDERS_KEY)).toBe('K7M2QX');
  });
});

describe('session', () => {
  it('survives a restart', async () => {
    await restartApp();

    expect(services.session.getToken()).toBe('first-token');
  });

  it.each(['{"id":', '{"id":7}'])('ends when the stored user is %s', async (json) => {
    rows.set(SIGNED_IN_USER.key, json);

    await restartApp();

    expect(services.session.getToken()).toBeNull();
  });

  it('ends when the token cannot be decrypted', async () => {
    adapters.secureStorage.getItem = () => Promise.reject(new Error('Could not decrypt'));

    await restartApp();

    expect(services.storedValues.getValue(SIGNED_IN_USER)).toBeNull();
  });

  it('leaves nothing of the account on the device at sign-out', async () => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');

    await services.session.end();

    expect([...rows.keys(), ...(await adapters.secureStorage.getAllKeys())]).toEqual([]);
  });

  it('shows a second account nothing that the first had loaded', async () => {
    await cacheQuery(ORDERS_KEY, 'K7M2QX');

    await services.session.end();
    await services.session.start({ token: 'second-token', user: STAFF });

    expect(services.queryClient.getQueryData(ORDERS_KEY)).toBeUndefined();
    expect(await readAfterOfflineRestart(ORDERS_KEY)).toBeUndefined();
  });

  it('does not cache a late response to the first account for the second', async () => {
    let deliverResponse = () => {};
    const response = new Promise((resolve) => (deliverResponse = () => resolve('K7M2QX')));
    void runQuery(ORDERS_KEY, () => response);
    await jest.advanceTimersByTimeAsync(1);
    await services.session.end();
    await services.session.start({ token: 'second-token', user: STAFF });

    deliverResponse();
    await jest.advanceTimersByTimeAsync(1);

    expect(await readAfterOfflineRestart(ORDERS_KEY)).toBeUndefined();
  });

  it('labels crash reports with the user id from sign-in to sign-out', async () => {
    await services.session.end();

    expect(adapters.crashReports.setUserId.mock.calls).toEqual([[null], [CUSTOMER.id], [null]]);
  });
});
