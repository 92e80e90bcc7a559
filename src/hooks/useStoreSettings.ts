import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PauseRequest, StoreSettings, WeeklyInterval } from '@/api/schema';
import { useApi } from '@/providers/ServicesProvider';

export function useStoreSettings(storeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['handover', storeId, 'settings'],
    queryFn: () => api('get', '/stores/{storeId}/settings', { params: { path: { storeId } } }),
    meta: { persist: true },
  });
}

export function usePaymentQr(storeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['handover', storeId, 'payment-qr'],
    queryFn: () => api('get', '/stores/{storeId}/payment-qr', { params: { path: { storeId } } }),
    // An admin can rotate the token at any time.
    staleTime: 0,
    meta: { persist: true },
  });
}

/** The changes to when the store is open. Each can cancel orders in the queue. */
export function useScheduleChanges(storeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { storeId } };

  function cacheSettings(settings: StoreSettings): void {
    queryClient.setQueryData(['handover', storeId, 'settings'], settings);
    void queryClient.invalidateQueries({ queryKey: ['handover', storeId] });
  }

  return {
    saveHours: useMutation({
      mutationFn: (hours: WeeklyInterval[]) =>
        api('put', '/stores/{storeId}/hours', { params, body: { hours } }),
      onSuccess: ({ settings }) => cacheSettings(settings),
    }),
    pauseStore: useMutation({
      mutationFn: (body: PauseRequest) => api('put', '/stores/{storeId}/pause', { params, body }),
      onSuccess: ({ settings }) => cacheSettings(settings),
    }),
    resumeStore: useMutation({
      mutationFn: () => api('delete', '/stores/{storeId}/pause', { params }),
      onSuccess: cacheSettings,
    }),
  };
}
