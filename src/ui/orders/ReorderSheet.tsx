import { router } from 'expo-router';

import type { StoreSummary } from '@/api/schema';
import {
  computeTotalPaise,
  createCart,
  type CartLine,
  type LineChange,
  type RepricedLines,
} from '@/core/cart';
import { formatRupees } from '@/core/money';
import { useCart } from '@/hooks/useCart';
import { useRepricedLines } from '@/hooks/useComparison';
import { ordersText } from '@/i18n/orders';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { QueryView } from '@/ui/components/QueryView';
import { Sheet } from '@/ui/components/Sheet';
import { SummaryLine } from '@/ui/components/SummaryLine';
import { Typography } from '@/ui/components/Typography';
import { OrderLineRow } from '@/ui/orders/OrderLineRow';

const text = ordersText.reorder;

function RepricedLineRow({ line, change }: { line: CartLine; change: LineChange | undefined }) {
  if (!change) return <OrderLineRow line={line} />;
  if (change.newPricePaise === null) {
    return <OrderLineRow line={line} trailing={<Badge tone="error" label={text.outOfStock} />} />;
  }
  return (
    <OrderLineRow line={{ ...line, pricePaise: change.newPricePaise }}>
      <Typography variant="detailStrong" color="warning">
        {text.newPrice(formatRupees(line.pricePaise), formatRupees(change.newPricePaise))}
      </Typography>
    </OrderLineRow>
  );
}

interface ReorderSheetProps {
  store: StoreSummary;
  orderedLines: CartLine[];
  onClose: () => void;
}

/** Shows a past order at today's prices and stock, and makes it the cart. */
export function ReorderSheet({ store, orderedLines, onClose }: ReorderSheetProps) {
  const [cart, setCart] = useCart();
  const repricedLines = useRepricedLines(store, orderedLines);

  function openStore(): void {
    onClose();
    router.push(`/store/${store.id}`);
  }

  function fillCart(lines: CartLine[]): void {
    onClose();
    void setCart(createCart(store, lines));
    router.push('/cart');
  }

  function renderNextStep({ lines }: RepricedLines) {
    if (lines.length === 0) {
      return (
        <>
          <Notice title={text.nothingInStock} />
          <Button label={text.viewStore} onPress={openStore} />
        </>
      );
    }
    const total = formatRupees(computeTotalPaise(lines));
    return (
      <>
        <SummaryLine label={ordersText.total} value={total} isEmphasized />
        {cart && <Notice title={text.replacesCart(cart.store.name)} />}
        <Button label={cart ? text.replaceCart : text.addToCart} onPress={() => fillCart(lines)} />
      </>
    );
  }

  return (
    <Sheet title={text.title} onClose={onClose}>
      <Typography color="textSecondary">{text.message(store.name)}</Typography>
      <QueryView query={repricedLines} showsPrices>
        {(result) => (
          <>
            <RowCard>
              {orderedLines.map((line) => (
                <RepricedLineRow
                  key={line.productId}
                  line={line}
                  change={result.changes.find((change) => change.line.productId === line.productId)}
                />
              ))}
            </RowCard>
            {renderNextStep(result)}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
