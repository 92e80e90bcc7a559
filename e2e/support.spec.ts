import type { PageTicketView, SignInResult } from '@/api/schema';

import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { placeOrder } from './support/orders';
import type { Phone } from './support/Phone';
import { BENGALURU } from './support/testData';
import { createPhoto, fillTicketForm, pickPhotos, TICKET_SUBJECT } from './support/tickets';

async function listTickets(backend: Backend, account: SignInResult) {
  const page: PageTicketView = await backend.call('GET', '/tickets', { as: account });
  return page.items;
}

function countLoadedImages(phone: Phone): Promise<number> {
  return phone.page
    .locator('img[src^="blob:"]')
    .filter({ visible: true })
    .evaluateAll((images: HTMLImageElement[]) => images.filter((img) => img.naturalWidth).length);
}

async function createTicket(phone: Phone, backend: Backend) {
  const account = await backend.createAccount();
  await phone.launch({ account, url: '/support/new' });
  await fillTicketForm(phone);
  await phone.getButton('Send request').click();
  await expect(phone.getText('Open')).toBeVisible();
  const [ticket] = await listTickets(backend, account);
  return `/admin/tickets/${ticket?.id}`;
}

test('Acceptance check 12, support ticket: it is listed as open with both photos', async ({
  phone,
  backend,
}) => {
  await phone.launch({ account: await backend.createAccount(), url: '/support' });
  await expect(phone.getText('How can we help?')).toBeVisible();
  await phone.capture('support/list-empty');
  await phone.getButton('New request').click();
  await fillTicketForm(phone);
  const photos = [await createPhoto(phone.page, 'tan'), await createPhoto(phone.page, 'teal')];
  await pickPhotos(phone, photos);
  await expect(phone.getText('Photos (2 of 3)')).toBeVisible();
  await phone.capture('support/form');

  await phone.getButton('Send request').click();
  await expect(phone.getButton('Photo 2 of 2')).toBeVisible();
  await phone.capture('support/ticket-open');
  await phone.getButton('Back').click();

  await expect(phone.getButton(new RegExp(`${TICKET_SUBJECT}.*Open.*2 photos`))).toBeVisible();
  await expect.poll(() => countLoadedImages(phone)).toBe(2);
  await phone.capture('support/list');
});

test('a photo of a ticket opens full screen', async ({ phone, backend }) => {
  await phone.launch({ account: await backend.createAccount(), url: '/support/new' });
  await fillTicketForm(phone);
  const photos = [await createPhoto(phone.page, 'tan'), await createPhoto(phone.page, 'teal')];
  await pickPhotos(phone, photos);
  await phone.getButton('Send request').click();

  await phone.getButton('Photo 1 of 2').click();
  await phone.getButton('Next photo').click();

  await expect(phone.getText('Photo 2 of 2')).toBeVisible();
  await expect(phone.page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 600);
  await phone.capture('support/photo');
});

test('a retry after a lost response creates no second ticket', async ({ phone, backend }) => {
  const account = await backend.createAccount();
  await phone.launch({ account, url: '/support/new' });
  await fillTicketForm(phone);
  await pickPhotos(phone, [await createPhoto(phone.page, 'tan')]);
  await phone.setDevice({ network: 'responses-lost' });
  await phone.getButton('Send request').click();
  await expect(phone.getText(/Check your connection/)).toBeVisible();
  await phone.capture('support/form-failed');

  await phone.setDevice({ network: 'online' });
  await phone.getButton('Send request').click();

  await expect(phone.getText('Open')).toBeVisible();
  expect(await listTickets(backend, account)).toHaveLength(1);
});

test('a file that is not an image is refused', async ({ phone, backend }) => {
  const account = await backend.createAccount();
  await phone.launch({ account, url: '/support/new' });
  await fillTicketForm(phone);
  await pickPhotos(phone, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }]);

  await phone.getButton('Send request').click();

  await expect(phone.getText(/isn’t a photo/)).toBeVisible();
  expect(await listTickets(backend, account)).toEqual([]);
});

test('an answer from an admin appears without a refresh', async ({ phone, backend }) => {
  const adminPath = await createTicket(phone, backend);
  const admin = await backend.createAccount({ role: 'admin' });
  const text = 'Sorry about that. Take it back to the store and they will replace it.';

  await backend.call('POST', `${adminPath}/messages`, { as: admin, data: { text } });

  // Shorter than the polling interval, so only the WebSocket can deliver it in time.
  await expect(phone.getText(text)).toBeVisible({ timeout: 7_000 });
  await expect(phone.getText('Answered')).toBeVisible();
  await phone.capture('support/ticket-answered');
});

test('a reply from the customer joins the conversation', async ({ phone, backend }) => {
  await createTicket(phone, backend);

  await phone.getField('Your reply').fill('It was the 750 ml bottle.');
  await phone.getButton('Send reply').click();

  await expect(phone.getField('Your reply')).toHaveValue('');
  await expect(phone.getText('It was the 750 ml bottle.')).toBeVisible();
});

test('a ticket that an admin closes takes no more replies', async ({ phone, backend }) => {
  const adminPath = await createTicket(phone, backend);
  const admin = await backend.createAccount({ role: 'admin' });

  await backend.call('POST', `${adminPath}/close`, { as: admin });

  await expect(phone.getText('This request is closed.')).toBeVisible();
  await phone.capture('support/ticket-closed');
});

test('"I was asked to pay extra" opens a ticket linked to the collected order', async ({
  phone,
  backend,
}) => {
  const store = await backend.createStore({
    name: 'Panagal Park Wines',
    items: [{ name: 'Harbour Light Rum', genre: 'rum', volumeMl: 750, pricePaise: 84_000 }],
  });
  const account = await backend.createAccount({ balancePaise: 100_000 });
  const staff = await backend.createAccount({ role: 'staff', storeId: store.id });
  const order = await placeOrder(backend, account, store);
  await backend.call('POST', `/stores/${store.id}/handover/collect`, {
    as: staff,
    data: { code: order.pickupCode },
  });
  await phone.launch({ account, url: `/order/${order.id}` });
  await phone.getButton(/I was asked to pay extra/).click();
  await expect(phone.getField('Subject')).toHaveValue('I was asked to pay extra');
  await phone.capture('support/form-overcharge');

  await phone.getButton('Send request').click();

  await expect(phone.getText(`Order #${order.number} · ₹840`)).toBeVisible();
  await phone.capture('support/ticket-overcharge');
  expect(await listTickets(backend, account)).toMatchObject([
    { kind: 'overcharge', order: { id: order.id } },
  ]);
});

test('feedback carries its rating and text to the team', async ({ phone, backend }) => {
  const account = await backend.createAccount();
  const admin = await backend.createAccount({ role: 'admin' });
  await phone.launch({ account, url: '/feedback' });
  await phone.page.getByRole('radio', { name: '4 of 5, Good' }).click();
  await phone.getField('Tell us more (optional)').fill('Pickup took under a minute.');
  await phone.capture('feedback/rating');

  await phone.getButton('Send feedback').click();

  await expect(phone.getText('Thank you')).toBeVisible();
  await phone.capture('feedback/thanks');
  expect((await backend.call('GET', '/admin/feedback', { as: admin })).items).toContainEqual(
    expect.objectContaining({
      userId: account.user.id,
      rating: 4,
      text: 'Pickup took under a minute.',
    }),
  );
});

test('"expanding soon" takes a request for a city without sign-in', async ({ phone, backend }) => {
  const admin = await backend.createAccount({ role: 'admin' });
  const text = `Near Indiranagar, please. Reference ${admin.user.id.slice(0, 8)}.`;
  await phone.launch({ device: { point: BENGALURU } });
  await phone.getButton('Ask for your city').click();
  await phone.getField('Your city').fill('Bengaluru');
  await phone.capture('feedback/city');
  await phone.getField('Anything else? (optional)').fill(text);

  await phone.getButton('Send request').click();
  await phone.getButton('Done').click();

  await expect(phone.getText('We’re expanding soon')).toBeVisible();
  expect((await backend.call('GET', '/admin/feedback', { as: admin })).items).toContainEqual(
    expect.objectContaining({ userId: null, requestedCity: 'Bengaluru', text }),
  );
});
