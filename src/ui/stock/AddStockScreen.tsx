import { router } from 'expo-router';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import type { ProductRecord } from '@/api/schema';
import type { Genre } from '@/core/genres';
import { flattenPages } from '@/hooks/pagination';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useUnlistedProducts } from '@/hooks/useStock';
import { commonText } from '@/i18n/common';
import { stockText } from '@/i18n/stock';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { GenreChips } from '@/ui/components/Chip';
import { Icon } from '@/ui/components/Icon';
import { MessageView } from '@/ui/components/MessageView';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { StockEntrySheet } from '@/ui/stock/StockEntrySheet';

const text = stockText.catalogue;

export function AddStockScreen() {
  const storeId = useConsoleStoreId();
  const [searchText, setSearchText] = useState('');
  const [genre, setGenre] = useState<Genre | null>(null);
  const [chosenProduct, setChosenProduct] = useState<ProductRecord | null>(null);
  const products = useUnlistedProducts(storeId, { q: useDebouncedValue(searchText.trim()), genre });
  return (
    <Screen title={stockText.addDrink}>
      <QueryList
        query={products}
        getItems={flattenPages<ProductRecord>}
        getKey={({ id }) => id}
        renderRow={(product) => (
          <ProductRow
            product={product}
            detail={commonText.genres[product.genre]}
            isCompact
            accessory={<Icon icon={CirclePlus} size={26} color="primary" />}
            onPress={() => setChosenProduct(product)}
          />
        )}
        header={
          <>
            <SearchField label={text.searchLabel} value={searchText} onChangeText={setSearchText} />
            <GenreChips value={genre} onChange={setGenre} />
          </>
        }
        empty={
          <MessageView icon={SearchX} title={text.emptyTitle} message={text.emptyMessage}>
            <Button
              label={text.importPriceList}
              variant="secondary"
              onPress={() => router.replace(`/console/${storeId}/price-list`)}
            />
          </MessageView>
        }
        placeholderLeadingSize={44}
      />
      {chosenProduct && (
        <StockEntrySheet
          storeId={storeId}
          product={{ ...chosenProduct, productId: chosenProduct.id }}
          onClose={() => setChosenProduct(null)}
        />
      )}
    </Screen>
  );
}
