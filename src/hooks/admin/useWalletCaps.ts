import { useQuery } from '@tanstack/react-query';

import type { WalletCapAmounts } from '@/api/schema';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { useApi } from '@/providers/ServicesProvider';

export function useWalletCaps() {
  const api = useApi();
  return useQuery({
    queryKey: ['admin', 'wallet-caps'],
    queryFn: () => api('get', '/admin/wallet-caps'),
    // A form must not start from a cached value.
    gcTime: 0,
  });
}

export function useSaveWalletCaps() {
  const api = useApi();
  return useAdminMutation((body: WalletCapAmounts) => api('put', '/admin/wallet-caps', { body }));
}
