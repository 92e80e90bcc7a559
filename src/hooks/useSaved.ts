import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useArea } from '@/hooks/useAreas';
import { useUserPoint } from '@/hooks/useUserPoint';
import { useApi } from '@/providers/ServicesProvider';

export type SavedKind = 'products' | 'stores';

/** With today's prices in the user's area. */
export function useSavedProducts() {
  const api = useApi();
  const query = { areaId: useArea().id };
  return useQuery({
    queryKey: ['saved', 'products', query],
    queryFn: async () => (await api('get', '/saved/products', { params: { query } })).items,
    meta: { persist: true },
  });
}

export function useSavedStores() {
  const api = useApi();
  const query = { ...useUserPoint() };
  return useQuery({
    queryKey: ['saved', 'stores'],
    queryFn: async () => (await api('get', '/saved/stores', { params: { query } })).items,
    meta: { persist: true, usesPoint: true },
  });
}

/** Stays pending until the saved list has been read again. */
export function useSetSaved(kind: SavedKind, id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(isSaved: boolean) {
      const method = isSaved ? 'put' : 'delete';
      if (kind === 'products') {
        await api(method, '/saved/products/{productId}', { params: { path: { productId: id } } });
      } else {
        await api(method, '/saved/stores/{storeId}', { params: { path: { storeId: id } } });
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['saved', kind] }),
  });
}
