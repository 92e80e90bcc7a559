import { router } from 'expo-router';

import { formatRupees } from '@/core/money';
import { isAwaitingPickup } from '@/core/orders';
import type { Order } from '@/hooks/useOrders';
import { formatDistance } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { RowCard } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { OpenStatusText } from '@/ui/components/OpenStatusText';
import { DirectionsButton } from '@/ui/components/StoreRow';
import { SummaryLine } from '@/ui/components/SummaryLine';
import { OrderLineRow } from '@/ui/orders/OrderLineRow';

function OrderStoreRow({ order }: { order: Order }) {
  const { store, storeName } = order;
  const openStore = () => router.push(`/store/${order.storeId}`);
  if (!store || !isAwaitingPickup(order)) {
    return <ListRow title={storeName} subtitle={store?.address} onPress={openStore} />;
  }
  return (
    <ListRow title={storeName} action={<DirectionsButton store={store} />} onPress={openStore}>
      <OpenStatusText
        intervals={store.openIntervals}
        detail={store.distanceMeters !== null && formatDistance(store.distanceMeters)}
      />
    </ListRow>
  );
}

/** The store, the lines and the total. */
export function OrderContents({ order }: { order: Order }) {
  return (
    <RowCard>
      <OrderStoreRow order={order} />
      {order.items.map((line) => (
        <OrderLineRow key={line.productId} line={line} />
      ))}
      <Column padding="lg" gap="sm">
        <SummaryLine label={ordersText.total} value={formatRupees(order.totalPaise)} isEmphasized />
        <SummaryLine label={ordersText.detail.number} value={String(order.number)} />
      </Column>
    </RowCard>
  );
}
