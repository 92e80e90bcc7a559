import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/providers/ServicesProvider';

/** The server sends admins no event for new work, so their queues are polled. */
export const QUEUE_POLL_INTERVAL_MS = 30_000;

export function useAdminOverview() {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'overview'],
    queryFn: () => api('get', '/admin/overview'),
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
}
