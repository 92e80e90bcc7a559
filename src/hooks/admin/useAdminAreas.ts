import { useQuery } from '@tanstack/react-query';

import type { AreaChange, ClosureRequest } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { useApi } from '@/providers/ServicesProvider';

export function useAdminAreas() {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'areas'],
    queryFn: async () => (await api('get', '/admin/areas')).items,
  });
}

export function useUpdateArea(areaId: string) {
  const api = useApi();
  return useAdminMutation((body: AreaChange) =>
    api('patch', '/admin/areas/{areaId}', { params: { path: { areaId } }, body }),
  );
}

export function useAddClosure(areaId: string) {
  const api = useApi();
  return useAdminMutation((body: ClosureRequest) =>
    api('post', '/admin/areas/{areaId}/closures', { params: { path: { areaId } }, body }),
  );
}

export function useEndClosure(areaId: string) {
  const api = useApi();
  return useAdminMutation((closureId: string) =>
    api('delete', '/admin/areas/{areaId}/closures/{closureId}', {
      params: { path: { areaId, closureId } },
    }),
  );
}
