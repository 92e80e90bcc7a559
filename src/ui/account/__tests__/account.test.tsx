import { screen } from '@testing-library/react-native';

import { createTestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton, pressControl } from '@/testing/interactions';
import { launchApp, launchSignedIn } from '@/testing/renderApp';

import { CUSTOMER } from '../../../../dev/fake-server/fixtures';
import { UNBLOCKED_DELETION } from '../../../../dev/fake-server/routes/support';

describe('account', () => {
  it('offers a customer no workspace switch', async () => {
    await launchSignedIn(createTestPhone(), '/account');

    await screen.findByText('Add your name');

    expect(screen.queryByText(/^Switch to/)).not.toBeOnTheScreen();
  });

  it('asks before a typed name is discarded', async () => {
    await launchSignedIn(createTestPhone(), '/account');
    await pressButton(/Add your name/);
    await fillField('Name', 'Meera');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Meera')).toBeOnTheScreen();
  });

  it('closes an unchanged name without a question', async () => {
    await launchSignedIn(createTestPhone(), '/account');
    await pressButton(/Add your name/);

    await pressButton('Close');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('keeps a name that could not be saved', async () => {
    const phone = createTestPhone();
    phone.server.refuse('patch', '/me', 500, 'internal_error');
    await launchSignedIn(phone, '/account');
    await pressButton(/Add your name/);
    await fillField('Name', 'Meera');

    await pressButton('Save');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Meera')).toBeOnTheScreen();
  });
});

describe('map telemetry', () => {
  it('is off by default', async () => {
    const phone = createTestPhone();
    const setTelemetryEnabled = jest.spyOn(phone.adapters.map, 'setTelemetryEnabled');

    await launchSignedIn(phone, '/account');

    await screen.findByRole('switch', { name: 'Share map usage', checked: false });
    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  it('applies the stored choice after a restart', async () => {
    const phone = createTestPhone();
    await launchSignedIn(phone, '/account');
    await pressControl('switch', 'Share map usage');
    screen.unmount();
    const setTelemetryEnabled = jest.spyOn(phone.adapters.map, 'setTelemetryEnabled');

    await launchApp(phone, '/privacy');

    await screen.findByText('Privacy notice');
    expect(setTelemetryEnabled.mock.calls).toEqual([[true]]);
  });
});

describe('account deletion', () => {
  it('lists everything that blocks it', async () => {
    const phone = createTestPhone();
    phone.server.handle('get', '/me/deletion', () => ({
      ...UNBLOCKED_DELETION,
      canDelete: false,
      openOrderCount: 2,
      sentGiftCount: 1,
      receivedGiftCount: 3,
      hasPendingTopUp: true,
    }));

    await launchSignedIn(phone, '/delete-account');

    const titles = ['2 open orders', '1 gift you sent', '3 gifts for you', 'A top-up in progress'];
    for (const title of titles) expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('is not offered while its status is unknown', async () => {
    await launchSignedIn(createTestPhone(CUSTOMER, { network: 'offline' }), '/delete-account');

    await screen.findByText('Couldn’t load this');

    expect(screen.queryByText('Delete my account')).not.toBeOnTheScreen();
  });

  it('keeps the session when the server refuses it', async () => {
    const phone = createTestPhone();
    phone.server.refuse('delete', '/me', 409, 'deletion_blocked');
    const { session } = await launchSignedIn(phone, '/delete-account');
    await pressButton('Delete my account');

    await pressButton('Delete for good');

    await screen.findByText(/Finish your open orders/);
    expect(session.getToken()).not.toBeNull();
  });
});

describe('feedback', () => {
  it('requires a rating', async () => {
    await launchSignedIn(createTestPhone(), '/feedback');

    await pressButton('Send feedback');

    expect(await screen.findByText('Choose a rating from 1 to 5.')).toBeOnTheScreen();
  });

  it('requires the city in a request for one', async () => {
    await launchApp(createTestPhone(), '/feedback?topic=city');

    await pressButton('Send request');

    expect(await screen.findByText('Enter your city.')).toBeOnTheScreen();
  });

  it('keeps the rating and the text when the phone is offline', async () => {
    await launchSignedIn(createTestPhone(CUSTOMER, { network: 'offline' }), '/feedback');
    await pressControl('radio', '4 of 5, Good');
    await fillField('Tell us more (optional)', 'More stores, please.');

    await pressButton('Send feedback');

    await screen.findByText(/Check your connection/);
    expect(screen.getByRole('radio', { name: '4 of 5, Good' })).toBeChecked();
    expect(screen.getByDisplayValue('More stores, please.')).toBeOnTheScreen();
  });
});
