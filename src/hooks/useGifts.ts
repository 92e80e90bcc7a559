import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { GiftRequest, ReceivedGift, ReceivedGiftDetail, SentGift } from '@/api/schema';
import { CURSOR_PAGINATION, flattenPages } from '@/hooks/pagination';
import { usePayment } from '@/hooks/usePayment';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

const SMS_POLL_INTERVAL_MS = 3_000;

/** The stores are absent while the gift is known only from the list. */
export type ReceivedGiftData = ReceivedGift &
  Partial<Pick<ReceivedGiftDetail, 'stores' | 'storeCount'>>;

interface GiftChoice {
  productId?: string;
  areaId: string;
  /** Takes precedence over `areaId`. */
  storeId?: string;
}

function useInvalidateGifts() {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: ['gifts'] });
}

/** The list includes the codes, so its cached copy keeps them readable offline. */
export function useReceivedGifts() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['gifts', 'received'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/gifts/received', { params: { query: { cursor } } }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}

export function useSentGifts() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['gifts', 'sent'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/gifts/sent', { params: { query: { cursor } } }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}

export function useUnseenGiftCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['gifts', 'unseen-count'],
    queryFn: () => api('get', '/gifts/unseen-count'),
  });
  return data?.count ?? 0;
}

/** One gift. Where the received list is newer than the detail, as it can be offline, it wins. */
export function useGift(giftId: string) {
  const api = useApi();
  const point = useUserPoint();
  const list = useReceivedGifts();
  const detail = useQuery({
    queryKey: ['gifts', 'detail', giftId],
    queryFn: (): Promise<SentGift | ReceivedGiftData> =>
      api('get', '/gifts/{giftId}', { params: { path: { giftId }, query: { ...point } } }),
    refetchInterval: ({ state: { data } }) =>
      data?.direction === 'sent' && data.smsStatus === 'pending' && SMS_POLL_INTERVAL_MS,
    meta: { persist: true, usesPoint: true },
  });
  const listedGift = list.data && flattenPages(list.data).find((gift) => gift.id === giftId);
  const isListNewer = listedGift !== undefined && list.dataUpdatedAt > detail.dataUpdatedAt;
  const data: typeof detail.data = isListNewer ? { ...detail.data, ...listedGift } : detail.data;
  return {
    data,
    dataUpdatedAt: isListNewer ? list.dataUpdatedAt : detail.dataUpdatedAt,
    error: detail.error,
    isFetching: detail.isFetching,
    refetch: detail.refetch,
  };
}

/** Marks the gift as seen when it is shown. After a failure it stays new until the next time. */
export function useMarkGiftSeen({ id, seen }: ReceivedGift): void {
  const api = useApi();
  const { mutate } = useMutation({
    mutationFn: (giftId: string) =>
      api('post', '/gifts/mark-seen', { body: { giftIds: [giftId] } }),
    onSuccess: useInvalidateGifts(),
  });
  useEffect(() => {
    if (!seen) mutate(id);
  }, [id, seen, mutate]);
}

export function useDeclineGift(giftId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api('post', '/gifts/{giftId}/decline', { params: { path: { giftId } } }),
    onSuccess: (gift) => queryClient.setQueryData(['gifts', 'detail', giftId], gift),
    onSettled: useInvalidateGifts(),
  });
}

/**
 * The price of a gift. It is never refetched in the background, so the amount that the sender saw
 * is the one that is sent; the server refuses it if it is out of date.
 */
export function useGiftQuote({ productId, areaId, storeId }: GiftChoice) {
  const api = useApi();
  return useQuery({
    queryKey: ['gift-quote', productId, areaId, storeId],
    queryFn: productId
      ? () => api('get', '/gifts/quote', { params: { query: { productId, areaId, storeId } } })
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSendGift() {
  const api = useApi();
  const invalidateGifts = useInvalidateGifts();
  return usePayment('gift', async (body: GiftRequest, header) => {
    const gift = await api('post', '/gifts', { body, params: { header } });
    invalidateGifts();
    return gift;
  });
}
