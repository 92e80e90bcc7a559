import IdCard from 'lucide-react-native/icons/id-card';
import { useState } from 'react';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import { useHandoverConfirmation, type PresentedCode } from '@/hooks/useHandover';
import { useStoreCancellation } from '@/hooks/useOrderQueue';
import { commonText } from '@/i18n/common';
import { handoverText as text } from '@/i18n/handover';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { CodePlate } from '@/ui/components/CodePlate';
import { Column, Row } from '@/ui/components/Layout';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { Sheet } from '@/ui/components/Sheet';
import { CancellationForm } from '@/ui/handover/CancellationForm';
import { AmountLine, PackingList } from '@/ui/handover/OrderContents';

interface HandoverSheetProps {
  storeId: string;
  handover: PresentedCode;
  onClose: () => void;
}

export function HandoverSheet({ storeId, handover, onClose }: HandoverSheetProps) {
  const { showToast } = usePrompts();
  const confirmation = useHandoverConfirmation(storeId);
  const cancellation = useStoreCancellation(storeId, handover.id);
  const [isCancelling, setIsCancelling] = useState(false);
  const [hasLostResponse, setHasLostResponse] = useState(false);
  const isGift = handover.kind === 'gift';
  const title = handover.orderNumber === null ? text.gift : text.order(handover.orderNumber);
  const isRefused = isRefusal(confirmation.error);
  const isRecordedEarlier =
    hasLostResponse && hasErrorCode(confirmation.error, 'order_collected', 'gift_redeemed');

  function closeWithMessage(message: string): void {
    showToast(message);
    onClose();
  }

  function confirmHandover(): void {
    confirmation.mutate(handover, {
      onSuccess: () => closeWithMessage(text.handedOver(title)),
      onError: (error) => setHasLostResponse(hasLostResponse || !isRefusal(error)),
    });
  }

  const details = (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <AmountLine
          label={isGift ? text.giftEarns : text.paidInFull}
          amountPaise={handover.amountPaise}
        />
        <CodePlate code={handover.code} />
      </Row>
      <PackingList items={handover.items} />
      <Notice icon={IdCard} title={text.checkId(handover.minAge)} />
      {isRecordedEarlier ? (
        <Notice tone="success" {...text.recordedEarlier} />
      ) : (
        <ErrorNotice error={confirmation.error} />
      )}
      {hasLostResponse && !isRefused && <Notice {...text.unconfirmed} />}
      {isRefused ? (
        <Button label={commonText.done} onPress={onClose} />
      ) : (
        <Column gap="xs">
          <Button label={text.handOver} isBusy={confirmation.isPending} onPress={confirmHandover} />
          <Button
            label={text.cannotHandOver}
            variant="destructive"
            // After a lost response the handover may already be recorded.
            isDisabled={confirmation.isPending || hasLostResponse}
            onPress={() => (isGift ? closeWithMessage(text.giftStaysValid) : setIsCancelling(true))}
          />
        </Column>
      )}
    </>
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isBusy={confirmation.isPending || cancellation.isPending}
    >
      {isCancelling ? (
        <CancellationForm
          order={{ items: handover.items, totalPaise: handover.amountPaise }}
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
