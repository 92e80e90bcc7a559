import { act, screen } from '@testing-library/react-native';

import { MAX_PHOTO_BYTES } from '@/core/tickets';
import type { LocalFile } from '@/services/adapters';
import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import { CUSTOMER, STORE } from '../../../../dev/fake-server/fixtures';
import { PAID_ORDER, registerOrdersRoutes } from '../../../../dev/fake-server/routes/orders';
import { OPEN_TICKET, registerTicketRoutes } from '../../../../dev/fake-server/routes/support';

const TAKE_PHOTO = 'Take a photo with the camera';
const PICK_PHOTOS = 'Choose photos from the gallery';

function createPhoto(name: string, sizeBytes = 1000): LocalFile {
  return { uri: `file:///${name}`, name, sizeBytes, blob: new Blob([name]) };
}

async function fillTicketForm(phone: TestPhone) {
  await launchSignedIn(phone, '/support/new');
  await fillField('Subject', 'A bottle was leaking');
  await fillField('What happened?', 'The seal was broken.');
}

async function sendWithFailure(phone: TestPhone) {
  phone.server.refuse('post', '/tickets', 503, 'service_unavailable');
  await pressButton('Send request');
  await screen.findByText(/Pegwise is busy/);
}

function getIdempotencyKeys(phone: TestPhone) {
  const requests = phone.server.getRequests('post', '/tickets');
  return requests.map(({ headers }) => headers.get('Idempotency-Key'));
}

async function openTicket(ticket = OPEN_TICKET) {
  const phone = createTestPhone();
  registerTicketRoutes(phone.server, [ticket]);
  await launchSignedIn(phone, `/support/${ticket.id}`);
  await screen.findByText(ticket.subject);
  return phone;
}

describe('ticket list', () => {
  it('invites a first request when it is empty', async () => {
    await launchSignedIn(createTestPhone(), '/support');

    expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
  });

  it('shows a failed read as a failure, not as an empty list', async () => {
    const phone = createTestPhone();
    phone.server.refuse('get', '/tickets', 500, 'internal_error');

    await launchSignedIn(phone, '/support');

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  it('keeps its tickets under a notice when the phone goes offline', async () => {
    const phone = createTestPhone();
    registerTicketRoutes(phone.server, [OPEN_TICKET]);
    await launchSignedIn(phone, '/support');
    await screen.findByText(OPEN_TICKET.subject);

    await act(async () => phone.device.setState({ network: 'offline' }));

    expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.getByText(OPEN_TICKET.subject)).toBeOnTheScreen();
  });
});

describe('ticket form', () => {
  it('names the missing fields', async () => {
    await launchSignedIn(createTestPhone(), '/support/new');

    await pressButton('Send request');

    expect(await screen.findByText('Add a subject.')).toBeOnTheScreen();
    expect(screen.getByText('Tell us what happened.')).toBeOnTheScreen();
  });

  it('keeps the draft after a failed upload', async () => {
    const phone = createTestPhone();
    phone.adapters.photos.pickPhotos.mockResolvedValue([createPhoto('seal.jpg')]);
    await fillTicketForm(phone);
    await pressButton(PICK_PHOTOS);

    await sendWithFailure(phone);

    expect(screen.getByDisplayValue('The seal was broken.')).toBeOnTheScreen();
    expect(screen.getByText('Photos (1 of 3)')).toBeOnTheScreen();
  });

  it('repeats the Idempotency-Key for an unchanged draft', async () => {
    const phone = createTestPhone();
    await fillTicketForm(phone);
    await sendWithFailure(phone);

    await sendWithFailure(phone);

    const keys = getIdempotencyKeys(phone);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('uses a new Idempotency-Key for an edited draft', async () => {
    const phone = createTestPhone();
    await fillTicketForm(phone);
    await sendWithFailure(phone);

    await fillField('Subject', 'Two bottles were leaking');
    await sendWithFailure(phone);

    expect(new Set(getIdempotencyKeys(phone)).size).toBe(2);
  });

  it('sends the chosen order', async () => {
    const phone = createTestPhone();
    registerOrdersRoutes(phone.server, [PAID_ORDER]);
    await fillTicketForm(phone);
    await pressButton('Order: Link an order');
    await pressButton(new RegExp(STORE.name));

    await pressButton('Send request');

    await screen.findByText('Request #57');
    const body = phone.server.getRequests('post', '/tickets')[0]?.body as Iterable<string[]>;
    expect([...body]).toContainEqual(['orderId', PAID_ORDER.id]);
  });
});

describe('ticket photos', () => {
  it('refuses a fourth photo', async () => {
    const phone = createTestPhone();
    const photos = ['1.jpg', '2.jpg', '3.jpg'].map((name) => createPhoto(name));
    phone.adapters.photos.pickPhotos.mockResolvedValue(photos);
    await launchSignedIn(phone, '/support/new');
    await pressButton(PICK_PHOTOS);

    await pressButton(PICK_PHOTOS);

    expect(await screen.findByText('You can add up to 3 photos.')).toBeOnTheScreen();
    expect(phone.adapters.photos.pickPhotos).toHaveBeenCalledTimes(1);
  });

  it('refuses an oversized photo', async () => {
    const phone = createTestPhone();
    phone.adapters.photos.pickPhotos.mockResolvedValue([createPhoto('a.jpg', MAX_PHOTO_BYTES + 1)]);
    await launchSignedIn(phone, '/support/new');

    await pressButton(PICK_PHOTOS);

    expect(await screen.findByText('Each photo can be up to 5 MB.')).toBeOnTheScreen();
  });

  it('reports a file that the phone cannot decode', async () => {
    const phone = createTestPhone();
    phone.adapters.photos.pickPhotos.mockRejectedValue(new Error('Decoding failed.'));
    await launchSignedIn(phone, '/support/new');

    await pressButton(PICK_PHOTOS);

    expect(await screen.findByText(/couldn’t be opened as a photo/)).toBeOnTheScreen();
  });

  it('takes a photo once the user has allowed the camera', async () => {
    const phone = createTestPhone();
    phone.adapters.photos.takePhoto.mockResolvedValue([createPhoto('seal.jpg')]);
    await launchSignedIn(phone, '/support/new');
    await pressButton(TAKE_PHOTO);

    await pressButton('Allow camera');

    expect(await screen.findByText('Photos (1 of 3)')).toBeOnTheScreen();
  });

  it('offers the gallery when the camera is refused', async () => {
    await launchSignedIn(createTestPhone(CUSTOMER, { promptAnswer: 'denied' }), '/support/new');
    await pressButton(TAKE_PHOTO);

    await pressButton('Allow camera');

    expect(await screen.findByText(/or choose one from your gallery/)).toBeOnTheScreen();
  });

  it('links to Settings when the camera is blocked', async () => {
    const phone = createTestPhone(CUSTOMER, { cameraPermission: 'blocked' });
    await launchSignedIn(phone, '/support/new');
    await pressButton(TAKE_PHOTO);

    await pressButton('Open Settings');

    expect(phone.device.getState().lastOpenedLink).toBe('settings');
  });
});

describe('conversation', () => {
  it('keeps a reply that could not be sent', async () => {
    const phone = await openTicket();
    phone.server.refuse('post', '/tickets/{ticketId}/messages', 409, 'ticket_closed');
    await fillField('Your reply', 'Any news?');

    await pressButton('Send reply');

    expect(await screen.findByText(/Start a new one/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Any news?')).toBeOnTheScreen();
  });

  it('offers a new request in place of a reply when the ticket is closed', async () => {
    await openTicket({ ...OPEN_TICKET, status: 'closed' });

    expect(screen.getByRole('button', { name: 'New request' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your reply')).not.toBeOnTheScreen();
  });
});
