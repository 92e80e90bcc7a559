import type { OrderLine } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { handoverText as text } from '@/i18n/handover';
import { RowCard } from '@/ui/components/Card';
import { ProductRow } from '@/ui/components/ProductRow';
import { Typography } from '@/ui/components/Typography';

export function AmountLine({ label, amountPaise }: { label: string; amountPaise: number }) {
  return (
    <Typography color="textSecondary">
      <Typography variant="label" color="success">
        {label}
      </Typography>
      {` · ${formatRupees(amountPaise)}`}
    </Typography>
  );
}

/** What to pack, with quantities that can be read at arm's length. */
export function PackingList({ items }: { items: OrderLine[] }) {
  return (
    <RowCard>
      {items.map((line) => (
        <ProductRow
          key={line.productId}
          product={line}
          trailing={
            <Typography variant="title" role={undefined}>
              {text.quantity(line.qty)}
            </Typography>
          }
        />
      ))}
    </RowCard>
  );
}
