import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { linksAdapter } from '@/services/native/links';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

// expo-linking calls React Native's Linking, which the Jest preset mocks.
const { openSettings, openURL } = Linking;
const DESTINATION = { lat: 13.04, lng: 80.23, name: 'Rao & Sons (Elite)' };

it('opens the settings of the app', async () => {
  await linksAdapter.openSettings();

  expect(openSettings).toHaveBeenCalled();
});

it('opens the maps app of the platform at the destination', async () => {
  await linksAdapter.openDirections(DESTINATION);

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=13.04,80.23',
      android: 'geo:13.04,80.23?q=13.04,80.23(Rao%20%26%20Sons%20Elite)',
    }),
  );
});

it('rejects when the phone has no maps app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(linksAdapter.openDirections(DESTINATION)).rejects.toThrow('No Activity found');
});

it('opens a web payment page in the in-app browser', async () => {
  await linksAdapter.openPaymentPage('https://pay.example.com/1');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://pay.example.com/1');
});

it('hands a UPI link to a payment app', async () => {
  await linksAdapter.openPaymentPage('upi://pay?tr=1');

  expect(openURL).toHaveBeenLastCalledWith('upi://pay?tr=1');
});
