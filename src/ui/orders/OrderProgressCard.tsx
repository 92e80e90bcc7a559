import type { OrderStatus, OrderView } from '@/api/schema';
import { isAwaitingPickup } from '@/core/orders';
import { ordersText } from '@/i18n/orders';
import { RowCard } from '@/ui/components/Card';
import { CodePlate } from '@/ui/components/CodePlate';
import { Column } from '@/ui/components/Layout';
import { QrCode } from '@/ui/components/QrCode';
import { Timeline, type TimelineStep } from '@/ui/components/Timeline';
import { Typography } from '@/ui/components/Typography';

const text = ordersText.detail;
const QR_SIZE = 196;
const PICKUP_STATUSES: OrderStatus[] = ['Paid', 'Ready', 'Collected'];

/** An open order also shows the steps to come; a closed one only what happened. */
function buildTimelineSteps(order: OrderView): TimelineStep[] {
  const statuses = isAwaitingPickup(order)
    ? PICKUP_STATUSES
    : order.timeline.map(({ status }) => status);
  return statuses.map((status) => ({
    label: ordersText.statusLabels[status],
    at: order.timeline.find((event) => event.status === status)?.at ?? null,
    isStopped: !PICKUP_STATUSES.includes(status),
  }));
}

/** The pickup code while it can be used, and the timeline. */
export function OrderProgressCard({ order, status }: { order: OrderView; status: OrderStatus }) {
  return (
    <RowCard>
      {order.pickupCode !== null && isAwaitingPickup({ status }) && (
        <Column gap="sm" padding="md" align="center">
          <QrCode value={order.pickupCode} size={QR_SIZE} label={text.qrLabel} />
          <CodePlate code={order.pickupCode} isLarge />
          <Typography variant="detail" color="textSecondary" align="center">
            {text.showWithId}
          </Typography>
        </Column>
      )}
      <Column padding="md">
        <Timeline steps={buildTimelineSteps(order)} />
      </Column>
    </RowCard>
  );
}
