import { z } from 'zod';

import type { SignInResult, UserView } from '@/api/schema';
import type { SecureStorageAdapter } from '@/services/adapters';
import type { StoredValue, StoredValues } from '@/services/storedValues';

const TOKEN_KEY = 'session-token';

export const SIGNED_IN_USER: StoredValue<UserView | null> = {
  key: 'account:user',
  schema: z
    .object({
      id: z.string(),
      phone: z.string(),
      name: z.string().nullable(),
      dob: z.string(),
      role: z.enum(['customer', 'staff', 'admin']),
      storeId: z.string().nullable(),
    })
    .nullable(),
  initialValue: null,
};

/** The date of birth that passed the age gate. While it is set, the app starts at sign-in. */
export const CONFIRMED_DOB: StoredValue<string | null> = {
  key: 'account:confirmed-dob',
  schema: z.string().nullable(),
  initialValue: null,
};

export async function loadSession(
  secureStorage: SecureStorageAdapter,
  storedValues: StoredValues,
  clearCache: () => Promise<void>,
) {
  // Android cannot decrypt the token once its keystore has been reset; the user signs in again.
  let token = await secureStorage.getItem(TOKEN_KEY).catch(() => null);

  /** Erases everything on the device that belongs to the account. */
  async function end(): Promise<void> {
    token = null;
    await Promise.all([storedValues.clearAccountValues(), secureStorage.removeItem(TOKEN_KEY)]);
    await clearCache();
  }

  /** For a token that the server refuses: the user signs in again without repeating the gate. */
  async function expire(): Promise<void> {
    const user = storedValues.getValue(SIGNED_IN_USER);
    if (user) await Promise.all([end(), storedValues.setValue(CONFIRMED_DOB, user.dob)]);
  }

  async function start(result: SignInResult): Promise<void> {
    // A response that arrived after the last sign-out may have been cached since.
    await clearCache();
    await secureStorage.setItem(TOKEN_KEY, result.token);
    token = result.token;
    await storedValues.setValue(SIGNED_IN_USER, result.user);
  }

  // The iOS keychain outlives a reinstall, and an unreadable token leaves a stored user.
  const hasUser = storedValues.getValue(SIGNED_IN_USER) !== null;
  if (hasUser !== (token !== null)) await end();

  return { getToken: () => token, start, end, expire };
}
