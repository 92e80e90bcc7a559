import { router } from 'expo-router';
import Wine from 'lucide-react-native/icons/wine';
import { useState } from 'react';

import type { Genre } from '@/core/genres';
import { useAdminProducts } from '@/hooks/admin/useAdminProducts';
import { flattenPages } from '@/hooks/pagination';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { adminProductText as text } from '@/i18n/admin/products';
import { commonText } from '@/i18n/common';
import { Button } from '@/ui/components/Button';
import { GenreChips } from '@/ui/components/Chip';
import { MessageView } from '@/ui/components/MessageView';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';

export function AdminProductsScreen() {
  const [searchText, setSearchText] = useState('');
  const [genre, setGenre] = useState<Genre | null>(null);
  const productsQuery = useAdminProducts({ q: useDebouncedValue(searchText), genre });
  return (
    <Screen
      title={text.title}
      footer={<Button label={text.add} onPress={() => router.push('/admin/product/new')} />}
    >
      <QueryList
        query={productsQuery}
        header={
          <>
            <SearchField label={text.search} value={searchText} onChangeText={setSearchText} />
            <GenreChips value={genre} onChange={setGenre} />
          </>
        }
        getItems={(data) => flattenPages(data)}
        getKey={(product) => product.id}
        renderRow={(product) => (
          <ProductRow
            isCompact
            product={product}
            detail={commonText.genres[product.genre]}
            onPress={() => router.push(`/admin/product/${product.id}`)}
          />
        )}
        placeholderLeadingSize={44}
        empty={<MessageView icon={Wine} title={text.emptyTitle} message={text.emptyMessage} />}
      />
    </Screen>
  );
}
