import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Genre } from '@/core/genres';
import { flattenPages } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import { useDrinkSearch } from '@/hooks/useDrinkSearch';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { browseText, searchText } from '@/i18n/browse';
import { PRODUCT_TILE_SIZE } from '@/ui/components/Bottle';
import { DrinkLinkRow } from '@/ui/components/browseRows';
import { Button } from '@/ui/components/Button';
import { GenreChips } from '@/ui/components/Chip';
import { Column, Row } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { BackButton } from '@/ui/components/ScreenHeader';
import { SearchField } from '@/ui/components/SearchField';
import { RecentSearches } from '@/ui/search/RecentSearches';
import { SPACING } from '@/ui/theme/tokens';

interface SearchScreenProps {
  initialGenre: Genre | null;
  initialText?: string;
}

export function SearchScreen({ initialGenre, initialText = '' }: SearchScreenProps) {
  const area = useArea();
  const recent = useRecentSearches();
  const [text, setText] = useState(initialText);
  const [genre, setGenre] = useState(initialGenre);
  const results = useDrinkSearch({ text, genre });
  const firstPage = results.data?.pages[0];
  // The server reads a genre word in the text as the filter.
  const typedGenre = results.isPlaceholderData ? null : (firstPage?.genre ?? null);
  const isBlank = text === '' && genre === null;
  const resultLabel = firstPage?.closeMatches
    ? searchText.closeMatches
    : searchText.resultCount(firstPage?.total ?? 0, area.name);

  /** Removes the chosen genre or, without one, the text. */
  function widenSearch(): void {
    if (genre === null) setText('');
    setGenre(null);
  }

  function selectGenre(newGenre: Genre | null): void {
    if (newGenre === null && typedGenre !== null) widenSearch();
    else setGenre(newGenre);
  }

  return (
    <Screen>
      <Column gap="xs" style={styles.header}>
        <Row style={styles.fieldRow}>
          <BackButton />
          <Column grow>
            <SearchField
              label={browseText.searchDrinks}
              placeholder={browseText.searchPlaceholder}
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => recent.addSearch(text)}
              autoFocus={initialGenre === null && initialText === ''}
            />
          </Column>
        </Row>
        <GenreChips value={genre ?? typedGenre} onChange={selectGenre} />
      </Column>
      <QueryList
        // New results start at the top.
        key={firstPage?.items[0]?.productId}
        query={results}
        getItems={(data) => flattenPages(data)}
        getKey={(product) => product.productId}
        getGroup={() => resultLabel}
        renderRow={(product) => (
          <DrinkLinkRow product={product} onOpen={() => recent.addSearch(text)} />
        )}
        placeholderLeadingSize={PRODUCT_TILE_SIZE}
        showsPrices
        header={
          isBlank &&
          recent.searches.length > 0 && (
            <RecentSearches
              searches={recent.searches}
              onSelect={setText}
              onClear={recent.clearSearches}
            />
          )
        }
        empty={
          <MessageView
            icon={SearchX}
            title={browseText.notStocked}
            message={searchText.notStockedMessage(area.name)}
          >
            {!isBlank && (
              <Button
                variant="secondary"
                label={genre && text ? searchText.searchAllGenres : searchText.showAll}
                onPress={widenSearch}
              />
            )}
          </MessageView>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  fieldRow: { marginStart: -SPACING.md },
});
