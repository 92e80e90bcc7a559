import { useInfiniteQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export function useStoreStatements(storeId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['handover', storeId, 'statements'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/stores/{storeId}/statements', {
        params: { path: { storeId }, query: { cursor } },
      }),
  });
}

/** One day's statement with its rows. */
export function useStoreStatement(storeId: string, statementId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['handover', storeId, 'statements', statementId],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/stores/{storeId}/statements/{statementId}', {
        params: { path: { storeId, statementId }, query: { cursor } },
      }),
  });
}
