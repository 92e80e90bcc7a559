import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

/** Today's Scan & Pay payments to the store, newest first. */
export function useStorePayments(storeId: string) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['handover', storeId, 'payments'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/stores/{storeId}/payments', {
        params: { path: { storeId }, query: { cursor } },
      }),
  });
}

export function usePaymentRefund(storeId: string, paymentId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (amountPaise: number) =>
      api('post', '/stores/{storeId}/payments/{paymentId}/refund', {
        params: { path: { storeId, paymentId } },
        body: { amountPaise },
      }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['handover', storeId] }),
  });
}
