import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { SELECTED_AREA } from '@/hooks/useAreas';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { createServices, type Services } from '@/services/createServices';
import type { TestPhone } from '@/testing/createTestPhone';

import { CHENNAI } from '../../dev/fake-server/fixtures';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

/** Starts the whole app at `url` with whatever `phone` has stored, as a launch or restart does. */
export async function launchApp(
  phone: TestPhone,
  url = '/',
  prepare?: (services: Services) => Promise<unknown>,
) {
  const services = await createServices(phone.adapters);
  // A garbage-collection timer would keep Jest running.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await prepare?.(services);
  render(
    <ServicesProvider services={services}>
      <ExpoRoot context={getMockContext('app')} location={url} />
    </ServicesProvider>,
  );
  return services;
}

/** Starts the app with the phone's user signed in, in Chennai. `prepare` can store more values. */
export function launchSignedIn(
  phone: TestPhone,
  url = '/',
  prepare?: (services: Services) => Promise<unknown>,
) {
  return launchApp(phone, url, async (services) => {
    await services.storedValues.setValue(SELECTED_AREA, CHENNAI);
    await services.session.start({ token: 'fake-token', user: phone.user });
    await prepare?.(services);
  });
}
