import { screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '@/testing/createTestPhone';
import { pressButton, pressControl } from '@/testing/interactions';
import { launchApp, launchSignedIn } from '@/testing/renderApp';

import { CUSTOMER, STORE } from '../../../../dev/fake-server/fixtures';
import { COUNTER_STORE, createCountedPage } from '../../../../dev/fake-server/routes/discovery';

/** A phone that has shown Home once and has the store list on disk. */
async function createPhoneWithCache() {
  const phone = createTestPhone();
  await launchSignedIn(phone);
  await screen.findByText(STORE.name);
  await waitFor(async () =>
    expect((await phone.adapters.storage.getAllKeys()).join()).toContain('["stores"'),
  );
  screen.unmount();
  return phone;
}

it('draws the cached stores before the network answers', async () => {
  const phone = await createPhoneWithCache();
  let sendResponse = () => {};
  phone.server.handle('get', '/stores', async () => {
    await new Promise<void>((resolve) => (sendResponse = resolve));
    return { ...createCountedPage([STORE]), closures: [] };
  });

  await launchApp(phone);

  expect(await screen.findByText('2 stores')).toBeOnTheScreen();
  await waitFor(() => {
    sendResponse();
    expect(screen.getByText('1 store')).toBeOnTheScreen();
  });
});

it('opens from the cache with its time after a cold start offline', async () => {
  const phone = await createPhoneWithCache();
  phone.device.setState({ network: 'offline' });

  await launchApp(phone);

  expect(await screen.findByText(/^Prices as of/)).toBeOnTheScreen();
  expect(screen.getByText(STORE.name)).toBeOnTheScreen();
});

it('offers a retry when the first read fails', async () => {
  const phone = createTestPhone();
  phone.server.refuse('get', '/stores', 500, 'internal_error');

  await launchSignedIn(phone);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('keeps only affiliated stores under "Pay in app"', async () => {
  await launchSignedIn(createTestPhone());
  await screen.findByText(COUNTER_STORE.name);

  await pressControl('checkbox', 'Pay in app');

  await screen.findByText('1 store');
  expect(screen.queryByText(COUNTER_STORE.name)).not.toBeOnTheScreen();
});

it('clears filters that match no store', async () => {
  const phone = createTestPhone();
  phone.server.handle('get', '/stores', ({ query }) => ({
    ...createCountedPage(query.get('openNow') === 'true' ? [] : [STORE]),
    closures: [],
  }));
  await launchSignedIn(phone);
  await pressControl('checkbox', 'Open now');

  await pressButton('Clear filters');

  expect(await screen.findByText(STORE.name)).toBeOnTheScreen();
});

it.each(['area_inactive', 'under_age'] as const)('offers another area on %s', async (code) => {
  const phone = createTestPhone();
  phone.server.refuse('get', '/stores', 403, code, { minAge: 25 });
  await launchSignedIn(phone);

  await pressButton('Change area');

  expect(await screen.findByText('Chandigarh')).toBeOnTheScreen();
});

it('asks for distances once location is turned on', async () => {
  const phone = createTestPhone(CUSTOMER, { locationPermission: 'denied' });
  await launchSignedIn(phone);

  await pressButton(/Turn on/);

  await waitFor(() =>
    expect(phone.server.getRequests('get', '/stores').at(-1)?.query.has('lat')).toBe(true),
  );
});

it('links to Settings when location is blocked', async () => {
  const phone = createTestPhone(CUSTOMER, { locationPermission: 'blocked' });
  await launchSignedIn(phone);

  await pressButton(/Settings/);

  expect(phone.device.getState().lastOpenedLink).toBe('settings');
});
