import Link from 'lucide-react-native/icons/link';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import type { OrderView } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useOpenOrders, useOrder, usePastOrders } from '@/hooks/useOrders';
import { formatDay, joinDetails } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { supportText } from '@/i18n/support';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { IconCircle } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Column } from '@/ui/components/Layout';
import { ListRow, type ListRowProps } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { QueryFallback } from '@/ui/components/QueryView';
import { Sheet } from '@/ui/components/Sheet';
import { PickerButton } from '@/ui/forms/PickerButton';

const text = supportText.order;

interface OrderSummaryRowProps extends Pick<ListRowProps, 'action' | 'onPress'> {
  /** Undefined until it has loaded; the ticket can be sent without that. */
  order: OrderView | undefined;
}

function OrderSummaryRow({ order, ...rowProps }: OrderSummaryRowProps) {
  const subtitle =
    order &&
    joinDetails(
      formatRupees(order.totalPaise),
      formatDay(order.createdAt),
      ordersText.statusLabels[order.status],
    );
  return (
    <ListRow
      leading={<IconCircle icon={ShoppingBag} />}
      title={order?.storeName ?? text.linked}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}

function OrderChoices({ onSelect }: { onSelect: (orderId: string) => void }) {
  const openOrders = useOpenOrders();
  const pastOrders = usePastOrders();
  if (!openOrders.data) return <QueryFallback query={openOrders} placeholderLeadingSize={40} />;
  if (!pastOrders.data) return <QueryFallback query={pastOrders} placeholderLeadingSize={40} />;
  // The two lists refresh separately, so an order that has just ended can be in both.
  const allOrders = [...openOrders.data, ...flattenPages(pastOrders.data)];
  const orders = [...new Map(allOrders.map((order) => [order.id, order])).values()];
  if (orders.length === 0) return <Notice tone="neutral" title={text.none} />;
  return (
    <>
      <RowCard>
        {orders.map((order) => (
          <OrderSummaryRow key={order.id} order={order} onPress={() => onSelect(order.id)} />
        ))}
      </RowCard>
      {pastOrders.hasNextPage && (
        <Button
          variant="text"
          label={text.showOlder}
          isBusy={pastOrders.isFetchingNextPage}
          onPress={pastOrders.fetchNextPage}
        />
      )}
    </>
  );
}

function LinkedOrder({ orderId, action }: { orderId: string; action: ReactNode }) {
  return (
    <RowCard>
      <OrderSummaryRow order={useOrder(orderId).data} action={action} />
    </RowCard>
  );
}

interface LinkedOrderFieldProps {
  orderId: string | null;
  onChange: (orderId: string | null) => void;
  /** The order cannot be removed. */
  isRequired: boolean;
}

export function LinkedOrderField({ orderId, onChange, isRequired }: LinkedOrderFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectOrder(selectedId: string): void {
    onChange(selectedId);
    setIsPickerOpen(false);
  }

  const removeButton = <IconButton icon={X} label={text.remove} onPress={() => onChange(null)} />;
  return (
    <Column gap="xs">
      <GroupLabel>{isRequired ? text.label : text.optional}</GroupLabel>
      {orderId ? (
        <LinkedOrder orderId={orderId} action={!isRequired && removeButton} />
      ) : (
        <PickerButton
          label={text.label}
          value={text.choose}
          icon={Link}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <Sheet title={text.pickerTitle} onClose={() => setIsPickerOpen(false)}>
          <OrderChoices onSelect={selectOrder} />
        </Sheet>
      )}
    </Column>
  );
}
