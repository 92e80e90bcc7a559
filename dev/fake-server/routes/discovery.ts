import type { CatalogueItem, ProductAvailability, StoreDetail, StoreSummary } from '@/api/schema';

import { createProblemResponse, type FakeServer } from '../FakeServer';
import { BEER, CHENNAI, createId, createPage, RUM, STORE } from '../fixtures';

export const COUNTER_STORE: StoreSummary = {
  ...STORE,
  id: createId(111),
  name: 'Teynampet Spirits',
  address: 'Anna Salai, Teynampet',
  lng: 80.2488,
  affiliated: false,
  distanceMeters: 1_600,
};

export const CATALOGUE_ETAG = 'W/"1"';

const STORES = [STORE, COUNTER_STORE];
const DRINKS = [BEER, RUM];

export function createCountedPage<Item>(items: Item[]) {
  return { ...createPage(items), total: items.length };
}

export function createStoreDetail(store: StoreSummary = STORE): StoreDetail {
  return {
    ...store,
    areaName: CHENNAI.name,
    areaActive: true,
    minAge: CHENNAI.minAge,
    licenceNumber: 'CHN-0412',
    hours: [0, 1, 2, 3, 4, 5].map((day) => ({ day, opens: '12:00', closes: '22:00' })),
    closures: [],
  };
}

function createAvailability({ pricePaise, ...product }: CatalogueItem): ProductAvailability {
  return {
    ...product,
    storeCount: STORES.length,
    lowestPricePaise: pricePaise,
    highestPricePaise: pricePaise,
  };
}

export function createSearchPage(drinks: CatalogueItem[]) {
  const results = drinks.map(({ pricePaise, ...product }) => ({
    ...product,
    storeCount: STORES.length,
    lowestPricePaise: pricePaise,
  }));
  return { ...createCountedPage(results), genre: null, volumeMl: null, closeMatches: false };
}

function registerStoreRoutes(server: FakeServer): void {
  server.handle('get', '/stores', ({ query }) => ({
    ...createCountedPage(query.get('affiliated') === 'true' ? [STORE] : STORES),
    closures: [],
  }));
  server.handle('get', '/store-pins', () =>
    createPage(STORES.map(({ id, lat, lng, affiliated }) => ({ id, lat, lng, affiliated }))),
  );
  server.handle('get', '/stores/{storeId}', ({ params }) => {
    const store = STORES.find(({ id }) => id === params.storeId);
    return store ? createStoreDetail(store) : createProblemResponse(404, 'not_found');
  });
  server.handle('get', '/stores/{storeId}/catalogue', ({ headers }) => {
    const responseHeaders = { ETag: CATALOGUE_ETAG };
    return headers.get('If-None-Match') === CATALOGUE_ETAG
      ? new Response(null, { status: 304, headers: responseHeaders })
      : Response.json(createPage(DRINKS), { headers: responseHeaders });
  });
}

function registerProductRoutes(server: FakeServer): void {
  const findDrink = (id?: string) => DRINKS.find(({ productId }) => productId === id);
  server.handle('get', '/search', ({ query }) => {
    const text = query.get('q')?.toLowerCase() ?? '';
    const drinks = DRINKS.filter(
      ({ name, genre }) =>
        name.toLowerCase().includes(text) && genre === (query.get('genre') ?? genre),
    );
    return createSearchPage(drinks);
  });
  server.handle('get', '/products/{productId}', ({ params }) => {
    const drink = findDrink(params.productId);
    if (!drink) return createProblemResponse(404, 'not_found');
    return { ...createAvailability(drink), sizes: [createAvailability(drink)] };
  });
  server.handle('get', '/products/{productId}/stores', ({ params }) => {
    const drink = findDrink(params.productId);
    if (!drink) return createProblemResponse(404, 'not_found');
    return createCountedPage(STORES.map((store) => ({ ...store, pricePaise: drink.pricePaise })));
  });
}

function registerSavedRoutes(server: FakeServer): void {
  const savedIds = new Set<string | undefined>();
  server.handle('get', '/saved/products', () =>
    createPage(DRINKS.filter(({ productId }) => savedIds.has(productId)).map(createAvailability)),
  );
  server.handle('get', '/saved/stores', () =>
    createPage(STORES.filter(({ id }) => savedIds.has(id))),
  );
  server.handle('put', '/saved/products/{productId}', ({ params }) => {
    savedIds.add(params.productId);
  });
  server.handle('delete', '/saved/products/{productId}', ({ params }) => {
    savedIds.delete(params.productId);
  });
  server.handle('put', '/saved/stores/{storeId}', ({ params }) => {
    savedIds.add(params.storeId);
  });
  server.handle('delete', '/saved/stores/{storeId}', ({ params }) => {
    savedIds.delete(params.storeId);
  });
}

export function registerDiscoveryRoutes(server: FakeServer): void {
  registerStoreRoutes(server);
  registerProductRoutes(server);
  registerSavedRoutes(server);
}
