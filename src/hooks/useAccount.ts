import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import { SIGNED_IN_USER } from '@/services/session';

const DELETION_STATUS_KEY = ['account', 'deletion'];

export function useUpdateName() {
  const { api, storedValues } = useServices();
  return useMutation({
    mutationFn: (name: string) => api('patch', '/me', { body: { name } }),
    async onSuccess(user) {
      // A response that arrives after sign-out must not store the user again.
      if (storedValues.getValue(SIGNED_IN_USER)?.id !== user.id) return;
      await storedValues.setValue(SIGNED_IN_USER, user);
    },
  });
}

/** What deletion waits for, and the balance that it returns. It is read anew on each visit. */
export function useDeletionStatus() {
  const { api } = useServices();
  return useQuery({
    queryKey: DELETION_STATUS_KEY,
    queryFn: () => api('get', '/me/deletion'),
    staleTime: 0,
  });
}

/** `onDeleted` runs after the session has ended, when the calling screen is already gone. */
export function useDeleteAccount(onDeleted: () => void) {
  const { api, queryClient, session } = useServices();
  return useMutation({
    async mutationFn() {
      await api('delete', '/me');
      await session.end();
    },
    onSuccess: onDeleted,
    onError: () => void queryClient.invalidateQueries({ queryKey: DELETION_STATUS_KEY }),
  });
}
