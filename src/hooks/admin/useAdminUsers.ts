import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { DateOfBirthCorrection } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

/** Resolves to null if the number has no account. */
export function useFindUser() {
  const api = useApi();
  return useMutation({
    mutationFn: async (query: { phone: string }) =>
      (await api('get', '/admin/users', { params: { query } })).items[0] ?? null,
  });
}

export function useAdminUser(userId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'user', userId],
    queryFn: () => api('get', '/admin/users/{userId}', { params: { path: { userId } } }),
  });
}

export function useUserOrders(userId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'user', userId, 'orders'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/users/{userId}/orders', {
        params: { path: { userId }, query: { cursor } },
      }),
  });
}

export function useUserTransactions(userId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'user', userId, 'transactions'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/users/{userId}/transactions', {
        params: { path: { userId }, query: { cursor } },
      }),
  });
}

export function useCorrectBirthDate(userId: string) {
  const api = useApi();
  return useAdminMutation((body: DateOfBirthCorrection) =>
    api('put', '/admin/users/{userId}/dob', { params: { path: { userId } }, body }),
  );
}

export function useRevokeSessions(userId: string) {
  const api = useApi();
  return useAdminMutation(() =>
    api('delete', '/admin/users/{userId}/sessions', { params: { path: { userId } } }),
  );
}
