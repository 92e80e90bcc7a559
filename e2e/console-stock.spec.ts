import { readFile } from 'node:fs/promises';

import { choosePriceList, createStaffedStore, openTab } from './support/console';
import { expect, test } from './support/fixtures';

/** A title above the header, semicolons, two price columns, an empty row and two bad rows. */
const UNTIDY_PRICE_LIST = Buffer.from(
  [
    'Brough Road Cellars – January rates',
    'ITEM NAME;Size;MRP;Rate',
    'SIGNATURE RARE;750ML;Rs. 1,100/-;990',
    '',
    'kingfisher strong;650 ml;160;140',
    'Bagpiper Gold;750;1,400;760',
    'Red Label;750 ml;2,570;2300',
    'Black & White;750 ml;ask;1900',
    'Old Monk;;840;760',
  ].join('\r\n'),
);

test('one tap takes a drink out of the customer’s catalogue', async ({ backend, phone }) => {
  const { store, staff, customer } = await createStaffedStore(backend);
  await phone.launch({ account: staff });
  await openTab(phone, 'Stock');

  await phone.page.getByRole('switch', { name: 'Bagpiper Gold 750 ml in stock' }).click();

  await expect(phone.getText('2 of 3 in stock')).toBeVisible();
  const catalogue = await backend.call('GET', `/stores/${store.id}/catalogue`, { as: customer });
  expect(catalogue.items).not.toContainEqual(expect.objectContaining({ name: 'Bagpiper Gold' }));
});

test('scrolling loads the stock beyond its first page', async ({ backend, phone }) => {
  const items = Array.from({ length: 60 }, (_, index) => ({
    name: 'Paging Cask',
    genre: 'other' as const,
    volumeMl: 100 + index,
    pricePaise: 50_000,
  }));
  const store = await backend.createStore({ areaId: 'erode', lat: 11.341, lng: 77.7172, items });
  const staff = await backend.createAccount({ role: 'staff', storeId: store.id });
  await phone.launch({ account: staff, url: `/console/${store.id}/stock` });
  await phone.getText('100 ml').hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3_000);
    await expect(phone.getText('159 ml')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('an edit on top of a colleague’s newer one is refused and keeps the typed price', async ({
  backend,
  phone,
}) => {
  const { store, staff } = await createStaffedStore(backend);
  const colleague = await backend.createAccount({ role: 'staff', storeId: store.id });
  await phone.launch({ account: staff, url: `/console/${store.id}/stock` });
  await phone.getText('Signature Rare').click();
  await phone.getField('Price').fill('1100');
  await backend.call('PUT', `/stores/${store.id}/stock/${store.productIds[0]}`, {
    as: colleague,
    data: { pricePaise: 106_000, inStock: true, expectedVersion: 1 },
  });

  await phone.getButton('Save').click();

  await expect(phone.getText(/^It’s now ₹1,060 and in stock/)).toBeVisible();
  await expect(phone.getField('Price')).toHaveValue('1100');
  await phone.capture('console/stock-stale-edit');
  await phone.getButton('Save mine instead').click();
  await expect(phone.getText('₹1,100')).toBeVisible();
});

test('a price change above 30% is saved after a confirmation', async ({ backend, phone }) => {
  const { store, staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff, url: `/console/${store.id}/stock` });
  await phone.getText('Kingfisher Strong').click();
  await phone.getField('Price').fill('1600');

  await phone.getButton('Save').click();
  await expect(phone.getText('Change ₹160 to ₹1,600?')).toBeVisible();
  await phone.getButton('Change price').click();

  await expect(phone.getText('₹1,600')).toBeVisible();
});

test('a drink from the catalogue joins the stock', async ({ backend, phone }) => {
  const { store, staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff, url: `/console/${store.id}/stock` });
  await phone.getButton('Add a drink').click();
  await expect(phone.getButton(/ml/).first()).toBeVisible();
  await phone.capture('console/add-stock');
  await phone.getField('Search the catalogue').fill('red label 750');
  await phone.getButton(/Red Label 750 ml/).click();

  await phone.getField('Price').fill('2,570');
  await phone.getButton('Add to stock').click();
  await expect(phone.getText('Red Label added')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(phone.getText('₹2,570')).toBeVisible();
});

test('an untidy price list is imported after a column choice', async ({ backend, phone }) => {
  const { store, staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff, url: `/console/${store.id}/stock` });
  await phone.getButton('Price list').click();
  await phone.capture('console/price-list');
  await choosePriceList(phone, 'January rates.csv', UNTIDY_PRICE_LIST);
  await expect(phone.getText('Which column has the price?')).toBeVisible();
  await phone.capture('console/import-column-choice');

  await phone.getButton(/^MRP/).click();
  await expect(phone.getText('was ₹1,040')).toBeVisible();
  await phone.capture('console/import-changed');
  await phone.getText('2 rejected').click();
  await expect(phone.getText('Line 8 · Black & White')).toBeVisible();
  await expect(phone.getText('The price isn’t an amount in rupees.')).toBeVisible();
  await phone.capture('console/import-rejected');
  await phone.getButton('Apply 3 changes').click();
  await phone.getButton('Apply anyway').click();

  await expect(phone.getText('4 of 4 in stock')).toBeVisible();
  await expect(phone.getText('₹1,100')).toBeVisible();
});

test('the export is the current list as a CSV file that Excel reads', async ({
  backend,
  phone,
}) => {
  const { store, staff } = await createStaffedStore(backend);
  await phone.launch({ account: staff, url: `/console/${store.id}/price-list` });
  const download = phone.page.waitForEvent('download');

  await phone.getButton('Export').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toMatch(/^\uFEFF"Name"/);
  expect(content).toContain('"Signature Rare","whisky",750,1040,"yes"');
});
