import type { NetworkAdapter, Unsubscribe } from '@/services/adapters';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a ping every 25 s, so a longer silence means that the socket is dead. */
const IDLE_TIMEOUT_MS = 40_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;

interface EventStreamListeners {
  onConnectionChange(isConnected: boolean): void;
  onEvent(topic: string): void;
  onSessionRevoked(): void;
}

/** Keeps a socket to the server's events open, reconnecting with exponential backoff. */
export function openEventStream(
  network: NetworkAdapter,
  token: string,
  listeners: EventStreamListeners,
): Unsubscribe {
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let timer: ReturnType<typeof setTimeout>;
  let socket: ReturnType<NetworkAdapter['openSocket']> | null = null;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
    clearTimeout(timer);
  }

  function scheduleReconnect(): void {
    disconnect();
    listeners.onConnectionChange(false);
    startTimer(connect, reconnectDelayMs * (1 + Math.random()));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function handleMessage(message: { type: string; topic?: string }): void {
    startTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (message.topic) listeners.onEvent(message.topic);
    if (message.type === 'ready') {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listeners.onConnectionChange(true);
    }
  }

  function connect(): void {
    const newSocket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/events`, {
      onOpen: () => newSocket.send(JSON.stringify({ token })),
      onMessage(text) {
        if (socket === newSocket) handleMessage(JSON.parse(text));
      },
      onClose(code) {
        if (socket !== newSocket) return;
        scheduleReconnect();
        if (code === SESSION_REVOKED_CLOSE_CODE) listeners.onSessionRevoked();
      },
    });
    socket = newSocket;
    startTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  connect();
  return disconnect;
}
