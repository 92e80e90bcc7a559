import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { getCurrentStatus, isAwaitingPickup } from '@/core/orders';
import { useCart } from '@/hooks/useCart';
import { useNow } from '@/hooks/useNow';
import { useAllOrders } from '@/hooks/useOrders';
import { ordersText } from '@/i18n/orders';
import { PRODUCT_TILE_SIZE } from '@/ui/components/Bottle';
import { Button } from '@/ui/components/Button';
import { PageTitle } from '@/ui/components/Headings';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { ShoppingScreen } from '@/ui/components/ShoppingScreen';
import { OrderRow } from '@/ui/orders/OrderRow';

const text = ordersText.list;

export function OrdersScreen() {
  const now = useNow();
  const [cart] = useCart();
  const orders = useAllOrders();
  return (
    <ShoppingScreen isTab>
      <QueryList
        query={orders}
        getItems={(items) => items}
        getKey={(order) => order.id}
        getGroup={(order) => (isAwaitingPickup(order) ? text.openGroup : text.pastGroup)}
        renderRow={(order) => <OrderRow order={order} status={getCurrentStatus(order, now)} />}
        placeholderLeadingSize={PRODUCT_TILE_SIZE}
        header={<PageTitle title={text.title} />}
        empty={
          <MessageView icon={ReceiptText} title={text.emptyTitle} message={text.emptyMessage}>
            <Button
              label={text.findDrink}
              variant={cart ? 'secondary' : 'primary'}
              onPress={() => router.push('/search')}
            />
          </MessageView>
        }
      />
    </ShoppingScreen>
  );
}
