import { act, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { getMockContext } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Text } from 'react-native';

import { createTestPhone, type TestPhone } from '@/testing/createTestPhone';
import { pressButton } from '@/testing/interactions';
import { AppRoot } from '@/ui/shell/AppRoot';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

const FAILURE = new Error('Simulated failure.');
const CACHE_KEY = 'cache-["orders","open"]';

let phone: TestPhone;
let isScreenBroken: boolean;

function HomeScreen() {
  if (isScreenBroken) throw FAILURE;
  return <Text>Home</Text>;
}

async function renderRoot() {
  render(<AppRoot adapters={phone.adapters} routes={getMockContext({ index: HomeScreen })} />);
  await act(async () => {});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(loadAsync).mockResolvedValue();
  phone = createTestPhone();
  isScreenBroken = false;
});

describe('a screen that throws', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await phone.adapters.storage.setItem(CACHE_KEY, '{}');
    await phone.adapters.storage.setItem('account:cache-index', JSON.stringify([[CACHE_KEY, 2]]));
    isScreenBroken = true;
    await renderRoot();
  });
  afterEach(() => consoleError.mockRestore());

  it('is reported', () => {
    expect(phone.adapters.crashReports.recordError).toHaveBeenCalledWith(FAILURE);
  });

  it('offers a way back to Home', async () => {
    isScreenBroken = false;

    await pressButton('Restart Pegwise');

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  it('costs the cache only at the second restart', async () => {
    await pressButton('Restart Pegwise');
    expect(await phone.adapters.storage.getItem(CACHE_KEY)).toBe('{}');

    await pressButton('Restart Pegwise');
    expect(await phone.adapters.storage.getItem(CACHE_KEY)).toBeNull();
  });
});

describe('start-up', () => {
  it('replaces the splash screen with an explanation when storage fails', async () => {
    jest.spyOn(phone.adapters.storage, 'getAllKeys').mockRejectedValue(FAILURE);

    await renderRoot();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('succeeds at a restart once storage works again', async () => {
    jest.spyOn(phone.adapters.storage, 'getAllKeys').mockRejectedValueOnce(FAILURE);
    await renderRoot();

    await pressButton('Restart Pegwise');

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });

  it('continues when the fonts cannot be loaded', async () => {
    jest.mocked(loadAsync).mockRejectedValue(FAILURE);

    await renderRoot();

    expect(await screen.findByText('Home')).toBeOnTheScreen();
  });
});
