import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { STAFF, STORE } from '../../../../dev/fake-server/fixtures';
import { createStockPage, STOCK_ENTRY } from '../../../../dev/fake-server/routes/console';

const STOCK = '/stores/{storeId}/stock';
const STOCK_ITEM = '/stores/{storeId}/stock/{productId}';
const PREVIEW = '/stores/{storeId}/price-list/preview';
const RUM_SWITCH = 'Old Monk Gold Reserve 750 ml in stock';

const openStock = (phone: TestPhone) => launchSignedIn(phone, `/console/${STORE.id}/stock`);

async function chooseFile(phone: TestPhone, sizeBytes = 100) {
  const blob = new Blob(['Name,MRP']);
  const file = { uri: 'file:///rates.csv', name: 'rates.csv', sizeBytes, blob };
  phone.adapters.files.pickSpreadsheet.mockResolvedValue(file);
  await launchSignedIn(phone, `/console/${STORE.id}/price-list`);
  await pressButton('Choose a file');
}

describe('stock', () => {
  it('says how to fill an empty list', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.handle('get', STOCK, () => createStockPage([]));

    await openStock(phone);

    expect(await screen.findByText('No drinks listed yet')).toBeOnTheScreen();
  });

  it('turns the switch back when the change cannot be sent', async () => {
    const phone = createTestPhone(STAFF);
    await openStock(phone);
    await screen.findByRole('switch', { name: RUM_SWITCH });
    act(() => phone.device.setState({ network: 'offline' }));

    await pressControl('switch', RUM_SWITCH);

    await screen.findByText(/Old Monk Gold Reserve wasn’t changed/);
    expect(
      await screen.findByRole('switch', { name: RUM_SWITCH, checked: true }),
    ).toBeOnTheScreen();
  });

  it('hides the keyboard of the search field when a drink opens', async () => {
    await openStock(createTestPhone(STAFF));
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(/Old Monk/);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('discards a typed price only after a confirmation', async () => {
    await openStock(createTestPhone(STAFF));
    await pressButton(/Old Monk/);
    await fillField('Price', '900');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Price')).not.toBeOnTheScreen();
  });

  it('keeps a colleague’s stock change when only the price was edited', async () => {
    const phone = createTestPhone(STAFF);
    await openStock(phone);
    await pressButton(/Old Monk/);
    await fillField('Price', '900');
    phone.server.refuse('put', STOCK_ITEM, 409, 'stock_version_stale');
    phone.server.handle('get', STOCK, () =>
      createStockPage([{ ...STOCK_ENTRY, inStock: false, version: 2 }]),
    );
    await pressButton('Save');

    await pressButton('Save mine instead');

    expect(phone.server.getRequests('put', STOCK_ITEM).at(-1)?.body).toEqual({
      pricePaise: 90_000,
      inStock: false,
      expectedVersion: 2,
    });
  });

  it('does not save a large price change that the user declines', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.refuse('put', STOCK_ITEM, 409, 'price_change_unconfirmed', {
      amountPaise: 84_000,
    });
    await openStock(phone);
    await pressButton(/Old Monk/);
    await fillField('Price', '84');
    await pressButton('Save');

    await pressButton('Check again');

    expect(phone.server.getRequests('put', STOCK_ITEM)).toHaveLength(1);
  });

  it('confirms that all is still correct', async () => {
    const phone = createTestPhone(STAFF);
    await openStock(phone);

    await pressButton('All still correct');

    expect(await screen.findByText(/checked just now/)).toBeOnTheScreen();
  });
});

describe('price list', () => {
  it('refuses a file over 5 MB without uploading it', async () => {
    const phone = createTestPhone(STAFF);

    await chooseFile(phone, 6_000_000);

    expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
    expect(phone.server.getRequests('post', PREVIEW)).toEqual([]);
  });

  it('names the cause when the server refuses the file', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.refuse('post', PREVIEW, 422, 'import_header_missing');

    await chooseFile(phone);

    expect(await screen.findByText(/needs a header row/)).toBeOnTheScreen();
  });

  it('previews again when the stock changed before the import', async () => {
    const phone = createTestPhone(STAFF);
    phone.server.refuse('post', '/stores/{storeId}/price-list', 409, 'stock_version_stale');
    await chooseFile(phone);

    await pressButton('Apply 1 change');

    await screen.findByText(/Your stock changed after this preview/);
    await screen.findByRole('button', { name: 'Apply 1 change', busy: false });
    expect(phone.server.getRequests('post', PREVIEW)).toHaveLength(2);
  });
});
