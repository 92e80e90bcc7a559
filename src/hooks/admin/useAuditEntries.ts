import { useInfiniteQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export interface AuditFilter {
  actorId?: string;
  targetId?: string;
}

export function useAuditEntries(filter: AuditFilter) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'audit-entries', filter],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/audit-entries', { params: { query: { ...filter, cursor } } }),
  });
}
