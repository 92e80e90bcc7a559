import { useQuery } from '@tanstack/react-query';

import type { CatalogueItem } from '@/api/schema';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

export interface Catalogue {
  items: CatalogueItem[];
  etag: string | null;
}

export function useStore(storeId: string) {
  const api = useApi();
  const point = useUserPoint();
  return useQuery({
    queryKey: ['store', storeId],
    queryFn: () =>
      api('get', '/stores/{storeId}', { params: { path: { storeId }, query: { ...point } } }),
    meta: { persist: true, usesPoint: true },
  });
}

/** A store's in-stock items. A refetch sends the ETag, so an unchanged catalogue has no body. */
export function useCatalogue(storeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['catalogue', storeId],
    async queryFn({ client, queryKey }): Promise<Catalogue> {
      const cachedCatalogue = client.getQueryData<Catalogue>(queryKey);
      let etag: string | null = null;
      const page = await api('get', '/stores/{storeId}/catalogue', {
        params: {
          path: { storeId },
          header: { 'if-none-match': cachedCatalogue?.etag ?? undefined },
        },
        middleware: [{ onResponse: ({ response }) => void (etag = response.headers.get('ETag')) }],
      });
      // A 304 response has no page.
      return cachedCatalogue && !page ? cachedCatalogue : { items: page.items, etag };
    },
    staleTime: 0,
    meta: { persist: true },
  });
}
