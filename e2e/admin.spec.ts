import { formatPhone } from '@/core/phone';

import { chooseChip, launchAsAdmin, openTicket } from './support/admin';
import { openTab } from './support/console';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import type { Phone } from './support/Phone';
import { BEER } from './support/purchase';
import { NEARBY_POINT, createUniqueName } from './support/testData';

async function searchStores(phone: Phone, text: string): Promise<void> {
  await openTab(phone, 'Stores');
  await phone.getField('Name, address or licence').fill(text);
}

async function submitNewStore(phone: Phone, name: string, coordinates: string): Promise<void> {
  await openTab(phone, 'Stores');
  await phone.getButton('Add store').click();
  await phone.getField('Store name').fill(name);
  await phone.getField('Address').fill('Bazullah Road, T. Nagar');
  await phone.getField('Licence or shop number').fill(createUniqueName());
  await chooseChip(phone, 'Chennai');
  await phone.getField('Coordinates').fill(coordinates);
  await phone.getButton('Save store').click();
}

/** Chooses a day of the next month in the open calendar. */
async function chooseDayNextMonth(phone: Phone, day: number): Promise<void> {
  await phone.getButton('Next month').click();
  await phone.page.getByRole('radio').getByText(String(day), { exact: true }).click();
  await expect(phone.getButton('Next month')).toBeHidden();
}

test('Acceptance check 4, search: the admin sets the stock in the app and a customer finds it', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const name = createUniqueName();
  const store = await backend.createStore({
    ...NEARBY_POINT,
    items: [{ name, genre: 'rum', volumeMl: 750, pricePaise: 84_000, inStock: false }],
  });
  await launchAsAdmin(phone, backend);
  await searchStores(phone, store.name);
  await phone.getText(store.name).click();
  await phone.getText('Stock and counter').click();
  await openTab(phone, 'Stock');
  await phone.page.getByRole('switch', { name: `${name} 750 ml in stock` }).click();
  await expect(phone.getText('1 of 1 in stock')).toBeVisible();

  await secondPhone.launch({ account: await backend.createAccount(), url: '/search' });
  await secondPhone.getField('Search drinks').fill(name);
  await secondPhone.getText(name).click();

  await expect(secondPhone.getText(store.name)).toBeVisible();
  await expect(secondPhone.getText(/^450\sm/)).toBeVisible();
  await expect(secondPhone.getText('₹840 in 1 store')).toBeVisible();
});

test('a store is added from pasted coordinates', async ({ phone, backend }) => {
  const name = `${createUniqueName()} Wines`;
  await launchAsAdmin(phone, backend);

  await submitNewStore(phone, name, '13.0478° N, 80.2362° E');

  await expect(phone.getText('Stock and counter')).toBeVisible();
  await phone.getButton('Back').click();
  await searchStores(phone, name);
  await expect(phone.getText(name)).toBeVisible();
});

test('a pin outside the area is refused and the form is kept', async ({ phone, backend }) => {
  await launchAsAdmin(phone, backend);

  await submitNewStore(phone, 'Bazullah Road Wines', '12.9716, 77.5946');

  await expect(phone.getText(/^This pin is outside the area/)).toBeVisible();
  await expect(phone.getField('Store name')).toHaveValue('Bazullah Road Wines');
  await phone.capture('admin/store-pin-refused');
});

test('a number assigned as staff opens the counter of that store', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const store = await backend.createStore({ items: [] });
  const account = await backend.createAccount();
  await launchAsAdmin(phone, backend, `/admin/store/${store.id}`);

  await phone.getButton(/^Add staff/).click();
  await phone.getField('Mobile number').fill(account.user.phone.slice(3));
  await phone.capture('admin/add-staff');
  await phone.getButton('Add to this store').click();

  await expect(phone.getText(formatPhone(account.user.phone))).toBeVisible();
  await secondPhone.launch({ account });
  await expect(secondPhone.getField('Pickup or gift code')).toBeVisible();
  await expect(secondPhone.getText(store.name)).toBeVisible();
});

test('an added drink is in the catalogue', async ({ phone, backend }) => {
  const name = createUniqueName();
  await launchAsAdmin(phone, backend);
  await phone.getText('Drinks').click();

  await phone.getButton('Add drink').click();
  await phone.getField('Name').fill(name);
  await phone.getField('Size in ml').fill('700');
  await chooseChip(phone, 'Gin');
  await phone.getButton('Save drink').click();

  await phone.getField('Search drinks').fill(name);
  await expect(phone.getButton(new RegExp(`${name} 700 ml · Gin`))).toBeVisible();
});

// The closure is weeks ahead, so that it affects no order of another test.
test('a closure is added to an area and withdrawn', async ({ phone, backend }) => {
  const reason = `Election ${createUniqueName()}`;
  await launchAsAdmin(phone, backend, '/admin/areas');
  await phone.getText('Vijayawada').click();

  await phone.getButton('Add closure').click();
  await phone.getField('Reason').fill(reason);
  await phone.getButton(/^Starts, day/).click();
  await chooseDayNextMonth(phone, 26);
  await expect(phone.getButton(/^Ends, day: .*\b27 /)).toBeVisible();
  await phone.capture('admin/closure-form');
  await phone.getButton('Save closure').click();
  await phone.getButton('Close stores').click();

  await expect(phone.getText('No orders had to be refunded.')).toBeVisible();
  await phone.capture('admin/closure-added');
  await phone.getButton('Done').click();
  await phone.getButton(`Remove ${reason}`).click();
  await phone.getButton('Remove closure').click();
  await expect(phone.getText(reason)).toBeHidden();
});

test('a ticket is answered and closed', async ({ phone, backend }) => {
  const customer = await backend.createAccount();
  const subject = `Missing top-up ${createUniqueName()}`;
  const ticket = await openTicket(phone, customer, { subject, text: 'I paid ₹500 by UPI.' });
  await launchAsAdmin(phone, backend);
  await openTab(phone, 'Tickets');
  await phone.getText(subject).click();

  await phone.getField('Reply to the customer').fill('It is in your wallet now.');
  await phone.getButton('Send reply').click();
  await expect(phone.getText(`Ticket #${ticket.number} · Answered`)).toBeVisible();
  await expect(phone.getField('Reply to the customer')).toBeEmpty();
  await phone.getButton('Close ticket').click();
  await phone.getButton('Yes, close it').click();

  await expect(phone.getText('This ticket is closed.')).toBeVisible();
  await phone.capture('admin/ticket-closed');
  expect(await backend.call('GET', `/tickets/${ticket.id}`, { as: customer })).toMatchObject({
    status: 'closed',
    messages: [{ author: 'customer' }, { author: 'support', text: 'It is in your wallet now.' }],
  });
});

test('recording the payout of a closed wallet closes its ticket', async ({ phone, backend }) => {
  const customer = await backend.createAccount({ balancePaise: 48_000 });
  await backend.call('DELETE', '/me', { as: customer });
  const admin = await backend.createAccount({ role: 'admin' });
  const { items } = await backend.call('GET', '/admin/tickets?kind=closed_wallet', { as: admin });
  const ticket = items.find(
    (item: { customer: { id: string } }) => item.customer.id === customer.user.id,
  );
  await phone.launch({ account: admin, url: `/admin/ticket/${ticket.id}` });

  await phone.getButton('Record return of ₹480').click();
  await phone.getField('Bank reference').fill('UTR4417');
  await phone.capture('admin/wallet-payout');
  await phone.getButton('Mark as sent').click();

  await expect(phone.getText('This ticket is closed.')).toBeVisible();
  await expect(phone.getText('Wallet ₹0')).toBeVisible();
});

test('revoking sessions sends the open app of that user to sign-in', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const account = await backend.createAccount();
  await secondPhone.launch({ account });
  await expect(secondPhone.page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
  await launchAsAdmin(phone, backend);
  await openTab(phone, 'People');
  await phone.getField('Mobile number').fill(account.user.phone);
  await phone.getButton('Find account').click();

  await phone.getText('Sign out everywhere').click();
  await phone.getButton('Sign out').click();

  await expect(phone.getText('Not signed in on any phone')).toBeVisible();
  await expect(secondPhone.getText('What’s your number?')).toBeVisible();
});

test('a store counts the orders on which customers were asked to pay extra', async ({
  phone,
  backend,
}) => {
  const store = await backend.createStore({ items: [BEER] });
  const customer = await backend.createAccount({ balancePaise: 100_000, name: 'Meera Iyer' });
  const order = await placeOrder(backend, customer, store, [4]);
  await backend.call('POST', `/stores/${store.id}/handover/collect`, {
    as: await backend.createAccount({ role: 'staff', storeId: store.id, name: 'Karthik' }),
    data: { code: order.pickupCode },
  });
  await openTicket(phone, customer, {
    kind: 'overcharge',
    orderId: order.id,
    subject: 'I was asked to pay extra',
    text: 'They asked for ₹10 more on each bottle, in cash, before they handed over my order.',
  });
  await launchAsAdmin(phone, backend);

  await searchStores(phone, store.name);
  await chooseChip(phone, 'Asked to pay extra');
  await phone.getButton(new RegExp(`${store.name}.*1 report`)).click();

  await expect(phone.getText('Asked to pay extra on 1 order')).toBeVisible();
  await phone.capture('admin/store');
  await phone.getText('Asked to pay extra on 1 order').click();
  await phone.getText('I was asked to pay extra').click();
  await expect(phone.getText(`Order #${order.number} · ₹640`)).toBeVisible();
  await phone.capture('admin/ticket');
});

test('statements are exported as a CSV file', async ({ phone, backend }) => {
  await launchAsAdmin(phone, backend, '/admin/payouts');
  await phone.getButton('Export statements').click();
  await chooseChip(phone, 'Last 7 days');
  await phone.capture('admin/export');

  const download = phone.page.waitForEvent('download');
  await phone.getButton('Share CSV file').click();

  const chunks = await (await (await download).createReadStream()).toArray();
  expect(Buffer.concat(chunks).toString()).toMatch(/^\uFEFF"Statement","Day","Store"/);
});
