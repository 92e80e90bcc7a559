import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import type { StockEntry } from '@/api/schema';
import { GENRES, type Genre } from '@/core/genres';
import { flattenPages } from '@/hooks/pagination';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStock } from '@/hooks/useStock';
import { commonText } from '@/i18n/common';
import { consoleText } from '@/i18n/console';
import { stockText as text } from '@/i18n/stock';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import { Button } from '@/ui/components/Button';
import { Chip, ChipScroller } from '@/ui/components/Chip';
import { ConsoleTitle } from '@/ui/components/ConsoleTitle';
import { Row } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { StockEntrySheet } from '@/ui/stock/StockEntrySheet';
import { StockRow } from '@/ui/stock/StockRow';
import { StockSummaryCard } from '@/ui/stock/StockSummaryCard';

interface Filters {
  searchText: string;
  genre: Genre | null;
  isOutOfStockOnly: boolean;
}

const NO_FILTERS: Filters = { searchText: '', genre: null, isOutOfStockOnly: false };

function StockActions({ storeId }: { storeId: string }) {
  const buttonProps = { variant: 'secondary', isCompact: true, style: { flexGrow: 1 } } as const;
  return (
    <Row gap="sm" wrap>
      <Button
        {...buttonProps}
        label={text.addDrink}
        icon={Plus}
        onPress={() => router.push(`/console/${storeId}/add-stock`)}
      />
      <Button
        {...buttonProps}
        label={text.priceList}
        icon={FileSpreadsheet}
        onPress={() => router.push(`/console/${storeId}/price-list`)}
      />
    </Row>
  );
}

export function StockScreen() {
  const storeId = useConsoleStoreId();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [editedEntry, setEditedEntry] = useState<StockEntry | null>(null);
  const { searchText, genre, isOutOfStockOnly } = filters;
  const q = useDebouncedValue(searchText.trim());
  const stock = useStock(storeId, { q, genre, inStock: isOutOfStockOnly ? false : null });
  const changeFilters = (changes: Partial<Filters>) => setFilters({ ...filters, ...changes });

  const header = (
    <>
      <ConsoleTitle title={consoleText.tabs.stock} />
      <StockSummaryCard storeId={storeId} />
      <StockActions storeId={storeId} />
      <SearchField
        label={text.searchLabel}
        value={searchText}
        onChangeText={(typedText) => changeFilters({ searchText: typedText })}
      />
      <ChipScroller>
        <Chip
          label={text.outOfStock}
          isSelected={isOutOfStockOnly}
          onPress={() => changeFilters({ isOutOfStockOnly: !isOutOfStockOnly })}
        />
        {GENRES.map((option) => (
          <Chip
            key={option}
            label={commonText.genres[option]}
            isSelected={option === genre}
            onPress={() => changeFilters({ genre: option === genre ? null : option })}
          />
        ))}
      </ChipScroller>
    </>
  );

  const empty =
    stock.data?.pages[0]?.itemCount === 0 ? (
      <MessageView icon={Boxes} title={text.emptyTitle} message={text.emptyMessage} />
    ) : (
      <MessageView icon={SearchX} title={text.noMatchTitle} message={text.noMatchMessage}>
        <Button
          label={text.clearFilters}
          variant="secondary"
          onPress={() => setFilters(NO_FILTERS)}
        />
      </MessageView>
    );

  return (
    <Screen isTab>
      <QueryList
        query={stock}
        getItems={flattenPages<StockEntry>}
        getKey={({ productId }) => productId}
        renderRow={(entry) => (
          <StockRow
            // The list recycles rows, and a row's request must not move to another product.
            key={entry.productId}
            storeId={storeId}
            entry={entry}
            onPress={() => setEditedEntry(entry)}
          />
        )}
        header={header}
        empty={empty}
        placeholderLeadingSize={44}
      />
      {editedEntry && (
        <StockEntrySheet
          storeId={storeId}
          product={editedEntry}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}
