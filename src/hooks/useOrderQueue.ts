import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { QueuedOrder, StoreCancellation } from '@/api/schema';
import { useApi } from '@/providers/ServicesProvider';

const PAGE_SIZE = 100;

/** Every open order of the store: those to prepare first, and the oldest first within a status. */
export function useOrderQueue(storeId: string) {
  const api = useApi();
  const fetchPage = (cursor?: string) =>
    api('get', '/stores/{storeId}/orders', {
      params: { path: { storeId }, query: { cursor, limit: PAGE_SIZE } },
    });
  return useQuery({
    queryKey: ['handover', storeId, 'queue'],
    async queryFn() {
      let page = await fetchPage();
      const orders: QueuedOrder[] = [...page.items];
      while (page.nextCursor) {
        page = await fetchPage(page.nextCursor);
        orders.push(...page.items);
      }
      orders.reverse();
      const paidOrders = orders.filter(({ status }) => status === 'Paid');
      const readyOrders = orders.filter(({ status }) => status === 'Ready');
      return {
        orders: [...paidOrders, ...readyOrders],
        paidCount: paidOrders.length,
        readyCount: readyOrders.length,
        entryLockedUntil: page.entryLockedUntil,
      };
    },
    meta: { persist: true },
  });
}

export function useMarkOrderReady(storeId: string, orderId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api('post', '/stores/{storeId}/orders/{orderId}/ready', {
        params: { path: { storeId, orderId } },
      }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['handover', storeId, 'queue'] }),
  });
}

export function useStoreCancellation(storeId: string, orderId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: StoreCancellation) =>
      api('post', '/stores/{storeId}/orders/{orderId}/cancel', {
        params: { path: { storeId, orderId } },
        body,
      }),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['handover', storeId] });
      void queryClient.invalidateQueries({ queryKey: ['stock', storeId] });
    },
  });
}
