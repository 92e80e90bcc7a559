import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';

import { getCurrentStatus } from '@/core/orders';
import { useNow } from '@/hooks/useNow';
import { useOpenOrders } from '@/hooks/useOrders';
import { joinDetails } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { Notice } from '@/ui/components/Notice';

/** Leads to the order that is next to collect. Renders nothing without an open order. */
export function ActiveOrderCard() {
  const now = useNow();
  const { data = [] } = useOpenOrders();
  const orders = data.filter((order) => getCurrentStatus(order, now) !== 'Expired');
  const order = orders.find(({ status }) => status === 'Ready') ?? orders[0];
  if (!order) return null;
  const otherCount = orders.length - 1;
  return (
    <Notice
      tone="success"
      icon={QrCode}
      title={ordersText.statusTitles[order.status]}
      message={joinDetails(order.storeName, otherCount > 0 && ordersText.moreOrders(otherCount))}
      onPress={() => router.navigate(otherCount > 0 ? '/orders' : `/order/${order.id}`)}
    />
  );
}
