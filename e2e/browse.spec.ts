import { randomInt } from 'node:crypto';

import { createIndiaTimestamp, getIndiaDate } from '@/core/calendar';

import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { RUM } from './support/purchase';
import { NEARBY_POINT, createUniqueDrink } from './support/testData';

const DAY_MS = 24 * 60 * 60_000;
const MAHE = { id: 'mahe', name: 'Mahe', minAge: 21, lat: 11.701, lng: 75.536 };

async function openNewStore(phone: Phone, backend: Backend) {
  const drink = createUniqueDrink(RUM);
  const store = await backend.createStore({ ...NEARBY_POINT, items: [drink] });
  const account = await backend.createAccount({ balancePaise: 200_000 });
  await phone.launch({ account, url: `/store/${store.id}` });
  await expect(phone.getText(drink.name)).toBeVisible();
  return { drink, store };
}

test('a drink that comes back into stock is found from Home with price and distance', async ({
  phone,
  backend,
}) => {
  const drink = createUniqueDrink(RUM);
  const store = await backend.createStore({
    ...NEARBY_POINT,
    items: [{ ...drink, inStock: false }],
  });
  await backend.call('PUT', `/stores/${store.id}/stock/${store.productIds[0]}`, {
    as: await backend.createAccount({ role: 'admin' }),
    data: { pricePaise: 86_000, inStock: true, expectedVersion: 1 },
  });
  await phone.launch({ account: await backend.createAccount() });

  await phone.getButton('Search drinks').click();
  await phone.getField('Search drinks').fill(drink.name);
  await phone.getText(drink.name).click();

  await expect(phone.getText(store.name)).toBeVisible();
  await expect(phone.getText('450 m · checked today')).toBeVisible();
  await expect(phone.getText('₹860 in 1 store')).toBeVisible();
});

test('a genre shortcut leads through a drink to a store with price and distance', async ({
  phone,
  backend,
}) => {
  await phone.launch({ account: await backend.createAccount() });

  await phone.getButton('Gin').click();
  await expect(phone.page.getByRole('checkbox', { name: 'Gin' })).toBeChecked();
  await phone
    .getButton(/in \d+ stores? from ₹/)
    .first()
    .click();
  await expect(phone.getText(/^₹[\d,]+( to ₹[\d,]+)? in \d+ stores?$/)).toBeVisible();
  await phone
    .getButton(/\d k?m · checked/)
    .first()
    .click();

  await expect(phone.getText(/^[\d.]+\sk?m · .+, Chennai$/)).toBeVisible();
});

test('a drink that is out of stock says "No store nearby stocks this"', async ({
  phone,
  backend,
}) => {
  const drink = createUniqueDrink(RUM);
  await backend.createStore({ ...NEARBY_POINT, items: [{ ...drink, inStock: false }] });
  await phone.launch({ account: await backend.createAccount(), url: '/search' });

  await phone.getField('Search drinks').fill(drink.name);

  await expect(phone.getText('No store nearby stocks this')).toBeVisible();
  await phone.capture('browse/search-empty');
});

test('pressing a cluster zooms in until its stores separate', async ({ phone, backend }) => {
  // Two stores 20 m apart, at a random point that is far from every other store.
  const point = { lat: 8 + randomInt(8000) / 1000, lng: 82 + randomInt(8000) / 1000 };
  const store = await backend.createStore({ ...point, items: [] });
  await backend.createStore({ ...point, lat: point.lat + 0.0002, items: [] });
  await phone.launch({ account: await backend.createAccount(), device: { point } });
  await expect(phone.getText(store.name)).toBeVisible();

  await phone.getButton('Zoom in on 2 stores').click();

  await expect(phone.getButton(`Map pin: ${store.name}`)).toBeInViewport();
});

test('Directions opens the maps app at the store', async ({ phone, backend }) => {
  const { store } = await openNewStore(phone, backend);

  await phone.getButton('Directions').click();

  await expect
    .poll(async () => (await phone.getDevice()).lastOpenedLink)
    .toBe(`directions:${store.name}`);
});

test('adding from a second store asks before it replaces the cart', async ({ phone, backend }) => {
  const { drink } = await openNewStore(phone, backend);
  const items = [{ ...drink, pricePaise: 90_000 }];
  const secondStore = await backend.createStore({ ...NEARBY_POINT, items });
  await phone.getButton(/^Add /).click();
  await phone.restart(`/store/${secondStore.id}`);

  await phone.getButton(/^Add /).click();
  await expect(phone.getText('Start a new cart?')).toBeVisible();
  await phone.capture('browse/cart-switch');
  await phone.getButton('Keep my cart').click();
  await expect(phone.getText('1 item · ₹840')).toBeVisible();
  await phone.getButton(/^Add /).click();
  await phone.getButton('Start new cart').click();

  await expect(phone.getText('1 item · ₹900')).toBeVisible();
});

test('a saved store and drink are listed under Saved', async ({ phone, backend }) => {
  const { drink, store } = await openNewStore(phone, backend);
  await phone.getButton(`Save ${store.name}`).click();
  await phone.getText(drink.name).click();
  await phone.getButton(`Save ${drink.name}`).click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  await phone.getButton('Saved').click();

  await expect(phone.getText(drink.name)).toBeVisible();
  await phone.page.getByRole('tab', { name: 'Stores' }).click();
  await expect(phone.getButton(new RegExp(`^${store.name}`))).toBeVisible();
});

test('a drink that is removed leaves Saved', async ({ phone, backend }) => {
  const drink = createUniqueDrink(RUM);
  const store = await backend.createStore({ ...NEARBY_POINT, items: [drink] });
  const account = await backend.createAccount();
  await backend.call('PUT', `/saved/products/${store.productIds[0]}`, { as: account });
  await phone.launch({ account, url: '/saved' });
  await phone.getText(drink.name).click();

  await phone.getButton(`Remove ${drink.name} from saved`).click();
  await phone.getButton('Back').click();

  await expect(phone.getText('No saved drinks')).toBeVisible();
  await phone.capture('browse/saved-empty');
});

test('a coming dry day shows on Home and on the store', async ({ phone, backend }) => {
  const admin = await backend.createAccount({ role: 'admin' });
  const [startsAt, endsAt] = [1, 2].map((dayCount) =>
    createIndiaTimestamp(getIndiaDate(Date.now() + dayCount * DAY_MS)),
  );
  const { closure } = await backend.call('POST', '/admin/areas/mahe/closures', {
    as: admin,
    data: { startsAt, endsAt, reason: 'Election dry day' },
  });
  try {
    await phone.launch({
      account: await backend.createAccount(),
      device: { point: { lat: MAHE.lat, lng: MAHE.lng } },
      storedValues: { 'device:area': MAHE },
    });
    await expect(phone.getText('Election dry day')).toBeVisible();
    await phone.capture('browse/home-dry-day');

    await phone.getText('Mahe Bridge Wines').click();

    await expect(phone.getButton('Directions')).toBeVisible();
    await expect(phone.getText(/^Closed all day on/)).toBeVisible();
    await phone.capture('browse/store-dry-day');
  } finally {
    await backend.call('DELETE', `/admin/areas/mahe/closures/${closure.id}`, { as: admin });
  }
});

for (const network of ['offline', 'api-down'] as const) {
  test(`Acceptance check 11, offline catalogue: a store seen earlier opens and Pay is disabled (${network})`, async ({
    phone,
    backend,
  }) => {
    const { drink, store } = await openNewStore(phone, backend);
    await phone.getButton(`Save ${store.name}`).click();
    await phone.getButton('Back').click();
    await phone.getButton('Saved').click();
    await phone.page.getByRole('tab', { name: 'Stores' }).click();
    const storeRow = phone.getButton(new RegExp(`^${store.name}`));
    await expect(storeRow).toBeVisible();

    await phone.setDevice({ network });
    await storeRow.click();

    await expect(phone.getText(drink.name)).toBeVisible();
    await expect(phone.getText(/^Prices as of/)).toBeVisible();
    await phone.getButton(/^Add /).click();
    await phone.capture(`browse/store-${network}`);
    await phone.getButton(/View cart/).click();
    await expect(phone.getButton(/^Pay /)).toBeDisabled();
  });

  test(`Acceptance check 11, offline catalogue: the same holds after a restart (${network})`, async ({
    phone,
    backend,
  }) => {
    const { drink, store } = await openNewStore(phone, backend);
    await phone.getButton(/^Add /).click();
    await expect(phone.getButton(/View cart/)).toBeVisible();

    await phone.setDevice({ network });
    await phone.restart(`/store/${store.id}`);

    await expect(phone.getText(drink.name)).toBeVisible();
    await expect(phone.getText(/^Prices as of/)).toBeVisible();
    await phone.getButton(/View cart/).click();
    await expect(phone.getButton(/^Pay /)).toBeDisabled();
  });
}
