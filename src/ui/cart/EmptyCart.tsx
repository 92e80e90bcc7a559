import { router } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import type { LineChange } from '@/core/cart';
import { cartText } from '@/i18n/cart';
import { CartChanges } from '@/ui/cart/CartChanges';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { Screen, ScrollContent } from '@/ui/components/Screen';

export function EmptyCart({ changes = [] }: { changes?: LineChange[] }) {
  return (
    <Screen title={cartText.title}>
      <ScrollContent>
        <CartChanges changes={changes} />
        <MessageView icon={ShoppingBag} title={cartText.emptyTitle} message={cartText.emptyMessage}>
          <Button label={cartText.findDrink} onPress={() => router.dismissTo('/search')} />
        </MessageView>
      </ScrollContent>
    </Screen>
  );
}
