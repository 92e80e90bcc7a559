import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { OrderView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useUserOrders } from '@/hooks/admin/useAdminUsers';
import { flattenPages } from '@/hooks/pagination';
import { peopleText as text } from '@/i18n/admin/people';
import { adminTicketText } from '@/i18n/admin/tickets';
import { formatDay, formatTime, joinDetails } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { Badge } from '@/ui/components/Badge';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';

function UserOrderRow({ order }: { order: OrderView }) {
  return (
    <ListRow
      title={order.storeName}
      subtitle={joinDetails(adminTicketText.order(order.number), formatTime(order.createdAt))}
      trailing={
        <>
          <Typography variant="amount">{formatRupees(order.totalPaise)}</Typography>
          <Badge
            label={ordersText.statusLabels[order.status]}
            tone={order.status === 'Collected' ? 'success' : 'neutral'}
          />
        </>
      }
      onPress={() => router.push(`/admin/store/${order.storeId}`)}
    >
      {order.items.map((line) => (
        <Typography key={line.productId} variant="caption">
          {text.orderLine(line)}
        </Typography>
      ))}
      {order.cancellationReason ? (
        <Typography variant="caption" color="warning">
          {order.cancellationReason}
        </Typography>
      ) : null}
    </ListRow>
  );
}

export function UserOrdersScreen({ userId }: { userId: string }) {
  return (
    <Screen title={text.orders}>
      <QueryList
        query={useUserOrders(userId)}
        getItems={(data) => flattenPages(data)}
        getKey={(order) => order.id}
        getGroup={(order) => formatDay(order.createdAt)}
        renderRow={(order) => <UserOrderRow order={order} />}
        empty={<MessageView icon={ReceiptText} title={text.noOrders} />}
      />
    </Screen>
  );
}
