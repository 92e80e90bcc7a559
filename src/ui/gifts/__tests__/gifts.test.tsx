import { act, screen } from '@testing-library/react-native';

import type { ReceivedGift } from '@/api/schema';
import { HAS_CHECKED_GIFTS } from '@/hooks/useGiftLanding';
import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchSignedIn } from '@/testing/renderApp';

import type { DeviceState } from '../../../../dev/adapters/device';
import { createPage, createTimestamp, RUM, STORE } from '../../../../dev/fake-server/fixtures';
import { createCountedPage } from '../../../../dev/fake-server/routes/discovery';
import {
  GIFT_QUOTE,
  RECEIVED_GIFT,
  SENT_GIFT,
  serveReceivedGift,
} from '../../../../dev/fake-server/routes/gifts';

const GIFT_URL = `/gift/${RECEIVED_GIFT.id}`;
const RECIPIENT_STEP_URL = `/gift/new?productId=${RUM.productId}&storeId=${STORE.id}`;
const DISPLAYED_CODE = 'R8TD 5WHN';

function createRecipientPhone(changes: Partial<ReceivedGift> = {}) {
  const phone = createTestPhone();
  serveReceivedGift(phone.server, { ...RECEIVED_GIFT, ...changes });
  return phone;
}

function createSenderPhone(device: Partial<DeviceState> = {}) {
  return createTestPhone(undefined, { contactsPermission: 'granted', ...device });
}

async function openReview(phone: TestPhone) {
  await launchSignedIn(phone, RECIPIENT_STEP_URL);
  await pressButton(/Meera/);
  await fillField('Your name', 'Arjun');
  await pressButton('Review gift');
}

describe('Gifts tab', () => {
  it('says what to expect when there are no gifts', async () => {
    await launchSignedIn(createTestPhone(), '/gifts');

    expect(await screen.findByText('No gifts yet')).toBeOnTheScreen();
  });

  it('offers a retry when the list fails', async () => {
    const phone = createTestPhone();
    phone.server.refuse('get', '/gifts/received', 500, 'internal_error');

    await launchSignedIn(phone, '/gifts');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('marks a sent gift whose SMS failed', async () => {
    const phone = createTestPhone();
    phone.server.handle('get', '/gifts/sent', () =>
      createPage([{ ...SENT_GIFT, smsStatus: 'failed' as const }]),
    );
    await launchSignedIn(phone, '/gifts');

    await pressControl('tab', 'Sent');

    expect(await screen.findByText('SMS failed')).toBeOnTheScreen();
  });

  it('disables sending while offline', async () => {
    await launchSignedIn(createTestPhone(undefined, { network: 'offline' }), '/gifts');

    expect(await screen.findByRole('button', { name: 'Send a gift' })).toBeDisabled();
  });

  it('clears the badge once the new gift was opened', async () => {
    await launchSignedIn(createRecipientPhone({ seen: false }), '/gifts', ({ storedValues }) =>
      storedValues.setValue(HAS_CHECKED_GIFTS, true),
    );
    await screen.findByRole('tab', { name: 'Gifts, 1 new' });

    await pressButton(/From Arjun/);
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Gifts' })).toBeOnTheScreen();
  });
});

describe('a received gift', () => {
  it('opens by itself after sign-in', async () => {
    await launchSignedIn(createRecipientPhone({ seen: false }), '/gifts');

    expect(await screen.findByText(DISPLAYED_CODE)).toBeOnTheScreen();
  });

  it('tells a recipient who is too young the legal age', async () => {
    await launchSignedIn(createRecipientPhone({ ofAge: false, code: null }), GIFT_URL);

    expect(await screen.findByText('The legal age in Chennai is 21')).toBeOnTheScreen();
  });

  it('gives the time of day at which it expires', async () => {
    const expiresAt = '2099-02-09T10:15:00+05:30';

    await launchSignedIn(createRecipientPhone({ expiresAt }), GIFT_URL);

    expect(await screen.findByText(/Use by 9 Feb 2099, 10:15 am/)).toBeOnTheScreen();
  });

  it('hides the code once expiresAt has passed', async () => {
    await launchSignedIn(createRecipientPhone({ expiresAt: createTimestamp(-1) }), GIFT_URL);

    await screen.findByText('This gift has expired');
    expect(screen.queryByText(DISPLAYED_CODE)).toBeNull();
  });

  it('keeps the code when declining fails', async () => {
    const phone = createRecipientPhone();
    phone.server.refuse('post', '/gifts/{giftId}/decline', 500, 'internal_error');
    await launchSignedIn(phone, GIFT_URL);

    await pressButton('Decline gift');
    await pressButton('Decline');

    await screen.findByText(/went wrong on our side/);
    expect(screen.getByText(DISPLAYED_CODE)).toBeOnTheScreen();
  });

  it('names the signed-in number when the link is for another one', async () => {
    const phone = createTestPhone();
    phone.server.refuse('get', '/gifts/{giftId}', 404, 'not_found');

    await launchSignedIn(phone, GIFT_URL);

    expect(await screen.findByText(/signed in as \+91\s98765\s43210/)).toBeOnTheScreen();
  });
});

describe('sending a gift', () => {
  it('asks which number of a contact with several', async () => {
    await launchSignedIn(createSenderPhone(), RECIPIENT_STEP_URL);

    await pressButton(/Arjun/);

    expect(await screen.findByRole('button', { name: /73580\s44556/ })).toBeOnTheScreen();
  });

  it('does not offer a contact without a mobile number', async () => {
    await launchSignedIn(createSenderPhone(), RECIPIENT_STEP_URL);

    await screen.findByText('Dentist');
    expect(screen.queryByRole('button', { name: /Dentist/ })).toBeNull();
  });

  it('refuses a contact with the sender’s own number', async () => {
    const contacts = [{ id: '1', name: 'Myself', phoneNumbers: ['098765 43210'] }];
    await launchSignedIn(createSenderPhone({ contacts }), RECIPIENT_STEP_URL);

    await pressButton(/Myself/);

    expect(await screen.findByText(/your own number/)).toBeOnTheScreen();
  });

  it('links to Settings when contacts are blocked', async () => {
    const phone = createSenderPhone({ contactsPermission: 'blocked' });
    await launchSignedIn(phone, RECIPIENT_STEP_URL);

    await pressControl('tab', 'Contacts');
    await pressButton('Open Settings');

    expect(phone.device.getState().lastOpenedLink).toBe('settings');
  });

  it('keeps the card’s text after going back two steps', async () => {
    await openReview(createSenderPhone());

    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/Meera/);

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Arjun');
  });

  it('asks before leaving with typed input', async () => {
    await openReview(createSenderPhone());

    for (let stepCount = 0; stepCount < 3; stepCount++) await pressButton('Back');

    expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen();
  });

  it('offers the new price after the price changed', async () => {
    const phone = createSenderPhone();
    await openReview(phone);
    phone.server.refuse('post', '/gifts', 409, 'gift_price_changed', { amountPaise: 90_000 });
    phone.server.handle('get', '/gifts/quote', () => ({ ...GIFT_QUOTE, pricePaise: 90_000 }));

    await pressButton('Pay ₹840 and send');

    expect(await screen.findByRole('button', { name: 'Pay ₹900 and send' })).toBeOnTheScreen();
  });

  it('offers another drink when no affiliated store stocks this one', async () => {
    const phone = createSenderPhone();
    phone.server.refuse('get', '/gifts/quote', 409, 'gift_not_stocked');
    await launchSignedIn(phone, `/gift/new?productId=${RUM.productId}`);

    await pressButton('Choose another drink');

    expect(await screen.findByText('Kingfisher Strong')).toBeOnTheScreen();
  });

  it('lists the stores of the area that the sender chooses', async () => {
    const phone = createSenderPhone();
    phone.server.handle('get', '/products/{productId}/stores', ({ query }) =>
      createCountedPage([
        { ...STORE, name: `Store in ${query.get('areaId')}`, pricePaise: RUM.pricePaise },
      ]),
    );
    await launchSignedIn(phone, `/gift/new?productId=${RUM.productId}`);
    await screen.findByText('Store in chennai');

    await pressButton(/Your friend is in Chennai/);
    await pressButton(/Chandigarh/);

    expect(await screen.findByText('Store in chandigarh')).toBeOnTheScreen();
  });

  it('disables paying while offline', async () => {
    const phone = createSenderPhone();
    await openReview(phone);

    await act(async () => phone.device.setState({ network: 'offline' }));

    expect(await screen.findByRole('button', { name: 'Pay ₹840 and send' })).toBeDisabled();
  });

  it('says so when the SMS did not go', async () => {
    const phone = createSenderPhone();
    phone.server.handle('get', '/gifts/{giftId}', () => ({ ...SENT_GIFT, smsStatus: 'failed' }));
    await openReview(phone);

    await pressButton('Pay ₹840 and send');

    expect(await screen.findByText('The SMS didn’t go through')).toBeOnTheScreen();
  });
});
