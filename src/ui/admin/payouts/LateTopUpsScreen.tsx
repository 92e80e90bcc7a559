import { router } from 'expo-router';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useState } from 'react';

import type { LateTopUpView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useLateTopUps, useRecordTopUpRefund } from '@/hooks/admin/useLateTopUps';
import { flattenPages } from '@/hooks/pagination';
import { payoutText, lateTopUpText as text } from '@/i18n/admin/payouts';
import { formatPerson } from '@/i18n/admin/people';
import { formatNearbyTime, joinDetails } from '@/i18n/format';
import { usePrompts } from '@/providers/PromptsContext';
import { BankTransferSheet } from '@/ui/admin/shared/BankTransferSheet';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Typography } from '@/ui/components/Typography';

type RefundStatus = keyof typeof text.statuses;

const STATUS_OPTIONS = (['pending', 'refunded'] as const).map((value) => ({
  value,
  label: text.statuses[value],
}));

function describeTopUp(topUp: LateTopUpView) {
  return {
    title: formatPerson(topUp),
    subtitle: joinDetails(
      text.paidAt(formatNearbyTime(topUp.lateSuccessAt)),
      topUp.refundReference && payoutText.reference(topUp.refundReference),
    ),
  };
}

function RefundSheet({ topUp, onClose }: { topUp: LateTopUpView; onClose: () => void }) {
  const { showToast } = usePrompts();
  const recordRefund = useRecordTopUpRefund(topUp.id);
  const paymentReference = (
    <Typography selectable variant="caption" color="textSecondary">
      {text.paymentReference(topUp.id)}
    </Typography>
  );

  function finishRefund(): void {
    showToast(text.refundRecorded);
    onClose();
  }

  return (
    <BankTransferSheet
      title={text.recordRefund}
      payee={{ ...describeTopUp(topUp), children: paymentReference }}
      amountPaise={topUp.amountPaise}
      mutation={recordRefund}
      onSubmit={(transfer) => recordRefund.mutate(transfer, { onSuccess: finishRefund })}
      onClose={onClose}
    />
  );
}

export function LateTopUpsScreen() {
  const [status, setStatus] = useState<RefundStatus>('pending');
  const [selectedTopUp, setSelectedTopUp] = useState<LateTopUpView | null>(null);
  const topUpsQuery = useLateTopUps(status === 'refunded');

  function renderTopUp(topUp: LateTopUpView) {
    return (
      <ListRow
        {...describeTopUp(topUp)}
        trailing={
          <>
            <Typography variant="amount">{formatRupees(topUp.amountPaise)}</Typography>
            {!topUp.refundedAt && (
              <Typography variant="captionStrong" color="primary">
                {text.recordRefund}
              </Typography>
            )}
          </>
        }
        onPress={() =>
          topUp.refundedAt ? router.push(`/admin/user/${topUp.userId}`) : setSelectedTopUp(topUp)
        }
      />
    );
  }

  return (
    <Screen title={text.title}>
      <QueryList
        query={topUpsQuery}
        header={
          <>
            <Notice tone="neutral" title={text.explanation} />
            <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        getItems={(data) => flattenPages(data)}
        getKey={(topUp) => topUp.id}
        renderRow={renderTopUp}
        empty={<MessageView icon={TimerOff} title={text.empty[status]} />}
      />
      {selectedTopUp && (
        <RefundSheet topUp={selectedTopUp} onClose={() => setSelectedTopUp(null)} />
      )}
    </Screen>
  );
}
