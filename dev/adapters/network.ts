import type { NetworkAdapter } from '@/services/adapters';

import type { Device } from './device';

export type Transport = Omit<NetworkAdapter, 'subscribe'>;

/** Puts the simulated phone's network conditions in front of `transport`. */
export function createNetworkStandIn(device: Device, transport: Transport): NetworkAdapter {
  return {
    apiUrl: transport.apiUrl,
    async fetch(request) {
      const { network } = device.getState();
      if (network === 'online') return transport.fetch(request);
      if (network === 'responses-lost') await transport.fetch(request);
      throw new TypeError(`Simulated network failure: ${network}.`);
    },
    openSocket(url, listeners) {
      const socket = transport.openSocket(url, {
        ...listeners,
        onMessage: (text) =>
          device.getState().network === 'online' ? listeners.onMessage(text) : socket.close(),
      });
      return socket;
    },
    subscribe(listener) {
      const reportState = () => listener(device.getState().network !== 'offline');
      reportState();
      return device.subscribe(reportState);
    },
  };
}
