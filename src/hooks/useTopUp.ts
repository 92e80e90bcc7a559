import { useMutation, useQuery } from '@tanstack/react-query';

import { usePayment } from '@/hooks/usePayment';
import { WALLET_SUMMARY_KEY, WALLET_TRANSACTIONS_KEY } from '@/hooks/useWallet';
import { useAdapters, useServices } from '@/providers/ServicesProvider';

const POLL_INTERVAL_MS = 2_000;

/** Reserves an amount against the caps. The user then pays it on the provider's page. */
export function useCreateTopUp() {
  const { api } = useServices();
  return usePayment('topup', (amountPaise: number, header) =>
    api('post', '/wallet/topups', { params: { header }, body: { amountPaise } }),
  );
}

/** Polls while the top-up is pending; the server fails it at `expiresAt`. */
export function useTopUp(topUpId: string) {
  const { api, queryClient } = useServices();
  return useQuery({
    queryKey: ['wallet', 'top-up', topUpId],
    async queryFn() {
      const topUp = await api('get', '/wallet/topups/{topUpId}', { params: { path: { topUpId } } });
      // The outcome is never shown beside the balance from before it.
      if (topUp.status !== 'pending') {
        void queryClient.invalidateQueries({ queryKey: WALLET_TRANSACTIONS_KEY });
        await queryClient.invalidateQueries({ queryKey: WALLET_SUMMARY_KEY });
      }
      return topUp;
    },
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !state.data || state.data.status === 'pending' ? POLL_INTERVAL_MS : false,
  });
}

/** Success means only that the page opened; `useTopUp` tells whether the user paid. */
export function useOpenPaymentPage() {
  const { links } = useAdapters();
  return useMutation({ mutationFn: (url: string) => links.openPaymentPage(url) });
}
