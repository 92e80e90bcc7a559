import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '@/services/adapters';
import { openWebSocket } from '@/services/openWebSocket';

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  // By default NetInfo polls a Google address. The API client tracks reachability itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch(request) {
      // The platform's HTTP cache would keep an account's responses on disk after sign-out.
      request.headers.set('Cache-Control', 'no-store');
      return fetch(request);
    },
    openSocket: openWebSocket,
    // isConnected is null while the state is unknown; requests are attempted then.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
