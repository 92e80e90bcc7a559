import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { SELECTED_AREA } from '@/hooks/useAreas';
import { CONFIRMED_DOB } from '@/services/session';
import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { fillField, pressButton } from '@/testing/interactions';
import { launchApp, launchSignedIn } from '@/testing/renderApp';

import { CHENNAI, CUSTOMER, VALID_CODE } from '../../../../dev/fake-server/fixtures';

async function enterBirthDate(day: string, month: string, year: number) {
  await fillField('Day', day);
  await fillField('Month', month);
  await fillField('Year', String(year));
  await pressButton('Continue');
}

async function requestCode(phone: TestPhone, number = '098765 43210') {
  await launchApp(phone, '/', async ({ storedValues }) => {
    await storedValues.setValue(SELECTED_AREA, CHENNAI);
    await storedValues.setValue(CONFIRMED_DOB, CUSTOMER.dob);
  });
  await fillField('Mobile number', number);
  await pressButton('Send code');
}

describe('age and area gate', () => {
  it('keeps an under-age user blocked after a restart', async () => {
    const phone = createTestPhone();
    await launchApp(phone);
    await enterBirthDate('1', '1', new Date().getFullYear() - 19);
    await pressButton('Yes, that’s right');
    await screen.findByText('You’re not old enough yet');

    screen.unmount();
    await launchApp(phone);

    expect(await screen.findByText('You’re not old enough yet')).toBeOnTheScreen();
  });

  it('refuses a date that does not exist', async () => {
    await launchApp(createTestPhone());

    await enterBirthDate('31', '02', 1990);

    expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
  });

  it('scrolls to the form when the keyboard opens', async () => {
    const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();
    await launchApp(createTestPhone());
    await screen.findByLabelText('Day');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));

    expect(scrollToEnd).toHaveBeenCalled();
  });

  it('opens the area list when location is refused and the network city is unknown', async () => {
    await launchApp(
      createTestPhone(CUSTOMER, { locationPermission: 'undetermined', promptAnswer: 'denied' }),
    );

    await pressButton('Use my location');

    expect(await screen.findByText(/couldn’t tell where you are/)).toBeOnTheScreen();
  });

  it('keeps a manual choice when the location arrives late', async () => {
    const phone = createTestPhone();
    let deliverPoint = () => {};
    phone.adapters.location.getCurrentPoint = () =>
      new Promise((resolve) => (deliverPoint = () => resolve(CHENNAI)));
    await launchApp(phone);
    await screen.findByRole('button', { name: 'Use my location', busy: true });
    await pressButton('Choose my area');
    await pressButton(/Chandigarh/);

    await act(async () => deliverPoint());

    expect(await screen.findByText('You must be 25 or older in Chandigarh.')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('names a landline as the problem', async () => {
    await requestCode(createTestPhone(), '044 2434 1234');

    expect(await screen.findByText(/That’s a landline/)).toBeOnTheScreen();
  });

  it('signs in with the code of an incoming SMS', async () => {
    const phone = createTestPhone();
    await requestCode(phone);
    await screen.findByLabelText('6-digit code');

    act(() => phone.receiveSms(`${VALID_CODE} is your Pegwise sign-in code. FA+9qCX9VSu`));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('says how many attempts remain after a wrong code', async () => {
    await requestCode(createTestPhone());

    await fillField('6-digit code', '111111');

    expect(await screen.findByText(/2 tries left/)).toBeOnTheScreen();
  });

  it('returns to sign-in when the server ends the session', async () => {
    const phone = createTestPhone();
    phone.server.refuse('get', '/me', 401, 'unauthenticated');

    await launchSignedIn(phone);

    expect(await screen.findByText('What’s your number?')).toBeOnTheScreen();
  });
});
