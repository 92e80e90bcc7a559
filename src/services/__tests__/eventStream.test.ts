import { openEventStream } from '@/services/eventStream';
import { createTestPhone } from '@/testing/createTestPhone';

function openStream() {
  const { adapters, sockets } = createTestPhone();
  const listeners = {
    onConnectionChange: jest.fn(),
    onEvent: jest.fn(),
    onSessionRevoked: jest.fn(),
  };
  const closeStream = openEventStream(adapters.network, 'token', listeners);
  return { sockets, listeners, closeStream };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the topic of an event', () => {
  const { sockets, listeners } = openStream();

  sockets[0].onMessage('{"type":"event","topic":"orders"}');

  expect(listeners.onEvent).toHaveBeenCalledWith('orders');
});

it('reconnects after the socket closes', () => {
  const { sockets } = openStream();

  sockets[0].onClose(1006);
  jest.advanceTimersByTime(2_000);

  expect(sockets).toHaveLength(2);
});

it('treats a silent socket as disconnected', () => {
  const { sockets, listeners } = openStream();
  sockets[0].onMessage('{"type":"ready"}');

  jest.advanceTimersByTime(40_000);

  expect(listeners.onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

it('reports a revoked session', () => {
  const { sockets, listeners } = openStream();

  sockets[0].onClose(4401);

  expect(listeners.onSessionRevoked).toHaveBeenCalled();
});

it('does not reconnect once it is closed', () => {
  const { sockets, closeStream } = openStream();

  closeStream();
  sockets[0].onClose(1000);
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
