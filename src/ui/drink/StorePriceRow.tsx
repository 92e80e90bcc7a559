import { router } from 'expo-router';

import type { ProductAvailability, ProductStore } from '@/api/schema';
import { formatRupees } from '@/core/money';
import { useNow } from '@/hooks/useNow';
import { browseText, drinkText } from '@/i18n/browse';
import { formatDistance, joinDetails } from '@/i18n/format';
import { Badge } from '@/ui/components/Badge';
import { CartQuantityControl } from '@/ui/components/CartQuantityControl';
import { ListRow } from '@/ui/components/ListRow';
import { OpenStatusText } from '@/ui/components/OpenStatusText';
import { Typography } from '@/ui/components/Typography';

interface StorePriceRowProps {
  store: ProductStore;
  product: ProductAvailability;
}

/** One store's price for the drink. The area's lowest price is green. */
export function StorePriceRow({ store, product }: StorePriceRowProps) {
  const now = useNow();
  const { distanceMeters, pricePaise } = store;
  const isLowestPrice = pricePaise === product.lowestPricePaise;
  return (
    <ListRow
      title={store.name}
      subtitle={joinDetails(
        distanceMeters === null ? store.address : formatDistance(distanceMeters),
        browseText.stockChecked(store.stockConfirmedAt, now),
      )}
      onPress={() => router.push(`/store/${store.id}`)}
      action={
        <>
          <Typography variant="amount" color={isLowestPrice ? 'success' : 'textPrimary'}>
            {formatRupees(pricePaise)}
          </Typography>
          {store.affiliated ? (
            <CartQuantityControl
              store={store}
              product={{ ...product, pricePaise }}
              name={drinkText.drinkAtStore(product.name, store.name)}
            />
          ) : (
            <Badge label={browseText.payAtCounter} />
          )}
        </>
      }
    >
      <OpenStatusText intervals={store.openIntervals} />
    </ListRow>
  );
}
