import type { QueuedOrder } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useNow } from '@/hooks/useNow';
import { useMarkOrderReady } from '@/hooks/useOrderQueue';
import { getErrorText } from '@/i18n/errors';
import { formatElapsedTime, joinDetails } from '@/i18n/format';
import { handoverText as text } from '@/i18n/handover';
import { usePrompts } from '@/providers/PromptsContext';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { ListRow } from '@/ui/components/ListRow';

interface QueuedOrderRowProps {
  storeId: string;
  order: QueuedOrder;
  onPress: () => void;
}

export function QueuedOrderRow({ storeId, order, onPress }: QueuedOrderRowProps) {
  const { showToast } = usePrompts();
  const markReady = useMarkOrderReady(storeId, order.id);
  const now = useNow();
  const drinkCount = order.items.reduce((count, line) => count + line.qty, 0);
  const isReady = order.status === 'Ready';

  async function markOrderReady(): Promise<void> {
    // The row can unmount when the queue changes, and the callbacks of `mutate` would be dropped.
    try {
      await markReady.mutateAsync();
      showToast(text.markedReady(order.number));
    } catch (error) {
      showToast(getErrorText(error));
    }
  }

  return (
    <ListRow
      title={joinDetails(text.order(order.number), formatRupees(order.totalPaise))}
      subtitle={joinDetails(text.drinkCount(drinkCount), formatElapsedTime(order.createdAt, now))}
      onPress={onPress}
      trailing={isReady && <Badge label={text.ready} tone="success" />}
      action={
        !isReady && (
          <Button
            label={text.markReady}
            accessibilityLabel={text.markOrderReady(order.number)}
            variant="secondary"
            isCompact
            isBusy={markReady.isPending}
            onPress={markOrderReady}
          />
        )
      }
    />
  );
}
