import { createStore } from 'zustand/vanilla';

export interface ConnectivityState {
  hasNetwork: boolean;
  /** False from a request that got no answer until the next one that does. */
  isApiReachable: boolean;
}

export function createConnectivityStore() {
  return createStore<ConnectivityState>(() => ({ hasNetwork: true, isApiReachable: true }));
}
