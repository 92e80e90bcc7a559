import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

export type ProductStoreSort = 'distance' | 'price';

/** A drink with its sizes and prices in `areaId`, by default the area that the user browses. */
export function useProduct(productId: string, areaId?: string) {
  const api = useApi();
  const area = useArea();
  const query = { areaId: areaId ?? area.id };
  return useQuery({
    queryKey: ['product', productId, query],
    queryFn: () => api('get', '/products/{productId}', { params: { path: { productId }, query } }),
    meta: { persist: true },
  });
}

/** The stores of the user's area that have the product in stock. */
export function useProductStores(productId: string, sort: ProductStoreSort) {
  const api = useApi();
  const point = useUserPoint();
  const filters = { areaId: useArea().id, sort };
  return useInfiniteQuery({
    queryKey: ['product-stores', productId, filters],
    queryFn: ({ pageParam }) =>
      api('get', '/products/{productId}/stores', {
        params: { path: { productId }, query: { ...filters, ...point, cursor: pageParam } },
      }),
    ...CURSOR_PAGINATION,
    // Another order keeps the rows while it loads; another product's prices must not show.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === productId ? previousData : undefined,
    meta: { persist: true, usesPoint: true },
  });
}
