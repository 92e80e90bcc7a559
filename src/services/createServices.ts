import { createApiClient } from '@/api/client';
import type { Adapters, CrashReportsAdapter } from '@/services/adapters';
import { clearCacheStorage, loadCacheStorage } from '@/services/cacheStorage';
import { createConnectivityStore } from '@/services/connectivity';
import { createQueryClient } from '@/services/queryClient';
import { loadSession, SIGNED_IN_USER } from '@/services/session';
import { loadStoredValues, type StoredValues } from '@/services/storedValues';

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Labels crash reports with the id of whoever is signed in. */
function reportUserId(crashReports: CrashReportsAdapter, storedValues: StoredValues): void {
  const getUserId = () => storedValues.getValue(SIGNED_IN_USER)?.id ?? null;
  let reportedUserId = getUserId();
  crashReports.setUserId(reportedUserId);
  storedValues.subscribe(() => {
    if (getUserId() === reportedUserId) return;
    reportedUserId = getUserId();
    crashReports.setUserId(reportedUserId);
  });
}

/** Builds the app's long-lived objects on the adapters and loads what the device has stored. */
export async function createServices(adapters: Adapters) {
  const storedValues = await loadStoredValues(adapters.storage);
  const cacheStorage = await loadCacheStorage(adapters.storage, storedValues);
  const queryClient = createQueryClient(cacheStorage);
  const connectivity = createConnectivityStore();
  const session = await loadSession(adapters.secureStorage, storedValues, async () => {
    queryClient.clear();
    await clearCacheStorage(adapters.storage);
  });
  const api = createApiClient({
    apiUrl: adapters.network.apiUrl,
    fetch: (request) => adapters.network.fetch(request),
    getToken: session.getToken,
    onUnauthenticated: session.expire,
    onReachabilityChange: (isApiReachable) => connectivity.setState({ isApiReachable }),
  });
  reportUserId(adapters.crashReports, storedValues);
  return { adapters, api, connectivity, queryClient, session, storedValues };
}
