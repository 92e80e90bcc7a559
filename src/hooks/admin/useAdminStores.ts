import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { NewStore } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export function useAdminStores(filter: { q: string; areaId?: string; overchargedOnly: boolean }) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'stores', filter],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/stores', { params: { query: { ...filter, cursor } } }),
    placeholderData: keepPreviousData,
  });
}

export function useAdminStore(storeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'store', storeId],
    queryFn: () => api('get', '/admin/stores/{storeId}', { params: { path: { storeId } } }),
    // The edit form waits for the fetch that each mount starts.
    staleTime: 0,
  });
}

/** Creates a store without `storeId`. An update leaves `areaId` and `affiliated` as they are. */
export function useSaveStore(storeId?: string) {
  const api = useApi();
  return useAdminMutation(({ areaId, affiliated, ...fields }: NewStore) =>
    storeId
      ? api('put', '/admin/stores/{storeId}', { params: { path: { storeId } }, body: fields })
      : api('post', '/admin/stores', { body: { ...fields, areaId, affiliated } }),
  );
}

export function useSetAffiliation(storeId: string) {
  const api = useApi();
  return useAdminMutation((affiliated: boolean) =>
    api('put', '/admin/stores/{storeId}/affiliation', {
      params: { path: { storeId } },
      body: { affiliated },
    }),
  );
}

export function useRotateStoreQr(storeId: string) {
  const api = useApi();
  return useAdminMutation(() =>
    api('post', '/admin/stores/{storeId}/qr-rotation', { params: { path: { storeId } } }),
  );
}

export function useAddStaff(storeId: string) {
  const api = useApi();
  return useAdminMutation((body: { phone: string }) =>
    api('post', '/admin/stores/{storeId}/staff', { params: { path: { storeId } }, body }),
  );
}

export function useRemoveStaff(storeId: string) {
  const api = useApi();
  return useAdminMutation((userId: string) =>
    api('delete', '/admin/stores/{storeId}/staff/{userId}', {
      params: { path: { storeId, userId } },
    }),
  );
}
