import { router } from 'expo-router';

import type { OrderStatus, OrderView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { isAwaitingPickup } from '@/core/orders';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDateTime, formatDay, joinDetails } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { Badge } from '@/ui/components/Badge';
import { ProductTile } from '@/ui/components/Bottle';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import type { Tone } from '@/ui/components/tones';
import { Typography } from '@/ui/components/Typography';
import { SPACING } from '@/ui/theme/tokens';

const text = ordersText.list;
const TILE_SIZE = 48;

const STATUS_TONES: Record<OrderStatus, Tone> = {
  Paid: 'warning',
  Ready: 'success',
  Collected: 'neutral',
  Cancelled: 'neutral',
  Expired: 'neutral',
};

function describeTime(order: OrderView, status: OrderStatus): string {
  if (isAwaitingPickup({ status }) && order.collectBy) {
    return text.collectBy(formatDateTime(order.collectBy));
  }
  const isRefunded = order.status === 'Cancelled' || order.status === 'Expired';
  return joinDetails(formatDay(order.createdAt), isRefunded && text.refunded);
}

export function OrderRow({ order, status }: { order: OrderView; status: OrderStatus }) {
  const [firstLine, ...otherLines] = order.items;
  const isNarrow = useIsNarrow();
  const total = <Typography variant="amount">{formatRupees(order.totalPaise)}</Typography>;
  return (
    <ListRow
      title={order.storeName}
      subtitle={firstLine && text.drinks(firstLine.name, otherLines.length)}
      leading={
        firstLine && <ProductTile genre={firstLine.genre} name={firstLine.name} size={TILE_SIZE} />
      }
      trailing={!isNarrow && total}
      onPress={() => router.push(`/order/${order.id}`)}
    >
      <Row gap="sm" wrap style={{ marginTop: SPACING.xs, rowGap: SPACING.xs }}>
        {isNarrow && total}
        <Badge label={ordersText.statusLabels[status]} tone={STATUS_TONES[status]} />
        <Typography variant="caption" color="textSecondary">
          {describeTime(order, status)}
        </Typography>
      </Row>
    </ListRow>
  );
}
