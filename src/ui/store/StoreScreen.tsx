import { useMemo, useState } from 'react';

import type { StoreDetail } from '@/api/schema';
import { filterCatalogue, indexCatalogue } from '@/core/catalogue';
import { GENRES, type Genre } from '@/core/genres';
import { useCatalogue, useStore } from '@/hooks/useStore';
import { browseText, storeText } from '@/i18n/browse';
import { commonText } from '@/i18n/common';
import { PRODUCT_TILE_SIZE } from '@/ui/components/Bottle';
import { SectionHeading } from '@/ui/components/Headings';
import { QueryList } from '@/ui/components/QueryList';
import { getVisibleData, QueryFallback } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { ShoppingScreen } from '@/ui/components/ShoppingScreen';
import { CatalogueChips, CatalogueSearchBar } from '@/ui/store/CatalogueFilters';
import { CatalogueRow } from '@/ui/store/CatalogueRow';
import { EmptyCatalogue } from '@/ui/store/EmptyCatalogue';
import { StoreIntroduction } from '@/ui/store/StoreIntroduction';
import { STORE_MAP_HEIGHT, StoreLocationMap } from '@/ui/store/StoreLocationMap';
import { StoreTopBar } from '@/ui/store/StoreTopBar';

/** From here on, the map is too far under the top bar to carry its buttons. */
const SOLID_BAR_OFFSET = STORE_MAP_HEIGHT / 2;

export function StoreScreen({ storeId }: { storeId: string }) {
  const query = useStore(storeId);
  const catalogue = useCatalogue(storeId);
  const store = getVisibleData(query);
  if (store) return <LoadedStore store={store} catalogue={catalogue} />;
  return (
    <Screen title={storeText.title}>
      <ScrollContent>
        <QueryFallback query={query} placeholderLeadingSize={PRODUCT_TILE_SIZE} />
      </ScrollContent>
    </Screen>
  );
}

interface LoadedStoreProps {
  store: StoreDetail;
  catalogue: ReturnType<typeof useCatalogue>;
}

function LoadedStore({ store, catalogue }: LoadedStoreProps) {
  const [selectedGenre, setSelectedGenre] = useState<Genre | null>(null);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const allItems = catalogue.data?.items;
  const index = useMemo(() => indexCatalogue(allItems ?? []), [allItems]);
  const genres = GENRES.filter((genre) => allItems?.some((item) => item.genre === genre));
  const isSearching = searchText !== null;
  // A search covers every genre, and a refresh can remove the selected one.
  const genre = genres.find((name) => !isSearching && name === selectedGenre) ?? null;
  const items = filterCatalogue(index, searchText ?? '', genre);
  const takesOrders = store.affiliated && store.areaActive;

  function closeSearch(): void {
    setSearchText(null);
    setIsScrolled(false);
  }

  function renderGenreHeading(title: string) {
    const count = items.filter((item) => commonText.genres[item.genre] === title).length;
    return <SectionHeading title={title} detail={browseText.drinkCount(count)} />;
  }

  const introduction = (
    <>
      <StoreIntroduction store={store} />
      {genres.length > 0 && (
        <CatalogueChips
          genres={genres}
          value={genre}
          onChange={setSelectedGenre}
          onSearch={() => setSearchText('')}
        />
      )}
    </>
  );

  return (
    <ShoppingScreen isFullBleed={!isSearching} hidesCart={!takesOrders}>
      {isSearching ? (
        <CatalogueSearchBar text={searchText} onChangeText={setSearchText} onClose={closeSearch} />
      ) : (
        <StoreTopBar store={store} offersGift={takesOrders} isSolid={isScrolled} />
      )}
      <QueryList
        // Opening and closing the search starts at the top.
        key={String(isSearching)}
        query={catalogue}
        getItems={() => items}
        getKey={(item) => item.productId}
        getGroup={(item) => commonText.genres[item.genre]}
        renderGroupHeading={renderGenreHeading}
        renderRow={(item) => <CatalogueRow item={item} store={store} takesOrders={takesOrders} />}
        banner={!isSearching && <StoreLocationMap store={store} />}
        header={!isSearching && introduction}
        empty={<EmptyCatalogue searchText={searchText ?? ''} />}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SOLID_BAR_OFFSET)}
        placeholderLeadingSize={PRODUCT_TILE_SIZE}
        showsPrices
      />
    </ShoppingScreen>
  );
}
