import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { OrderStatus, OrderView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { isAwaitingPickup } from '@/core/orders';
import { formatDateTime } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { Notice } from '@/ui/components/Notice';

const text = ordersText.detail;

function describeRefundCause({ status, cancellationReason }: OrderView): string {
  if (status === 'Expired') return text.notCollected;
  return cancellationReason
    ? text.cancelledWithReason(cancellationReason)
    : text.cancelledByCustomer;
}

/** What became of the money, or will. Renders nothing for an order that can be collected. */
export function OrderOutcome({ order, status }: { order: OrderView; status: OrderStatus }) {
  const total = formatRupees(order.totalPaise);
  if (status === 'Collected') {
    const message = text.paidInFullMessage(total);
    return <Notice tone="success" icon={BadgeCheck} title={text.paidInFull} message={message} />;
  }
  if (!isAwaitingPickup(order)) {
    return (
      <Notice
        tone="success"
        icon={Undo2}
        title={text.refunded(total)}
        message={describeRefundCause(order)}
        onPress={() => router.dismissTo('/wallet')}
      />
    );
  }
  if (status === 'Expired') {
    return <Notice icon={Clock} title={text.overdueTitle} message={text.overdueMessage(total)} />;
  }
  if (order.collectBy !== null) return null;
  const message = text.notOpeningMessage(formatDateTime(order.expiresAt));
  return <Notice icon={Clock} title={text.notOpeningTitle} message={message} />;
}
