import type { OrderView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useConnectivityStatus } from '@/hooks/useConnectivity';
import { useCancelOrder } from '@/hooks/useOrders';
import { ordersText } from '@/i18n/orders';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { ErrorNotice } from '@/ui/components/Notice';

const text = ordersText.detail;

/** The button shows only while `isCancellable`; a refusal stays, to explain why it went. */
export function CancelOrderButton({
  order,
  isCancellable,
}: {
  order: OrderView;
  isCancellable: boolean;
}) {
  const { confirmAction } = usePrompts();
  const cancellation = useCancelOrder(order.id);
  const isOnline = useConnectivityStatus() === 'online';

  async function cancelOrder(): Promise<void> {
    const request = text.confirmCancellation(formatRupees(order.totalPaise));
    if (await confirmAction(request)) cancellation.mutate();
  }

  // After a lost response, the order turns out to be cancelled although the request failed.
  if (order.status === 'Cancelled') return null;
  return (
    <>
      <ErrorNotice error={cancellation.error} />
      {isCancellable && (
        <Button
          label={text.cancel}
          variant="destructive"
          isBusy={cancellation.isPending}
          disabledReason={isOnline ? undefined : text.cancelNeedsConnection}
          onPress={cancelOrder}
        />
      )}
    </>
  );
}
