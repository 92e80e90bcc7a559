import { useMutation } from '@tanstack/react-query';

import type { SpendingLimitsView, WalletView } from '@/api/schema';
import { WALLET_SUMMARY_KEY } from '@/hooks/useWallet';
import { useServices } from '@/providers/ServicesProvider';

function useLimitsMutation<Input>(sendChange: (input: Input) => Promise<SpendingLimitsView>) {
  const { queryClient } = useServices();
  return useMutation({
    mutationFn: sendChange,
    onSuccess(limits) {
      queryClient.setQueryData<WalletView>(
        WALLET_SUMMARY_KEY,
        (wallet) => wallet && { ...wallet, limits },
      );
    },
    // A change whose response was lost may have been applied.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: WALLET_SUMMARY_KEY });
    },
  });
}

/** Null removes the limit. Sending the current limit cancels a pending raise. */
export function useSetSpendingLimit() {
  const { api } = useServices();
  return useLimitsMutation((monthlyLimitPaise: number | null) =>
    api('put', '/wallet/spending-limit', { body: { monthlyLimitPaise } }),
  );
}

export function useStartExclusion() {
  const { api, queryClient } = useServices();
  return useLimitsMutation(async (days: number) => {
    const limits = await api('post', '/wallet/self-exclusion', { body: { days } });
    // The exclusion declines the gifts that were waiting.
    void queryClient.invalidateQueries({ queryKey: ['gifts'] });
    return limits;
  });
}
