import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';
import * as productRowModule from '@/ui/components/ProductRow';

import { BEER, createId, createPage, RUM, STORE } from '../../../../dev/fake-server/fixtures';
import {
  CATALOGUE_ETAG,
  COUNTER_STORE,
  createStoreDetail,
} from '../../../../dev/fake-server/routes/discovery';

const STORE_URL = `/store/${STORE.id}`;
const CATALOGUE_PATH = '/stores/{storeId}/catalogue';

afterEach(() => jest.restoreAllMocks());

async function openLargeCatalogue() {
  const phone = createTestPhone();
  const items = Array.from({ length: 2_000 }, (_, index) => ({
    ...RUM,
    productId: createId(10_000 + index),
    name: `Cask ${index}`,
  }));
  phone.server.handle('get', CATALOGUE_PATH, () => createPage(items));
  await launchSignedIn(phone, STORE_URL);
  await screen.findByText('2,000 drinks');
}

it('mounts only the rows near the screen of a 2,000-item catalogue', async () => {
  await openLargeCatalogue();

  expect(screen.getAllByText(/^Cask /).length).toBeLessThan(25);
});

it('renders no row again when a quantity changes', async () => {
  const renderRow = jest.spyOn(productRowModule, 'ProductRow');
  await openLargeCatalogue();
  await screen.findByText('Cask 12');
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  await pressButton('Add Cask 0, 750 ml');
  await pressButton('One more Cask 0, 750 ml');

  expect(screen.getByText('2 items · ₹1,680')).toBeOnTheScreen();
  expect(renderRow).not.toHaveBeenCalled();
});

it('revalidates with the ETag and keeps the items on a 304', async () => {
  const phone = createTestPhone();
  const { queryClient } = await launchSignedIn(phone, STORE_URL);
  await screen.findByText(RUM.name);

  await act(() => queryClient.refetchQueries({ queryKey: ['catalogue'] }, { throwOnError: true }));

  const request = phone.server.getRequests('get', CATALOGUE_PATH).at(-1);
  expect(request?.headers.get('If-None-Match')).toBe(CATALOGUE_ETAG);
  expect(screen.getByText(RUM.name)).toBeOnTheScreen();
});

it('shows one genre at a time', async () => {
  await launchSignedIn(createTestPhone(), STORE_URL);

  await pressControl('checkbox', 'Rum');

  expect(screen.getByText(RUM.name)).toBeOnTheScreen();
  expect(screen.queryByText(BEER.name)).not.toBeOnTheScreen();
});

it('searches every genre of the catalogue', async () => {
  await launchSignedIn(createTestPhone(), STORE_URL);
  await pressControl('checkbox', 'Rum');
  await pressButton('Search this store');

  await fillField('Search this store', 'king');

  expect(screen.getByText(BEER.name)).toBeOnTheScreen();
  expect(screen.queryByText(RUM.name)).not.toBeOnTheScreen();
});

it('lists prices without cart or gift at a store that is not affiliated', async () => {
  await launchSignedIn(createTestPhone(), `/store/${COUNTER_STORE.id}`);

  expect(await screen.findByText('₹840')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add|gift/ })).not.toBeOnTheScreen();
});

it('gives the reason instead of starting a gift offline', async () => {
  const phone = createTestPhone();
  await launchSignedIn(phone, STORE_URL);
  await screen.findByText(RUM.name);
  await act(async () => phone.device.setState({ network: 'offline' }));

  await pressButton('Send a gift from this store');

  expect(await screen.findByText('You’re offline. Connect to pay.')).toBeOnTheScreen();
});

it('starts a gift from the store', async () => {
  await launchSignedIn(createTestPhone(), STORE_URL);

  await pressButton('Send a gift from this store');

  expect(await screen.findByText(`From ${STORE.name}`)).toBeOnTheScreen();
});

it('takes no orders in an area that is off', async () => {
  const phone = createTestPhone();
  phone.server.handle('get', '/stores/{storeId}', () => ({
    ...createStoreDetail(),
    areaActive: false,
  }));

  await launchSignedIn(phone, STORE_URL);

  await screen.findByText(RUM.name);
  expect(screen.getByText(/paused in Chennai/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add/ })).not.toBeOnTheScreen();
});

it('shows the hours of the week', async () => {
  await launchSignedIn(createTestPhone(), STORE_URL);

  await pressButton(/Stock checked/);

  expect(screen.getAllByText('12 pm – 10 pm')).toHaveLength(6);
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

it('points to other stores when the catalogue is empty', async () => {
  const phone = createTestPhone();
  phone.server.handle('get', CATALOGUE_PATH, () => createPage([]));

  await launchSignedIn(phone, STORE_URL);

  expect(await screen.findByRole('button', { name: 'Search other stores' })).toBeOnTheScreen();
});

it('keeps the store and offers a retry when its catalogue fails', async () => {
  const phone = createTestPhone();
  phone.server.refuse('get', CATALOGUE_PATH, 500, 'internal_error');

  await launchSignedIn(phone, STORE_URL);

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
