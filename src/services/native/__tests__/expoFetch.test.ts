// Runs the API client on React Native's Request and FormData and on the JavaScript of Expo's
// fetch, as on a phone. Only the native module below them is replaced.
import { File, Paths } from 'expo-file-system';
import { fetch as expoFetch } from 'expo/src/winter/fetch/fetch';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { Headers, Request } from 'whatwg-fetch';

import { createApiClient } from '@/api/client';
import { createLocalFile } from '@/services/native/localFile';
import { createNetworkAdapter } from '@/services/native/network';

const mockStartRequest = jest.fn();
const mockCancelRequest = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  const replies = new WeakMap();
  class NativeResponse {
    get status() {
      return replies.get(this).status;
    }
    get _rawHeaders() {
      return [];
    }
    async text() {
      return replies.get(this).body ?? '';
    }
    async arrayBuffer() {
      return replies.get(this).body;
    }
    addListener() {}
  }
  function NativeRequest(response) {
    return {
      start: async (...request) => replies.set(response, await mockStartRequest(...request)),
      cancel: mockCancelRequest,
    };
  }
  return { ExpoFetchModule: { NativeResponse, NativeRequest } };
});

// jest-expo replaces this module with an empty one.
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');

Object.assign(globalThis, {
  fetch: expoFetch,
  Headers,
  Request,
  FormData: installFormDataPatch(NativeFormData),
});

const api = createApiClient({
  ...createNetworkAdapter('https://api.pegwise.test'),
  getToken: () => 'token',
  onUnauthenticated: jest.fn(),
  onReachabilityChange: jest.fn(),
});

function getSentRequest() {
  const [url, { method, headers }, body] = mockStartRequest.mock.lastCall;
  return {
    url,
    method,
    headers: Object.fromEntries(headers),
    body: Buffer.from(body ?? []).toString(),
  };
}

afterEach(() => jest.useRealTimers());

it('sends and receives JSON', async () => {
  mockStartRequest.mockResolvedValue({ status: 200, body: '{"name":"मीरा"}' });

  const user = await api('patch', '/me', { body: { name: 'मीरा' } });

  expect(user).toEqual({ name: 'मीरा' });
  expect(getSentRequest()).toMatchObject({
    url: 'https://api.pegwise.test/me',
    method: 'PATCH',
    headers: { authorization: 'Bearer token', 'content-type': 'application/json' },
    body: '{"name":"मीरा"}',
  });
});

it('keeps responses out of the HTTP cache', async () => {
  mockStartRequest.mockResolvedValue({ status: 200, body: '{}' });

  await api('get', '/me');

  expect(getSentRequest().headers['cache-control']).toBe('no-store');
});

it('uploads a local file as a multipart form', async () => {
  mockStartRequest.mockResolvedValue({ status: 201, body: '{}' });
  const file = new File(Paths.cache, 'photo.jpg');
  file.create();
  file.write('photo bytes');
  const formData = new FormData();
  formData.append('photos', createLocalFile(file.uri).blob, 'photo.jpg');

  await api('post', '/tickets', { body: {}, bodySerializer: () => formData });

  const { headers, body } = getSentRequest();
  expect(headers['Content-Type']).toMatch(/^multipart\/form-data; boundary=/);
  expect(body).toMatch(/name="photos"; filename="photo.jpg".*\r\n\r\nphoto bytes\r\n/s);
});

it.each([204, 304])('returns no data for status %d', async (status) => {
  mockStartRequest.mockResolvedValue({ status });

  expect(await api('get', '/areas')).toBeUndefined();
});

it('downloads binary data', async () => {
  const body = Uint8Array.of(0, 255).buffer;
  mockStartRequest.mockResolvedValue({ status: 200, body });

  expect(await api('get', '/areas', { parseAs: 'arrayBuffer' })).toBe(body);
});

it('reports a failed connection as unreachable', async () => {
  mockStartRequest.mockRejectedValue(new Error('Unable to resolve host'));

  await expect(api('get', '/areas')).rejects.toMatchObject({ code: 'unreachable' });
});

it('cancels a request after 10 s and reports a timeout', async () => {
  jest.useFakeTimers();
  mockStartRequest.mockReturnValue(
    new Promise((_resolve, reject) => mockCancelRequest.mockImplementation(reject)),
  );

  const outcome = api('get', '/areas').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});

it('reports a timeout when Android resolves a cancelled download with part of it', async () => {
  jest.useFakeTimers();
  const body = new Promise((resolve) =>
    mockCancelRequest.mockImplementation(() => resolve(new ArrayBuffer(1))),
  );
  mockStartRequest.mockResolvedValue({ status: 200, body });

  const outcome = api('get', '/areas', { parseAs: 'arrayBuffer' }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toMatchObject({ code: 'timeout' });
});
