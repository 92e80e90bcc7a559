import { useMutation, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import type { Handover } from '@/api/schema';
import { useNow } from '@/hooks/useNow';
import { useOrderQueue } from '@/hooks/useOrderQueue';
import { useApi } from '@/providers/ServicesProvider';
import { playHaptic } from '@/services/haptics';

const LOCK_CHECK_INTERVAL_MS = 5_000;

export type PresentedCode = Handover & { code: string };

/** The first step of a handover: what a pickup or gift code is for. */
export function useCodeLookUp(storeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code: string): Promise<PresentedCode> {
      const handover = await api('post', '/stores/{storeId}/handover/look-up', {
        params: { path: { storeId } },
        body: { code },
      });
      return { ...handover, code };
    },
    async onError(error) {
      playHaptic('error');
      if (hasErrorCode(error, 'handover_locked')) {
        await queryClient.invalidateQueries({ queryKey: ['handover', storeId, 'queue'] });
      }
    },
  });
}

/** The second step, after which the store earns the amount. */
export function useHandoverConfirmation(storeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ kind, code }: PresentedCode) =>
      kind === 'gift'
        ? api('post', '/gifts/redeem', { body: { storeId, code } })
        : api('post', '/stores/{storeId}/handover/collect', {
            params: { path: { storeId } },
            body: { code },
          }),
    onSuccess: () => playHaptic('success'),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['handover', storeId] }),
  });
}

/** When the lock after five failed entries ends; null while codes can be entered. */
export function useEntryLockEnd(storeId: string): string | null {
  const lockEnd = useOrderQueue(storeId).data?.entryLockedUntil;
  const now = useNow(LOCK_CHECK_INTERVAL_MS);
  return lockEnd && Date.parse(lockEnd) > now ? lockEnd : null;
}
