import { router } from 'expo-router';

import type { ProductAvailability, StoreSummary } from '@/api/schema';
import { browseText } from '@/i18n/browse';
import { Badge } from '@/ui/components/Badge';
import { CaptionedPrice } from '@/ui/components/CaptionedPrice';
import { ProductRow } from '@/ui/components/ProductRow';
import { StoreRow } from '@/ui/components/StoreRow';

/** A store with its way to pay. It opens the store. */
export function StoreLinkRow({ store }: { store: StoreSummary }) {
  return (
    <StoreRow
      store={store}
      badge={<Badge label={store.affiliated ? browseText.payInApp : browseText.payAtCounter} />}
      onPress={() => router.push(`/store/${store.id}`)}
    />
  );
}

interface DrinkLinkRowProps {
  product: Omit<ProductAvailability, 'highestPricePaise'>;
  onOpen?: () => void;
}

/** A drink with its store count and lowest price. It opens the drink. */
export function DrinkLinkRow({ product, onOpen }: DrinkLinkRowProps) {
  const { storeCount, lowestPricePaise } = product;
  const price = lowestPricePaise !== null && (
    <CaptionedPrice caption={browseText.from} pricePaise={lowestPricePaise} />
  );
  return (
    <ProductRow
      product={product}
      detail={storeCount > 0 ? browseText.inStores(storeCount) : browseText.notStockedShort}
      trailing={price}
      onPress={() => {
        onOpen?.();
        router.push(`/drink/${product.productId}`);
      }}
    />
  );
}
