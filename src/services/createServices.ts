import { createApiClient } from '@/api/client';
import type { Adapters } from '@/services/adapters';
import { createCacheStorage } from '@/services/cacheStorage';
import { createConnectivityStore } from '@/services/connectivity';
import { createQueryClient } from '@/services/queryClient';
import { loadSession } from '@/services/session';
import { loadStoredValues } from '@/services/storedValues';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Builds the app's long-lived objects on the adapters and loads what the device has stored. */
export async function createServices(adapters: Adapters) {
  const storedValues = await loadStoredValues(adapters.storage);
  const cacheStorage = createCacheStorage(adapters.storage, storedValues);
  const queryClient = createQueryClient(cacheStorage);
  const connectivity = createConnectivityStore();
  const session = await loadSession(adapters.secureStorage, storedValues, async () => {
    queryClient.clear();
    await cacheStorage.clear();
  });
  const api = createApiClient({
    apiUrl: adapters.network.apiUrl,
    fetch: (request) => adapters.network.fetch(request),
    getToken: session.getToken,
    onUnauthenticated: session.expire,
    onReachabilityChange: (isApiReachable) => connectivity.setState({ isApiReachable }),
  });
  return { adapters, api, connectivity, queryClient, session, storedValues };
}
