import { useState } from 'react';

import { useCreateTopUp } from '@/hooks/useTopUp';
import { useWallet } from '@/hooks/useWallet';
import { topUpText } from '@/i18n/wallet';
import { QueryView } from '@/ui/components/QueryView';
import { Sheet } from '@/ui/components/Sheet';
import { TopUpForm } from '@/ui/payments/TopUpForm';
import { TopUpProgress } from '@/ui/payments/TopUpProgress';

interface TopUpSheetProps {
  initialAmountPaise?: number;
  /** Starts at the state of this top-up instead of the form. */
  initialTopUpId?: string;
  onClose: () => void;
}

/** The amount, the provider's page, and the outcome. */
export function TopUpSheet({ initialAmountPaise, initialTopUpId, onClose }: TopUpSheetProps) {
  const wallet = useWallet();
  const creation = useCreateTopUp();
  const [amountPaise, setAmountPaise] = useState(initialAmountPaise);
  const [topUpId, setTopUpId] = useState(initialTopUpId);

  function returnToForm(failedAmountPaise: number): void {
    creation.reset();
    setAmountPaise(failedAmountPaise);
    setTopUpId(undefined);
  }

  return (
    <Sheet title={topUpText.title} onClose={onClose} isBusy={creation.isPending}>
      {topUpId ? (
        <TopUpProgress
          topUpId={topUpId}
          opensPaymentPage={topUpId === creation.data}
          onRetry={returnToForm}
          onClose={onClose}
        />
      ) : (
        <QueryView query={wallet}>
          {(data) => (
            <TopUpForm
              wallet={data}
              initialAmountPaise={amountPaise}
              isBusy={creation.isPending}
              error={creation.error}
              onSubmit={(amount) => creation.mutate(amount, { onSuccess: (id) => setTopUpId(id) })}
              onResume={setTopUpId}
            />
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
