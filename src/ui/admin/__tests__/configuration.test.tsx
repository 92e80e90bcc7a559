import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { ADMIN_AREA, ADMIN_PRODUCT, ADMIN_STORE } from '../../../../dev/fake-server/adminFixtures';
import { ADMIN, createPage, CUSTOMER } from '../../../../dev/fake-server/fixtures';

const AREA_URL = `/admin/area/${ADMIN_AREA.id}`;
const STORE_URL = `/admin/store/${ADMIN_STORE.id}`;

let phone = createTestPhone(ADMIN);
beforeEach(() => {
  phone = createTestPhone(ADMIN);
});

describe('overview', () => {
  it('is where an admin starts', async () => {
    await launchSignedIn(phone);

    expect(await screen.findByRole('button', { name: 'Open tickets: 1' })).toBeOnTheScreen();
  });

  it('does not open for a customer', async () => {
    await launchSignedIn(createTestPhone(CUSTOMER), '/admin');

    expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
    expect(screen.queryByText('Pegwise operations')).toBeNull();
  });

  it('keeps its links when the counts fail to load', async () => {
    phone.server.refuse('get', '/admin/overview', 500, 'internal_error');
    await launchSignedIn(phone, '/admin');

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Audit log/ })).toBeOnTheScreen();
  });
});

describe('areas', () => {
  it('turns an area off after confirmation', async () => {
    await launchSignedIn(phone, AREA_URL);

    await pressControl('switch', 'Open for sales');
    await pressButton('Turn off');

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('sends no change when the confirmation is cancelled', async () => {
    await launchSignedIn(phone, AREA_URL);

    await pressControl('switch', 'Open for sales');
    await pressButton('Cancel');

    expect(phone.server.getRequests('patch', '/admin/areas/{areaId}')).toEqual([]);
  });

  it('keeps an area on when the change fails offline', async () => {
    await launchSignedIn(phone, AREA_URL);
    await pressControl('switch', 'Open for sales');
    await act(async () => phone.device.setState({ network: 'offline' }));

    await pressButton('Turn off');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  it.each([
    ['25', '25 and over'],
    ['17', 'Enter an age from 18 to 30.'],
  ])('answers a minimum age of %s with "%s"', async (minAge, expectedText) => {
    await launchSignedIn(phone, AREA_URL);
    await pressButton(/Minimum age/);

    await fillField('Age in years', minAge);
    await pressButton('Save');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says how many orders a closure refunded', async () => {
    await launchSignedIn(phone, `${AREA_URL}/closure`);

    await fillField('Reason', 'Republic Day');
    await pressButton('Save closure');
    await pressButton('Close stores');

    expect(await screen.findByText('2 orders were refunded.')).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown area', async () => {
    await launchSignedIn(phone, '/admin/area/atlantis');

    expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
  });
});

describe('wallet caps', () => {
  it('saves typed rupees as paise', async () => {
    await launchSignedIn(phone, '/admin/wallet-caps');

    await fillField('Balance cap', '2,00,000');
    await pressButton('Save caps');
    await pressButton('Change caps');

    await screen.findByText('Caps saved');
    expect(phone.server.getRequests('put', '/admin/wallet-caps')).toMatchObject([
      { body: { balanceCapPaise: 20_000_000, monthlyLoadCapPaise: 1_000_000 } },
    ]);
  });

  it('refuses a cap of zero', async () => {
    await launchSignedIn(phone, '/admin/wallet-caps');

    await fillField('Monthly top-up cap', '0');
    await pressButton('Save caps');

    expect(await screen.findByText('Enter at least ₹1.')).toBeOnTheScreen();
  });
});

describe('stores', () => {
  it('says beside Save that a choice is missing', async () => {
    await launchSignedIn(phone, '/admin/store/new');

    await pressButton('Save store');

    expect(await screen.findByText(/^Something above is missing/)).toBeOnTheScreen();
  });

  it('says when no store matches', async () => {
    phone.server.handle('get', '/admin/stores', () => createPage([]));
    await launchSignedIn(phone, '/admin/stores');

    expect(await screen.findByText('No stores found')).toBeOnTheScreen();
  });

  it('names the open orders before ending an affiliation', async () => {
    await launchSignedIn(phone, STORE_URL);

    await pressControl('switch', 'Affiliated');

    expect(screen.getByText(/^2 open orders will be cancelled and refunded/)).toBeOnTheScreen();
  });

  it('ends an affiliation after confirmation', async () => {
    await launchSignedIn(phone, STORE_URL);

    await pressControl('switch', 'Affiliated');
    await pressButton('End affiliation');

    expect(await screen.findByText('Listed with prices only')).toBeOnTheScreen();
  });

  it('replaces the payment QR after confirmation', async () => {
    await launchSignedIn(phone, STORE_URL);

    await pressButton(/Replace payment QR/);
    await pressButton('Replace QR');

    expect(await screen.findByText('Payment QR replaced')).toBeOnTheScreen();
  });

  it('removes a staff member after confirmation', async () => {
    await launchSignedIn(phone, STORE_URL);

    await pressButton('Remove Karthik');
    await pressButton('Remove');

    expect(await screen.findByText('Nobody can hand over orders here yet')).toBeOnTheScreen();
  });

  it('keeps the form when the licence number is taken', async () => {
    phone.server.refuse('put', '/admin/stores/{storeId}', 409, 'licence_number_taken');
    await launchSignedIn(phone, `${STORE_URL}/edit`);

    await fillField('Licence or shop number', 'FL-9');
    await pressButton('Save store');

    expect(await screen.findByText(/has this licence number/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('FL-9')).toBeOnTheScreen();
  });

  it('starts the form from hours that staff changed after the store was loaded', async () => {
    await launchSignedIn(phone, STORE_URL);
    await screen.findByText(ADMIN_STORE.name);
    const hours = [{ day: 4, opens: '10:00', closes: '20:00' }];
    phone.server.handle('get', '/admin/stores/{storeId}', () => ({ ...ADMIN_STORE, hours }));

    await pressButton('Edit store');
    await pressButton('Save store');

    await screen.findByText('Store saved');
    expect(phone.server.getRequests('put', '/admin/stores/{storeId}')).toMatchObject([
      { body: { hours } },
    ]);
  });

  it('asks before leaving a changed form', async () => {
    await launchSignedIn(phone, STORE_URL);
    await pressButton('Edit store');
    await fillField('Store name', 'Another name');

    await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });
});

describe('products', () => {
  it('lists a product with its edited size', async () => {
    await launchSignedIn(phone, '/admin/products');
    await pressButton(new RegExp(ADMIN_PRODUCT.name));

    await fillField('Size in ml', '375');
    await pressButton('Save drink');

    expect(await screen.findByText('375 ml · Rum')).toBeOnTheScreen();
  });

  it('explains a duplicate product', async () => {
    phone.server.refuse('put', '/admin/products/{productId}', 409, 'product_exists');
    await launchSignedIn(phone, `/admin/product/${ADMIN_PRODUCT.id}`);

    await pressButton('Save drink');

    expect(await screen.findByText(/already exists/)).toBeOnTheScreen();
  });
});
