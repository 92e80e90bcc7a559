import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ApiRequest } from '@/api/client';
import type { OrderView, PageOrderView, StoreSummary } from '@/api/schema';
import { CURSOR_PAGINATION, flattenPages } from '@/hooks/pagination';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

/** `store` is absent until the order's own request has succeeded once. */
export type Order = OrderView & { store?: StoreSummary };

export function getOrderKey(orderId: string) {
  return ['orders', 'detail', orderId];
}

async function fetchOpenOrders(api: ApiRequest): Promise<OrderView[]> {
  const orders: OrderView[] = [];
  let cursor: string | undefined;
  do {
    const query = { state: 'open', cursor } as const;
    const page: PageOrderView = await api('get', '/orders', { params: { query } });
    orders.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return orders;
}

/** Every Paid or Ready order, newest first. They are stored with their codes, for use offline. */
export function useOpenOrders() {
  const api = useApi();
  return useQuery({
    queryKey: ['orders', 'open'],
    queryFn: () => fetchOpenOrders(api),
    meta: { persist: true },
  });
}

export function usePastOrders() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['orders', 'past'],
    queryFn: ({ pageParam }) =>
      api('get', '/orders', { params: { query: { state: 'past', cursor: pageParam } } }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}

/** The open orders and then the past ones, as one paged list. Either part shows without the other. */
export function useAllOrders() {
  const open = useOpenOrders();
  const past = usePastOrders();
  const pastOrders = past.data ? flattenPages(past.data) : [];
  // An order that has just closed is in both lists until both are refetched.
  const pastIds = new Set(pastOrders.map((order) => order.id));
  const orders = [...(open.data ?? []).filter((order) => !pastIds.has(order.id)), ...pastOrders];
  const isComplete = open.data !== undefined && past.data !== undefined;
  return {
    data: isComplete || orders.length > 0 ? orders : undefined,
    dataUpdatedAt: open.dataUpdatedAt || past.dataUpdatedAt,
    error: open.error ?? past.error,
    isFetching: open.isFetching || past.isFetching,
    refetch: () => Promise.all([open.refetch(), past.refetch()]),
    hasNextPage: past.hasNextPage,
    isFetchingNextPage: past.isFetchingNextPage,
    fetchNextPage: past.fetchNextPage,
  };
}

/** One order. Its entry in the open list is used while that is the more recent of the two. */
export function useOrder(orderId: string) {
  const api = useApi();
  const point = useUserPoint();
  const openOrders = useOpenOrders();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery<Order>({
    queryKey: getOrderKey(orderId),
    queryFn: () =>
      api('get', '/orders/{orderId}', { params: { path: { orderId }, query: { ...point } } }),
    meta: { persist: true, usesPoint: true },
  });
  const detail = { data, dataUpdatedAt, error, isFetching, refetch };
  const listedOrder = openOrders.data?.find((order) => order.id === orderId);
  if (!listedOrder || openOrders.dataUpdatedAt <= dataUpdatedAt) return detail;
  const order: Order = { ...data, ...listedOrder };
  return { ...detail, data: order, dataUpdatedAt: openOrders.dataUpdatedAt };
}

export function useCancelOrder(orderId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api('post', '/orders/{orderId}/cancel', { params: { path: { orderId } } }),
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(orderId), order),
    // A refusal means that the status has changed, so the orders are refetched then too.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['orders'] });
      void queryClient.invalidateQueries({ queryKey: ['wallet'] });
    },
  });
}
