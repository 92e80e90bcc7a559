import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { useServices } from '@/providers/ServicesProvider';
import { openEventStream } from '@/services/eventStream';

/** A query whose key starts with one of these is refetched when the server sends that topic. */
const TOPICS: readonly unknown[] = ['account', 'wallet', 'orders', 'gifts', 'tickets', 'handover'];
const POLL_INTERVAL_MS = 10_000;

/** Listens to the server while the app is in the foreground, and polls while the socket is down. */
export function useLiveUpdates(): void {
  const { adapters, queryClient, session } = useServices();
  const isOnline = useConnectivityStatus() === 'online';
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [isConnected, setIsConnected] = useState(false);
  const isActive = isOnline && isFocused;

  useEffect(() => {
    const token = session.getToken();
    if (!isActive || !token) return;
    const closeStream = openEventStream(adapters.network, token, {
      onConnectionChange: setIsConnected,
      onEvent: (topic) => void queryClient.invalidateQueries({ queryKey: [topic] }),
      onSessionRevoked: session.expire,
    });
    return () => {
      closeStream();
      setIsConnected(false);
    };
  }, [adapters, isActive, queryClient, session]);

  useEffect(() => {
    if (!isActive) return;
    const refetchTopics = () =>
      void queryClient.invalidateQueries({
        predicate: (query) => TOPICS.includes(query.queryKey[0]),
      });
    // Events from before the socket connected are lost, so a new connection refetches once.
    if (isConnected) return refetchTopics();
    const timer = setInterval(refetchTopics, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, isConnected, queryClient]);
}
