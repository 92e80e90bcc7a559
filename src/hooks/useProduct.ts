import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

export type ProductStoreSort = 'distance' | 'price';

/** A drink with its sizes and prices in the area that the user browses. */
export function useProduct(productId: string) {
  const api = useApi();
  const query = { areaId: useArea().id };
  return useQuery({
    queryKey: ['product', productId, query],
    queryFn: () => api('get', '/products/{productId}', { params: { path: { productId }, query } }),
    meta: { persist: true },
  });
}

/** The stores of `areaId` that have the product in stock, affiliated or not. */
export function useProductStores(productId: string, areaId: string, sort: ProductStoreSort) {
  const api = useApi();
  const point = useUserPoint();
  return useInfiniteQuery({
    queryKey: ['product-stores', productId, areaId, sort],
    queryFn: ({ pageParam }) =>
      api('get', '/products/{productId}/stores', {
        params: { path: { productId }, query: { areaId, sort, ...point, cursor: pageParam } },
      }),
    ...CURSOR_PAGINATION,
    // The rows stay while another `sort` loads, but not for another product or area.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === productId && previousQuery.queryKey[2] === areaId
        ? previousData
        : undefined,
    meta: { persist: true, usesPoint: true },
  });
}
