import type { NetworkAdapter } from '@/services/adapters';

export const openWebSocket: NetworkAdapter['openSocket'] = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(event.data);
  socket.onclose = (event) => listeners.onClose(event.code);
  return socket;
};
