import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useServices } from '@/providers/ServicesProvider';

export const WALLET_SUMMARY_KEY = ['wallet', 'summary'];
export const WALLET_TRANSACTIONS_KEY = ['wallet', 'transactions'];

/** The balance, what the caps still allow, pending top-ups and the customer's own limits. */
export function useWallet() {
  const { api } = useServices();
  return useQuery({
    queryKey: WALLET_SUMMARY_KEY,
    queryFn: () => api('get', '/wallet'),
    meta: { persist: true },
  });
}

export function useWalletTransactions() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: WALLET_TRANSACTIONS_KEY,
    queryFn: ({ pageParam }) =>
      api('get', '/wallet/transactions', { params: { query: { cursor: pageParam } } }),
    ...CURSOR_PAGINATION,
    meta: { persist: true },
  });
}
