import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useApi } from '@/providers/ServicesProvider';

export function useAdminFeedback() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'feedback'],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/feedback', { params: { query: { cursor } } }),
  });
}

export function useFeedbackSummary() {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'feedback-summary'],
    queryFn: () => api('get', '/admin/feedback/summary'),
  });
}
