import { router } from 'expo-router';

import type { CatalogueItem } from '@/api/schema';
import type { CartStore } from '@/core/cart';
import { formatRupees } from '@/core/money';
import { formatVolume } from '@/i18n/format';
import { CartQuantityControl } from '@/ui/components/CartQuantityControl';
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
