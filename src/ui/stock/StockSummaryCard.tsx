import { useNow } from '@/hooks/useNow';
import { useStockConfirmation, useStockSummary } from '@/hooks/useStock';
import { formatElapsedTime } from '@/i18n/format';
import { stockText as text } from '@/i18n/stock';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { ErrorNotice } from '@/ui/components/Notice';

export function StockSummaryCard({ storeId }: { storeId: string }) {
  const { showToast } = usePrompts();
  const summary = useStockSummary(storeId).data;
  const confirmation = useStockConfirmation(storeId);
  const now = useNow();
  if (!summary || summary.itemCount === 0) return null;
  const { inStockCount, itemCount, stockConfirmedAt } = summary;
  return (
    <>
      <RowCard>
        <ListRow
          title={text.summary(inStockCount, itemCount)}
          subtitle={
            stockConfirmedAt
              ? text.confirmedAt(formatElapsedTime(stockConfirmedAt, now))
              : text.neverConfirmed
          }
          action={
            <Button
              label={text.confirmAll}
              isCompact
              isBusy={confirmation.isPending}
              onPress={() =>
                confirmation.mutate(undefined, { onSuccess: () => showToast(text.confirmed) })
              }
            />
          }
        />
      </RowCard>
      <ErrorNotice error={confirmation.error} />
    </>
  );
}
