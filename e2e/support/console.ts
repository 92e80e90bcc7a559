import type { ScanPayReceipt, SignInResult } from '@/api/schema';

import type { Backend, CreatedStore, StockedDrink } from './backend';
import type { Phone } from './Phone';

const DRINKS: StockedDrink[] = [
  { name: 'Signature Rare', genre: 'whisky', volumeMl: 750, pricePaise: 104_000 },
  { name: 'Kingfisher Strong', genre: 'beer', volumeMl: 650, pricePaise: 16_000 },
  { name: 'Bagpiper Gold', genre: 'whisky', volumeMl: 750, pricePaise: 84_000 },
];

/**
 * A store with three drinks, one of its staff and a customer with ₹5,000. It is in Erode, so that
 * its prices change nothing that other tests read in Chennai.
 */
export async function createStaffedStore(backend: Backend) {
  const store = await backend.createStore({
    name: 'Brough Road Cellars',
    areaId: 'erode',
    lat: 11.341,
    lng: 77.7172,
    items: DRINKS,
  });
  const staff = await backend.createAccount({ role: 'staff', storeId: store.id, name: 'Selvam' });
  const customer = await backend.createAccount({ balancePaise: 500_000 });
  return { store, staff, customer };
}

export function payByScan(
  backend: Backend,
  customer: SignInResult,
  store: CreatedStore,
  amountPaise: number,
): Promise<ScanPayReceipt> {
  return backend.call('POST', '/scanpay', {
    as: customer,
    data: { qrText: store.qrText, amountPaise },
  });
}

export function openTab(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('tab', { name }).click();
}

export async function choosePriceList(phone: Phone, name: string, content: Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose a file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: content });
}
