import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import type { QueuedOrder } from '@/api/schema';
import { useMarkOrderReady, useStoreCancellation } from '@/hooks/useOrderQueue';
import { formatNearbyTime } from '@/i18n/format';
import { handoverText as text } from '@/i18n/handover';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { Sheet } from '@/ui/components/Sheet';
import { CancellationForm } from '@/ui/handover/CancellationForm';
import { AmountLine, PackingList } from '@/ui/handover/OrderContents';

interface QueuedOrderSheetProps {
  storeId: string;
  order: QueuedOrder;
  onClose: () => void;
}

export function QueuedOrderSheet({ storeId, order, onClose }: QueuedOrderSheetProps) {
  const { showToast } = usePrompts();
  const markReady = useMarkOrderReady(storeId, order.id);
  const cancellation = useStoreCancellation(storeId, order.id);
  const [isCancelling, setIsCancelling] = useState(false);

  function markOrderReady(): void {
    markReady.mutate(undefined, {
      onSuccess() {
        showToast(text.markedReady(order.number));
        onClose();
      },
    });
  }

  const details = (
    <>
      <AmountLine label={text.paidInFull} amountPaise={order.totalPaise} />
      <PackingList items={order.items} />
      <Notice
        tone="neutral"
        icon={Clock}
        title={`${text.needsCode} ${text.expires(formatNearbyTime(order.expiresAt))}`}
      />
      <ErrorNotice error={markReady.error} />
      <Column gap="xs">
        {order.status === 'Paid' && (
          <Button label={text.markReady} isBusy={markReady.isPending} onPress={markOrderReady} />
        )}
        <Button
          label={text.cancellation.open}
          variant="destructive"
          isDisabled={markReady.isPending}
          onPress={() => setIsCancelling(true)}
        />
      </Column>
    </>
  );

  return (
    <Sheet
      title={text.order(order.number)}
      onClose={onClose}
      isBusy={markReady.isPending || cancellation.isPending}
    >
      {isCancelling ? (
        <CancellationForm
          order={order}
          cancellation={cancellation}
          onCancelled={onClose}
          onKeep={() => setIsCancelling(false)}
        />
      ) : (
        details
      )}
    </Sheet>
  );
}
