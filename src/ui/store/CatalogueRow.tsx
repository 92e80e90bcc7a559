import { router } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';

import type { CatalogueItem } from '@/api/schema';
import type { CartStore } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { storeText } from '@/i18n/browse';
import { formatVolume } from '@/i18n/format';
import { Button } from '@/ui/components/Button';
import { CartQuantityControl } from '@/ui/components/CartQuantityControl';
import { MessageView } from '@/ui/components/MessageView';
import { ProductRow } from '@/ui/components/ProductRow';
import { Typography } from '@/ui/components/Typography';

interface CatalogueRowProps {
  item: CatalogueItem;
  store: CartStore;
  takesOrders: boolean;
}

export function CatalogueRow({ item, store, takesOrders }: CatalogueRowProps) {
  const name = `${item.name}, ${formatVolume(item.volumeMl)}`;
  return (
    <ProductRow
      product={item}
      onPress={() => router.push(`/drink/${item.productId}`)}
      action={takesOrders && <CartQuantityControl store={store} product={item} name={name} />}
    >
      <Typography variant="amount">{formatRupees(item.pricePaise)}</Typography>
    </ProductRow>
  );
}

export function EmptyCatalogue({ searchText }: { searchText: string }) {
  const message = searchText
    ? { icon: SearchX, title: storeText.noMatchTitle, message: storeText.noMatchMessage }
    : { icon: PackageOpen, title: storeText.emptyTitle, message: storeText.emptyMessage };
  return (
    <MessageView {...message}>
      <Button
        variant="secondary"
        label={storeText.searchOtherStores}
        onPress={() => router.push({ pathname: '/search', params: { q: searchText } })}
      />
    </MessageView>
  );
}
