import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import type { VerifyRequest } from '@/api/schema';
import { useServices } from '@/providers/ServicesProvider';

/** Its result is the number and the time of the request. */
export function useRequestSignInCode() {
  const { api } = useServices();
  return useMutation({
    async mutationFn(phone: string) {
      await api('post', '/auth/request-code', { body: { phone } }).catch(ignoreRecentCode);
      return { phone, sentAt: Date.now() };
    },
  });
}

/** A code that was sent moments ago is still valid, so the user can go on to enter it. */
export function ignoreRecentCode(error: unknown): void {
  if (!hasErrorCode(error, 'resend_too_soon')) throw error;
}

export function useVerifySignInCode() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async (body: VerifyRequest) =>
      session.start(await api('post', '/auth/verify', { body })),
  });
}
