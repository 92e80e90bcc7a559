import { useState } from 'react';
import { Keyboard } from 'react-native';

import { formatRupees } from '@/core/money';
import { assessPayment } from '@/core/wallet';
import { useNow } from '@/hooks/useNow';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { useWallet } from '@/hooks/useWallet';
import { paymentText } from '@/i18n/wallet';
import { Button } from '@/ui/components/Button';
import { TopUpSheet } from '@/ui/payments/TopUpSheet';
import { getUnpayableReason } from '@/ui/payments/walletMessages';

interface PayButtonProps {
  amountPaise: number;
  label: string;
  onPay: () => void;
  /** Called when a top-up starts, to clear an error that names the old balance. */
  onTopUp: () => void;
  isBusy?: boolean;
  /** A reason of the screen's own not to pay. */
  disabledReason?: string;
}

/** Pays, offers a top-up of the shortfall, or says why neither is possible. */
export function PayButton({ amountPaise, label, onPay, isBusy, ...props }: PayButtonProps) {
  const wallet = useWallet();
  const now = useNow();
  const connectionReason = usePaymentDisabledReason();
  const [sheetAmountPaise, setSheetAmountPaise] = useState<number | null>(null);

  // While paying, the balance may already include this debit. Without a wallet the server decides.
  const assessment = wallet.data && !isBusy ? assessPayment(wallet.data, amountPaise, now) : null;
  const disabledReason =
    connectionReason ??
    props.disabledReason ??
    (assessment ? getUnpayableReason(assessment) : undefined);

  function openSheet(topUpPaise: number): void {
    Keyboard.dismiss();
    props.onTopUp();
    setSheetAmountPaise(topUpPaise);
  }

  return (
    <>
      {assessment?.kind === 'needsTopUp' && disabledReason === undefined ? (
        <Button
          label={paymentText.topUpAndContinue(formatRupees(assessment.topUpPaise))}
          onPress={() => openSheet(assessment.topUpPaise)}
        />
      ) : (
        <Button
          label={label}
          onPress={onPay}
          isBusy={isBusy}
          isDisabled={wallet.isPending}
          disabledReason={disabledReason}
        />
      )}
      {sheetAmountPaise !== null && (
        <TopUpSheet
          initialAmountPaise={sheetAmountPaise}
          onClose={() => setSheetAmountPaise(null)}
        />
      )}
    </>
  );
}
