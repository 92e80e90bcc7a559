import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';

import type { Cart, CartLine, CartStore } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { getOpenStatus } from '@/core/openStatus';
import { ORDER_LIFETIME_MS } from '@/core/orders';
import { useSetCartQuantity } from '@/hooks/useCart';
import { useNow } from '@/hooks/useNow';
import { useStore } from '@/hooks/useStore';
import { cartText } from '@/i18n/cart';
import { formatDateTime } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { RowCard } from '@/ui/components/Card';
import { ClosureNotice } from '@/ui/components/ClosureNotice';
import { Icon } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { OpenStatusText } from '@/ui/components/OpenStatusText';
import { ProductRow } from '@/ui/components/ProductRow';
import { QuantityControl } from '@/ui/components/QuantityControl';
import { Typography } from '@/ui/components/Typography';

interface CartLineRowProps {
  store: CartStore;
  line: CartLine;
  onEdit: () => void;
}

function CartLineRow({ store, line, onEdit }: CartLineRowProps) {
  const setQuantity = useSetCartQuantity();

  function changeQuantity(quantity: number): void {
    onEdit();
    void setQuantity(store, line, quantity);
  }

  return (
    <ProductRow
      product={line}
      detail={line.qty > 1 && cartText.unitPrice(formatRupees(line.pricePaise))}
      action={<QuantityControl name={line.name} quantity={line.qty} onChange={changeQuantity} />}
    >
      <Typography variant="amount">{formatRupees(line.qty * line.pricePaise)}</Typography>
    </ProductRow>
  );
}

interface CartContentsProps {
  cart: Cart;
  /** Undefined until the server has given it. */
  collectBy: string | undefined;
  /** The server refuses orders from this store. */
  isRefused: boolean;
  onEdit: () => void;
}

/** The store with the last time to collect and what limits it, and the lines. */
export function CartContents({ cart, collectBy, isRefused, onEdit }: CartContentsProps) {
  const now = useNow();
  const { data: store } = useStore(cart.store.id);
  const closures = (store?.closures ?? []).filter(
    ({ startsAt }) => Date.parse(startsAt) < now + ORDER_LIFETIME_MS,
  );
  const isShortened =
    collectBy !== undefined &&
    closures.some(({ endsAt }) => Date.parse(endsAt) > Date.parse(collectBy));
  const isClosed = store !== undefined && !getOpenStatus(store.openIntervals, now).isOpen;
  const deadline = collectBy
    ? ordersText.collectBy(formatDateTime(collectBy))
    : cartText.collectWithin48Hours;

  return (
    <>
      <ClosureNotice closures={closures} />
      <RowCard>
        <ListRow
          title={cart.store.name}
          subtitle={isRefused ? cartText.cannotOrder : deadline}
          leading={<Icon icon={Store} />}
          onPress={() => router.dismissTo(`/store/${cart.store.id}`)}
        >
          {isShortened && !isRefused && (
            <Typography variant="detail" color="warning">
              {cartText.shortenedByClosure}
            </Typography>
          )}
          {isClosed && <OpenStatusText intervals={store.openIntervals} />}
        </ListRow>
        {cart.lines.map((line) => (
          <CartLineRow key={line.productId} store={cart.store} line={line} onEdit={onEdit} />
        ))}
      </RowCard>
    </>
  );
}
