import { useInfiniteQuery } from '@tanstack/react-query';

import type { BankTransferRecord } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export function useLateTopUps(refunded: boolean) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'late-top-ups', refunded],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/late-topups', { params: { query: { refunded, cursor } } }),
  });
}

export function useRecordTopUpRefund(topUpId: string) {
  const api = useApi();
  return useAdminMutation((body: BankTransferRecord) =>
    api('post', '/admin/late-topups/{topUpId}/refund', { params: { path: { topUpId } }, body }),
  );
}
