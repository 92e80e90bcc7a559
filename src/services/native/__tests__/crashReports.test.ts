import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { ApiError } from '@/api/ApiError';
import { createCrashReportsAdapter } from '@/services/native/crashReports';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const PRIVATE_TEXT = '+919876543210 paid\n    at 13.0418,80.2341 with code KXMPQT, Bearer eyJhbGci';
const PRIVATE_PATTERN = /9876543210|13\.0418|KXMPQT|eyJ/;

const libraryErrorHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
const originalErrorHandler = ErrorUtils.getGlobalHandler();

function createAdapter(isCrashlyticsCollectionEnabled = true) {
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(libraryErrorHandler);
    return { isCrashlyticsCollectionEnabled };
  });
  return createCrashReportsAdapter();
}

function getRecordedError() {
  return jest.mocked(recordError).mock.lastCall[1];
}

function serializeError(error: Error) {
  return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
});
afterEach(() => ErrorUtils.setGlobalHandler(originalErrorHandler));

it.each([
  ['message', new Error(PRIVATE_TEXT)],
  ['cause', new Error('Failed', { cause: PRIVATE_TEXT })],
  ['code', Object.assign(new Error('Failed'), { code: 'KXMPQT' })],
  ['name', Object.assign(new Error('Failed'), { name: 'KXMPQT' })],
  ['problem document', new ApiError('not_found', { detail: PRIVATE_TEXT })],
  ['thrown string', PRIVATE_TEXT],
])('sends no private data from the %s of an error', (_part, error) => {
  createAdapter().recordError(error);

  expect(serializeError(getRecordedError())).not.toMatch(PRIVATE_PATTERN);
});

it('sends the class and code of an error', () => {
  createAdapter().recordError(new ApiError('timeout'));

  expect(getRecordedError().message).toBe('ApiError (timeout)');
});

it('sends the stack frames of an error', () => {
  const frame = '    at CartScreen (address at index.android.bundle:1:2345678)';
  const error = Object.assign(new TypeError('at'), { stack: `TypeError: at\n${frame}` });

  createAdapter().recordError(error);

  expect(getRecordedError().stack).toBe(`Error: TypeError\n${frame}`);
});

it('redacts an uncaught error before the handler of Crashlytics sees it', () => {
  createAdapter();

  ErrorUtils.getGlobalHandler()(new RangeError(PRIVATE_TEXT), true);

  expect(libraryErrorHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

it('records an unhandled rejection without its message', () => {
  createAdapter();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new RangeError(PRIVATE_TEXT));

  expect(getRecordedError().message).toBe('RangeError');
});

it('leaves uncaught errors whole in a debug build, which sends nothing', () => {
  createAdapter(false);

  expect(ErrorUtils.getGlobalHandler()).toBe(libraryErrorHandler);
});

it('clears the user id with an empty string, because Crashlytics refuses null', () => {
  createAdapter().setUserId(null);

  expect(setUserId).toHaveBeenCalledWith(expect.anything(), '');
});
