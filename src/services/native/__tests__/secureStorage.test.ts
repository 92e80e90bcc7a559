import * as SecureStore from 'expo-secure-store';

import { secureStorageAdapter } from '@/services/native/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const library = jest.mocked(SecureStore);

it('stores a value for this device only', async () => {
  await secureStorageAdapter.setItem('token', 'abc');

  expect(library.setItemAsync).toHaveBeenCalledWith('token', 'abc', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it.each(['abc', null])('returns the stored value %s', async (value) => {
  library.getItemAsync.mockResolvedValue(value);

  expect(await secureStorageAdapter.getItem('token')).toBe(value);
});

it('deletes a value', async () => {
  await secureStorageAdapter.removeItem('token');

  expect(library.deleteItemAsync).toHaveBeenCalledWith('token', expect.anything());
});

it('rejects when the keystore refuses a write', async () => {
  library.setItemAsync.mockRejectedValueOnce(new Error('Could not encrypt the value'));

  await expect(secureStorageAdapter.setItem('token', 'abc')).rejects.toThrow('Could not encrypt');
});
