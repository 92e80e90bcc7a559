import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

export interface StoreFilters {
  openNow: boolean;
  affiliated: boolean;
}

/** The stores of the user's area, nearest first. */
export function useStores(filters: StoreFilters) {
  const api = useApi();
  const areaId = useArea().id;
  const point = useUserPoint();
  return useInfiniteQuery({
    queryKey: ['stores', areaId, filters],
    queryFn: ({ pageParam }) =>
      api('get', '/stores', {
        params: { query: { areaId, ...filters, ...point, cursor: pageParam } },
      }),
    ...CURSOR_PAGINATION,
    // Another filter keeps the rows while it loads; another area's stores must not show.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === areaId ? previousData : undefined,
    meta: { persist: true, usesPoint: true },
  });
}

export function useStorePins() {
  const api = useApi();
  const areaId = useArea().id;
  return useQuery({
    queryKey: ['store-pins', areaId],
    queryFn: async () => (await api('get', '/store-pins', { params: { query: { areaId } } })).items,
    meta: { persist: true },
  });
}
