import { LATE_TOP_UP, UNPAID_STATEMENT } from '../dev/fake-server/adminFixtures';
import { createId, createPage } from '../dev/fake-server/fixtures';
import { launchAsAdmin, openTicket } from './support/admin';
import { openTab } from './support/console';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import type { Phone } from './support/Phone';
import { API_URL } from './support/settings';

async function captureWhenVisible(phone: Phone, text: string | RegExp, name: string) {
  await expect(phone.getText(text).first()).toBeVisible();
  await phone.capture(`admin/${name}`);
}

/** For data that takes a day to arise on the server. */
function stubResponse(phone: Phone, path: string, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return phone.page.route(`${API_URL}${path}`, (route) => route.fulfill({ json, headers }));
}

test('admin tabs', async ({ phone, backend }) => {
  await openTicket(phone, await backend.createAccount({ name: 'Arjun Nair' }), {
    subject: 'My top-up is missing',
    text: 'I paid ₹500 by UPI this morning and the wallet still shows the old balance.',
  });
  await launchAsAdmin(phone, backend);
  await captureWhenVisible(phone, 'Waiting for you', 'overview');
  await openTab(phone, 'Stores');
  await captureWhenVisible(phone, /FL-41/, 'stores');
  await openTab(phone, 'Tickets');
  await captureWhenVisible(phone, 'My top-up is missing', 'tickets');
  await openTab(phone, 'People');
  await captureWhenVisible(phone, 'Look up an account', 'people');
  await openTab(phone, 'Stores');
  await phone.getField('Name, address or licence').fill('Pondy Bazaar Cellars');
  await phone.getText('Pondy Bazaar Cellars').first().click();
  await phone.getText('Replace payment QR').scrollIntoViewIfNeeded();
  await phone.capture('admin/store-staff');
  await phone.getButton('Edit store').click();
  await captureWhenVisible(phone, 'Opening hours', 'store-form');
});

test('admin configuration', async ({ phone, backend }) => {
  await launchAsAdmin(phone, backend, '/admin/areas');
  await captureWhenVisible(phone, 'Coimbatore', 'areas');
  await phone.getText('Coimbatore').click();
  await captureWhenVisible(phone, 'Open for sales', 'area');
  await phone.getText('Minimum age').click();
  await captureWhenVisible(phone, 'Age in years', 'minimum-age');
  await phone.restart('/admin/products');
  await phone.getField('Search drinks').fill('old monk');
  await captureWhenVisible(phone, 'Old Monk Gold Reserve', 'products');
  await phone.getText('Old Monk Gold Reserve').first().click();
  await captureWhenVisible(phone, 'Size in ml', 'product-form');
  await phone.restart('/admin/wallet-caps');
  await captureWhenVisible(phone, 'Balance cap', 'wallet-caps');
  await phone.restart('/admin/audit');
  await captureWhenVisible(phone, /^(Today|Nothing recorded yet)$/, 'audit');
});

test('admin payouts', async ({ phone, backend }) => {
  const statements = [
    UNPAID_STATEMENT,
    {
      ...UNPAID_STATEMENT,
      id: createId(812),
      storeName: 'Panagal Park Wines',
      totalPaise: 936_000,
    },
  ];
  await stubResponse(phone, '/admin/statements?*', {
    ...createPage(statements),
    todayPaise: 684_000,
    unpaidPaise: 2_184_000,
  });
  await stubResponse(phone, '/admin/late-topups?*', createPage([LATE_TOP_UP]));
  await launchAsAdmin(phone, backend, '/admin/payouts');
  await captureWhenVisible(phone, 'Panagal Park Wines', 'payouts');
  await phone.getText('Panagal Park Wines').click();
  await captureWhenVisible(phone, 'Bank reference', 'record-payout');
  await phone.restart('/admin/late-top-ups');
  await captureWhenVisible(phone, '₹500', 'late-top-ups');
});

test('admin feedback and accounts', async ({ phone, backend }) => {
  const customer = await backend.createAccount({ name: 'Meera Iyer', balancePaise: 300_000 });
  const store = await backend.createStore({
    name: 'Bazullah Road Wines',
    items: [{ name: 'Old Monk Gold Reserve', genre: 'rum', volumeMl: 750, pricePaise: 84_000 }],
  });
  await placeOrder(backend, customer, store, [2]);
  for (const data of [
    { requestedCity: 'Bengaluru', text: 'Please come to Indiranagar.' },
    { rating: 4, text: 'No queue and the printed price. I wish more stores took the wallet.' },
  ]) {
    await backend.call('POST', '/feedback', { as: customer, data });
  }
  await launchAsAdmin(phone, backend, '/admin/feedback');
  await captureWhenVisible(phone, 'Asked for Bengaluru', 'feedback');
  await openTab(phone, 'Cities');
  await captureWhenVisible(phone, 'Bengaluru', 'cities');
  await phone.restart(`/admin/user/${customer.user.id}`);
  await captureWhenVisible(phone, 'Wallet balance', 'user');
  await phone.getText('Orders').click();
  await captureWhenVisible(phone, store.name, 'user-orders');
  await phone.getButton('Back').click();
  await phone.getText('Transactions').click();
  await captureWhenVisible(phone, 'Top-up', 'user-transactions');
  await phone.getButton('Back').click();
  await phone.getText('Date of birth').click();
  await captureWhenVisible(phone, /^Check a photo ID/, 'birth-date');
});
