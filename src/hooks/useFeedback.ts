import { useMutation } from '@tanstack/react-query';

import type { FeedbackRequest } from '@/api/schema';
import { useApi } from '@/providers/ServicesProvider';

export function useSendFeedback() {
  const api = useApi();
  return useMutation({ mutationFn: (body: FeedbackRequest) => api('post', '/feedback', { body }) });
}
