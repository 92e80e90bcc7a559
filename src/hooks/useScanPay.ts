import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { ApiRequest } from '@/api/client';
import type { ScanPayRequest } from '@/api/schema';
import { usePayment } from '@/hooks/usePayment';
import { useServices } from '@/providers/ServicesProvider';
import { playHaptic } from '@/services/haptics';

const getReceiptKey = (paymentId: string) => ['wallet', 'receipt', paymentId];

function createPayeeQuery(api: ApiRequest, qrText: string) {
  return queryOptions({
    queryKey: ['payee', qrText],
    queryFn: () => api('post', '/scanpay/resolve', { body: { qrText } }),
  });
}

/** Asks the server about every scan, and caches the store for `usePayee`. */
export function useResolveQr() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (qrText: string) =>
      queryClient.fetchQuery({ ...createPayeeQuery(api, qrText), staleTime: 0 }),
    onError: () => playHaptic('error'),
  });
}

/** The store that `qrText` pays. */
export function usePayee(qrText: string) {
  return useQuery(createPayeeQuery(useServices().api, qrText));
}

export function usePayStore() {
  const { api, queryClient } = useServices();
  return usePayment('scanpay', async (body: ScanPayRequest, header) => {
    const receipt = await api('post', '/scanpay', { params: { header }, body });
    queryClient.setQueryData(getReceiptKey(receipt.id), receipt);
    return receipt;
  });
}

export function useReceipt(paymentId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: getReceiptKey(paymentId),
    queryFn: () => api('get', '/scanpay/{paymentId}', { params: { path: { paymentId } } }),
    meta: { persist: true },
  });
}
