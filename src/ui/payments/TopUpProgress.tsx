import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';

import type { TopUpView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { usePaymentDisabledReason } from '@/hooks/usePayment';
import { useOpenPaymentPage, useTopUp } from '@/hooks/useTopUp';
import { useWallet } from '@/hooks/useWallet';
import { commonText } from '@/i18n/common';
import { formatDate, formatTime } from '@/i18n/format';
import { topUpText as text } from '@/i18n/wallet';
import { Button } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { AmountStatus } from '@/ui/payments/AmountStatus';

interface TopUpStateProps {
  topUp: TopUpView;
  /** Opens the provider's page without a press, as soon as its URL is known. */
  opensPaymentPage: boolean;
  onRetry: (amountPaise: number) => void;
  onClose: () => void;
}

function PendingTopUp({ topUp, opensPaymentPage }: TopUpStateProps) {
  const { paymentUrl } = topUp;
  const { mutate: openPage, isError } = useOpenPaymentPage();
  const disabledReason = usePaymentDisabledReason();

  useEffect(() => {
    if (opensPaymentPage && paymentUrl) openPage(paymentUrl);
  }, [openPage, opensPaymentPage, paymentUrl]);

  return (
    <>
      <AmountStatus
        icon={Clock}
        tone="warning"
        amountPaise={topUp.amountPaise}
        title={text.pendingTitle}
        message={text.pendingMessage(formatTime(topUp.expiresAt))}
      />
      {isError && <Notice tone="error" title={text.pageFailed} />}
      <Button
        label={text.openPage}
        onPress={() => paymentUrl && openPage(paymentUrl)}
        disabledReason={disabledReason ?? (paymentUrl ? undefined : text.preparingPage)}
      />
    </>
  );
}

function CompletedTopUp({ topUp, onClose }: TopUpStateProps) {
  const wallet = useWallet().data;
  return (
    <>
      <AmountStatus
        icon={Check}
        tone="success"
        amountPaise={topUp.amountPaise}
        title={text.doneTitle}
        message={wallet && text.doneMessage(formatRupees(wallet.balancePaise))}
      />
      <Button label={commonText.done} onPress={onClose} />
    </>
  );
}

function describeFailure({ lateSuccessAt, refundedAt }: TopUpView): string {
  if (refundedAt) return text.returnedMessage(formatDate(refundedAt));
  return lateSuccessAt ? text.lateMessage : text.failedMessage;
}

function FailedTopUp({ topUp, onRetry }: TopUpStateProps) {
  return (
    <>
      <AmountStatus
        icon={X}
        tone="error"
        amountPaise={topUp.amountPaise}
        title={text.failedTitle}
        message={describeFailure(topUp)}
      />
      <Button label={commonText.retry} onPress={() => onRetry(topUp.amountPaise)} />
    </>
  );
}

const STATE_VIEWS = { pending: PendingTopUp, done: CompletedTopUp, failed: FailedTopUp };

type TopUpProgressProps = Omit<TopUpStateProps, 'topUp'> & { topUpId: string };

export function TopUpProgress({ topUpId, ...props }: TopUpProgressProps) {
  return (
    <QueryView query={useTopUp(topUpId)}>
      {(topUp) => {
        const StateView = STATE_VIEWS[topUp.status];
        return <StateView topUp={topUp} {...props} />;
      }}
    </QueryView>
  );
}
