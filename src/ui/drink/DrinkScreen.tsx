import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import type { ProductDetail } from '@/api/schema';
import { flattenPages } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import { useProduct, useProductStores, type ProductStoreSort } from '@/hooks/useProduct';
import { useUserPoint } from '@/hooks/useUserPoint';
import { browseText, drinkText } from '@/i18n/browse';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { getVisibleData, QueryFallback } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { ShoppingScreen } from '@/ui/components/ShoppingScreen';
import { DrinkHero } from '@/ui/drink/DrinkHero';
import { DrinkTopBar } from '@/ui/drink/DrinkTopBar';
import { PriceMap } from '@/ui/drink/PriceMap';
import { StorePriceRow } from '@/ui/drink/StorePriceRow';

const SORT_OPTIONS = [
  { value: 'distance', label: drinkText.nearest },
  { value: 'price', label: drinkText.lowestPrice },
] as const;

export function DrinkScreen({ productId }: { productId: string }) {
  const query = useProduct(productId);
  const drink = getVisibleData(query);
  if (drink) return <LoadedDrink drink={drink} />;
  return (
    <Screen title={drinkText.title}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}

function LoadedDrink({ drink }: { drink: ProductDetail }) {
  const hasPoint = useUserPoint() !== null;
  const [selectedId, setSelectedId] = useState(drink.productId);
  const [sort, setSort] = useState<ProductStoreSort>('distance');
  const product = drink.sizes.find((size) => size.productId === selectedId) ?? drink;
  const stores = useProductStores(product.productId, useArea().id, sort);
  const firstStores = getVisibleData(stores)?.pages[0]?.items ?? [];

  return (
    <ShoppingScreen isFullBleed>
      <DrinkTopBar product={product} />
      <QueryList
        query={stores}
        getItems={(data) => flattenPages(data)}
        getKey={(store) => store.id}
        renderRow={(store) => <StorePriceRow store={store} product={product} />}
        showsPrices
        banner={
          <>
            <DrinkHero product={product} sizes={drink.sizes} onSelectSize={setSelectedId} />
            {firstStores.length > 0 && <PriceMap stores={firstStores} />}
          </>
        }
        header={
          hasPoint &&
          product.storeCount > 1 && (
            <SegmentedControl options={SORT_OPTIONS} value={sort} onChange={setSort} />
          )
        }
        empty={
          <MessageView
            icon={SearchX}
            title={browseText.notStocked}
            message={drinkText.notStockedMessage}
          >
            <Button
              variant="secondary"
              label={drinkText.showSimilar}
              onPress={() => router.push(`/search?genre=${product.genre}`)}
            />
          </MessageView>
        }
      />
    </ShoppingScreen>
  );
}
