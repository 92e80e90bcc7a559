import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import { getCurrentStatus, isAwaitingPickup } from '@/core/orders';
import { useNow } from '@/hooks/useNow';
import { useOrder, type Order } from '@/hooks/useOrders';
import { formatDateTime } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { Column } from '@/ui/components/Layout';
import { getVisibleData, QueryView } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { CancelOrderButton } from '@/ui/orders/CancelOrderButton';
import { OrderContents } from '@/ui/orders/OrderContents';
import { OrderOutcome } from '@/ui/orders/OrderOutcome';
import { OrderProgressCard } from '@/ui/orders/OrderProgressCard';
import { ReorderSheet } from '@/ui/orders/ReorderSheet';

const text = ordersText.detail;

function OrderDetails({ order }: { order: Order }) {
  const status = getCurrentStatus(order, useNow());
  const subtitle =
    isAwaitingPickup({ status }) && order.collectBy
      ? ordersText.collectBy(formatDateTime(order.collectBy))
      : text.orderedAt(formatDateTime(order.createdAt));
  return (
    <>
      <Column gap="xs">
        <Typography variant="title" aria-live="polite">
          {ordersText.statusTitles[status]}
        </Typography>
        <Typography variant="detail" color="textSecondary">
          {subtitle}
        </Typography>
      </Column>
      <OrderOutcome order={order} status={status} />
      <OrderProgressCard order={order} status={status} />
      <OrderContents order={order} />
      {status === 'Collected' && (
        <Button
          label={text.reportOvercharge}
          variant="secondary"
          onPress={() => router.push(`/support/new?orderId=${order.id}&kind=overcharge`)}
        />
      )}
      <CancelOrderButton order={order} isCancellable={status === 'Paid'} />
    </>
  );
}

function ReorderButton({ order: { store, items } }: { order: Required<Order> }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={ordersText.reorder.title}
        icon={RotateCcw}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReorderSheet store={store} orderedLines={items} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function OrderScreen({ orderId }: { orderId: string }) {
  const query = useOrder(orderId);
  const order = getVisibleData(query);
  const helpButton = order && (
    <IconButton
      icon={LifeBuoy}
      label={text.help}
      onPress={() => router.push(`/support/new?orderId=${order.id}`)}
    />
  );
  const footer = order?.store?.affiliated && !isAwaitingPickup(order) && (
    <ReorderButton order={{ ...order, store: order.store }} />
  );
  return (
    <Screen title={text.title} headerActions={helpButton} footer={footer}>
      <ScrollContent>
        <QueryView query={query}>{(data) => <OrderDetails order={data} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
