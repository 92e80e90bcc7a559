import type { ReactNode } from 'react';

import type { CartLine } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { formatVolume } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { ProductTile } from '@/ui/components/Bottle';
import { ListRow } from '@/ui/components/ListRow';
import { Typography } from '@/ui/components/Typography';

const TILE_SIZE = 44;

interface OrderLineRowProps {
  line: CartLine;
  /** Replaces the line's amount. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function OrderLineRow({ line, trailing, children }: OrderLineRowProps) {
  const amount = formatRupees(line.qty * line.pricePaise);
  return (
    <ListRow
      title={line.name}
      leading={<ProductTile genre={line.genre} name={line.name} size={TILE_SIZE} />}
      subtitle={ordersText.detail.quantity(formatVolume(line.volumeMl), line.qty)}
      trailing={trailing ?? <Typography variant="amountLight">{amount}</Typography>}
    >
      {children}
    </ListRow>
  );
}
