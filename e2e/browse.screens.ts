import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** Away from the stores that other tests create in T. Nagar. */
const CHETPET = { lat: 13.0745, lng: 80.2425 };
const CHANDIGARH = { id: 'chandigarh', name: 'Chandigarh', minAge: 25, lat: 30.73, lng: 76.78 };

async function openHome(phone: Phone, backend: Backend) {
  const account = await backend.createAccount({ balancePaise: 234_000 });
  await phone.launch({ account, device: { point: CHETPET } });
  await expect(phone.getText('Stores near you in')).toBeVisible();
}

test('Home', async ({ phone, backend }) => {
  await openHome(phone, backend);
  await phone.capture('browse/home');
  await phone.getButton('Expand or collapse the store list').click();
  await phone.capture('browse/home-list');
  await phone.setDevice({ network: 'offline' });
  await phone.restart();
  await expect(phone.getText(/^Prices as of/)).toBeVisible();
  await phone.capture('browse/home-offline');
});

test('Home without a location', async ({ phone, backend }) => {
  const account = await backend.createAccount();
  await phone.launch({ account, device: { locationPermission: 'denied' } });
  await expect(phone.getButton(/^Zoom in on/).first()).toBeVisible();
  await phone.capture('browse/home-no-location');
});

test('Home in an area with a higher legal age', async ({ phone, backend }) => {
  const account = await backend.createAccount({ dob: `${new Date().getFullYear() - 23}-01-01` });
  await phone.launch({ account, storedValues: { 'device:area': CHANDIGARH } });
  await expect(phone.getButton('Change area')).toBeVisible();
  await phone.capture('browse/home-under-age');
});

test('Search, Drink and saved drinks', async ({ phone, backend }) => {
  await openHome(phone, backend);
  await phone.getButton('Search drinks').click();
  await phone.getField('Search drinks').fill('rum');
  await expect(phone.page.getByRole('checkbox', { name: 'Rum' })).toBeChecked();
  await phone.capture('browse/search');
  await phone.getField('Search drinks').fill('old monk gold 750');
  await phone.getButton(/^Old Monk Gold Reserve 750/).click();
  await phone.getButton(/^Save /).click();
  await expect(phone.getButton(/^Add /).first()).toBeVisible();
  await phone.capture('browse/drink');
  await phone.restart('/search');
  await expect(phone.getText('Recent searches')).toBeVisible();
  await phone.capture('browse/search-recent');
  await phone.restart('/saved');
  await expect(phone.getText('Old Monk Gold Reserve')).toBeVisible();
  await phone.capture('browse/saved-drinks');
});

test('Store', async ({ phone, backend }) => {
  await openHome(phone, backend);
  await phone.getText('Chetpet Liquors').click();
  await phone.getButton(/^Add /).first().click();
  await phone.capture('browse/store');
  await phone.getButton(/Stock checked/).click();
  await phone.capture('browse/store-hours');
  await phone.getButton('Close').click();
  await phone.getButton('Search this store').click();
  await phone.getField('Search this store').fill('black');
  await phone.capture('browse/store-search');
  await phone.getButton('Close search').click();
  await phone.page.mouse.move(200, 600);
  await phone.page.mouse.wheel(0, 900);
  await phone.capture('browse/store-scrolled');
});

test('a store that is not affiliated', async ({ phone, backend }) => {
  await openHome(phone, backend);
  await phone.getText('Kilpauk Cellars').click();
  await expect(phone.getButton('Search this store')).toBeVisible();
  await phone.capture('browse/store-counter');
});

test('long names', async ({ phone, backend }) => {
  const name = 'Glen Kinloch Sherry Cask Finish Highland Single Malt 18 Years';
  const store = await backend.createStore({
    name: 'Sri Lakshmi Narasimha Swamy Premium Wines and Spirits Depot 2',
    items: [{ name, genre: 'whisky', volumeMl: 700, pricePaise: 1_245_000 }],
  });
  await phone.launch({ account: await backend.createAccount(), url: `/store/${store.id}` });
  await phone.getButton(/^Add /).click();
  await phone.capture('browse/store-long-names');
  await phone.getText(name).click();
  await expect(phone.getButton('Gift this drink')).toBeVisible();
  await phone.capture('browse/drink-long-names');
});
