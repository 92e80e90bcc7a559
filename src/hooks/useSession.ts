import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { UserView } from '@/api/schema';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useServices } from '@/providers/ServicesProvider';
import { SIGNED_IN_USER } from '@/services/session';

export function useOptionalUser(): UserView | null {
  return useStoredValue(SIGNED_IN_USER)[0];
}

/** For signed-in screens. At sign-out they keep the last user until they unmount. */
export function useUser(): UserView {
  const currentUser = useOptionalUser();
  const [lastUser, setLastUser] = useState(currentUser);
  if (currentUser && currentUser !== lastUser) setLastUser(currentUser);
  const user = currentUser ?? lastUser;
  if (!user) throw new Error('useUser was called while nobody is signed in.');
  return user;
}

/** Keeps the stored user equal to the server's, where a role or date of birth can change. */
export function useProfileRefresh(): void {
  const { api, session, storedValues } = useServices();
  useQuery({
    queryKey: ['account', 'profile'],
    async queryFn() {
      const token = session.getToken();
      const user = await api('get', '/me');
      if (session.getToken() === token) await storedValues.setValue(SIGNED_IN_USER, user);
      return user;
    },
  });
}

export function useSignOut() {
  const { api, session } = useServices();
  return useMutation({
    async mutationFn() {
      // Offline the token cannot be revoked, but it is still erased from the device.
      await api('post', '/auth/sign-out').catch(() => undefined);
      await session.end();
    },
  });
}
