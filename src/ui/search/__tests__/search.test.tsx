import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchApp, launchSignedIn } from '@/testing/renderApp';

import { BEER, CUSTOMER, RUM, STORE } from '../../../../dev/fake-server/fixtures';
import {
  COUNTER_STORE,
  createCountedPage,
  createSearchPage,
} from '../../../../dev/fake-server/routes/discovery';

const FIELD_LABEL = 'Search drinks';
const DRINK_URL = `/drink/${RUM.productId}`;

function listSearchedTexts(phone: TestPhone) {
  return phone.server.getRequests('get', '/search').map(({ query }) => query.get('q'));
}

describe('search', () => {
  it('sends one request for text that is typed without a pause', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/search');
    await screen.findByText('2 drinks in Chennai');
    const field = screen.getByLabelText(FIELD_LABEL);

    for (const text of ['m', 'mo', 'mon', 'monk']) fireEvent.changeText(field, text);

    await screen.findByText('1 drink in Chennai');
    expect(listSearchedTexts(phone)).toEqual(['', 'monk']);
  });

  it('keeps the newer results when an earlier response arrives late', async () => {
    const phone = createTestPhone();
    let sendLateResponse = () => {};
    phone.server.handle('get', '/search', async ({ query }) => {
      if (query.get('q') !== 'king') return createSearchPage(query.get('q') ? [RUM] : []);
      await new Promise<void>((resolve) => (sendLateResponse = resolve));
      return createSearchPage([BEER]);
    });
    const { queryClient } = await launchSignedIn(phone, '/search');
    await fillField(FIELD_LABEL, 'king');
    await waitFor(() => expect(listSearchedTexts(phone)).toContain('king'));
    await fillField(FIELD_LABEL, 'monk');
    await screen.findByText(RUM.name);

    await act(async () => sendLateResponse());

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(screen.getByText(RUM.name)).toBeOnTheScreen();
    expect(screen.queryByText(BEER.name)).not.toBeOnTheScreen();
  });

  it('labels close matches', async () => {
    const phone = createTestPhone();
    phone.server.handle('get', '/search', () => ({
      ...createSearchPage([RUM]),
      closeMatches: true,
    }));

    await launchSignedIn(phone, '/search?q=olt');

    expect(await screen.findByText(/No exact match/)).toBeOnTheScreen();
  });

  it('widens an empty search from one genre to all', async () => {
    await launchSignedIn(createTestPhone(), '/search?q=monk&genre=gin');
    await screen.findByText('No store nearby stocks this');

    await pressButton('Search all drinks');

    expect(await screen.findByText(RUM.name)).toBeOnTheScreen();
  });

  it('does not show a failed search as an empty one', async () => {
    await launchSignedIn(createTestPhone(CUSTOMER, { network: 'offline' }), '/search');

    expect(await screen.findByText(/Can’t reach Pegwise/)).toBeOnTheScreen();
    expect(screen.queryByText('No store nearby stocks this')).not.toBeOnTheScreen();
  });

  it('shows the results of an earlier search offline after a restart', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/search?q=monk');
    await screen.findByText(RUM.name);
    screen.unmount();
    phone.device.setState({ network: 'offline' });

    await launchApp(phone, '/search?q=monk');

    await screen.findByText(/Prices as of/);
    expect(screen.getByText(RUM.name)).toBeOnTheScreen();
  });

  it('remembers a search whose result was opened', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/search?q=monk');
    await pressButton(/Old Monk/);
    await screen.findByText(STORE.name);
    screen.unmount();

    await launchApp(phone, '/search');

    expect(await screen.findByRole('button', { name: 'monk' })).toBeOnTheScreen();
  });
});

describe('drink', () => {
  it('shows the price per 100 ml', async () => {
    await launchSignedIn(createTestPhone(), DRINK_URL);

    expect(await screen.findByText('₹112/100 ml')).toBeOnTheScreen();
  });

  it('offers Add only at affiliated stores', async () => {
    await launchSignedIn(createTestPhone(), DRINK_URL);

    await screen.findByText(COUNTER_STORE.name);

    expect(screen.getByRole('button', { name: /^Add/ })).toHaveAccessibleName(
      `Add ${RUM.name} at ${STORE.name}`,
    );
  });

  it('orders the stores by price on request', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, DRINK_URL);

    await pressControl('tab', 'Lowest price');

    await waitFor(() => {
      const request = phone.server.getRequests('get', '/products/{productId}/stores').at(-1);
      expect(request?.query.get('sort')).toBe('price');
    });
  });

  it('says when no store stocks it', async () => {
    const phone = createTestPhone();
    phone.server.handle('get', '/products/{productId}/stores', () => createCountedPage([]));

    await launchSignedIn(phone, DRINK_URL);

    expect(await screen.findByText('No store nearby stocks this')).toBeOnTheScreen();
  });

  it('stays unsaved and says why when saving is refused', async () => {
    const phone = createTestPhone();
    phone.server.refuse('put', '/saved/products/{productId}', 409, 'saved_limit_reached');
    await launchSignedIn(phone, DRINK_URL);

    await pressButton(`Save ${RUM.name}`);

    expect(await screen.findByText(/Your saved list is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Save ${RUM.name}` })).toBeOnTheScreen();
  });
});

describe('saved', () => {
  it('leads from an empty list to search', async () => {
    await launchSignedIn(createTestPhone(), '/saved');
    await screen.findByText('No saved drinks');

    await pressButton('Search drinks');

    expect(await screen.findByText('2 drinks in Chennai')).toBeOnTheScreen();
  });

  it('offers a retry when the list cannot be read', async () => {
    const phone = createTestPhone();
    phone.server.refuse('get', '/saved/products', 500, 'internal_error');

    await launchSignedIn(phone, '/saved');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
