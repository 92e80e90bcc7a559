import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/providers/ServicesProvider';

const PROBE_INTERVAL_MS = 3_000;

export type ConnectivityStatus = 'online' | 'offline' | 'unreachable';

export function useConnectivityStatus(): ConnectivityStatus {
  return useStore(useServices().connectivity, ({ hasNetwork, isApiReachable }) => {
    if (!hasNetwork) return 'offline';
    return isApiReachable ? 'online' : 'unreachable';
  });
}

/** Tells react-query about the network and the foreground, and probes an unreachable API. */
export function useConnectivityMonitor(): void {
  const { adapters, api, connectivity } = useServices();
  const status = useConnectivityStatus();

  useEffect(
    () => adapters.network.subscribe((hasNetwork) => connectivity.setState({ hasNetwork })),
    [adapters, connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    onlineManager.setOnline(status === 'online');
    if (status !== 'unreachable') return;
    // The client records the outcome of every request, so the result is not needed here.
    const probeApi = () => void api('get', '/areas').catch(() => undefined);
    const timer = setInterval(probeApi, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, status]);
}
