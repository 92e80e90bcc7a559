import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useMemo, type PropsWithChildren } from 'react';

import { filterCatalogue, indexCatalogue } from '@/core/catalogue';
import { formatRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useDrinkSearch } from '@/hooks/useDrinkSearch';
import { useCatalogue, useStore } from '@/hooks/useStore';
import { sendGiftText } from '@/i18n/gifts';
import { PRODUCT_TILE_SIZE } from '@/ui/components/Bottle';
import { Button } from '@/ui/components/Button';
import { GenreChips } from '@/ui/components/Chip';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import { SearchField } from '@/ui/components/SearchField';
import { Typography } from '@/ui/components/Typography';
import { AreaChoice } from '@/ui/gifts/send/AreaChoice';
import { StepLayout, StepTitle, type StepProps } from '@/ui/gifts/send/StepLayout';
import type { GiftDraft } from '@/ui/gifts/send/useGiftDraft';

const text = sendGiftText.drink;

function DrinkFilters({ draft, children }: PropsWithChildren<{ draft: GiftDraft }>) {
  return (
    <>
      <StepTitle>{text.title}</StepTitle>
      {children}
      <SearchField
        label={text.search}
        value={draft.drinkQuery}
        onChangeText={(drinkQuery) => draft.update({ drinkQuery })}
      />
      <GenreChips value={draft.genre} onChange={(genre) => draft.update({ genre })} />
    </>
  );
}

function NoDrinks({ draft }: { draft: GiftDraft }) {
  return (
    <MessageView icon={SearchX} title={text.noneTitle} message={text.noneMessage}>
      {(draft.drinkQuery !== '' || draft.genre !== null) && (
        <Button
          variant="secondary"
          label={text.showAll}
          onPress={() => draft.update({ drinkQuery: '', genre: null })}
        />
      )}
    </MessageView>
  );
}

function AreaDrinks({ draft, steps }: StepProps) {
  const { drinkQuery, genre, area } = draft;
  const search = useDrinkSearch({ text: drinkQuery, genre, areaId: area.id });

  function selectDrink(productId: string): void {
    draft.update({ productId, storeId: productId === draft.productId ? draft.storeId : undefined });
    steps.goNext();
  }

  return (
    <QueryList
      query={search}
      getItems={(data) => flattenPages(data)}
      getKey={(drink) => drink.productId}
      getGroup={search.data?.pages[0]?.closeMatches ? () => text.closeMatches : undefined}
      header={
        <DrinkFilters draft={draft}>
          <AreaChoice draft={draft} />
        </DrinkFilters>
      }
      empty={<NoDrinks draft={draft} />}
      showsPrices
      placeholderLeadingSize={PRODUCT_TILE_SIZE}
      renderRow={(drink) => (
        <ProductRow
          product={drink}
          trailing={
            <>
              <Typography variant="caption" color="textSecondary">
                {text.fromPrice}
              </Typography>
              <Typography variant="amount">{formatRupees(drink.lowestPricePaise)}</Typography>
            </>
          }
          onPress={() => selectDrink(drink.productId)}
        />
      )}
    />
  );
}

function StoreDrinks({ draft, steps, storeId }: StepProps & { storeId: string }) {
  const store = useStore(storeId).data;
  const catalogue = useCatalogue(storeId);
  const index = useMemo(() => indexCatalogue(catalogue.data?.items ?? []), [catalogue.data]);

  function selectDrink(productId: string): void {
    draft.update({ productId });
    steps.goNext();
  }

  return (
    <QueryList
      query={catalogue}
      getItems={() => filterCatalogue(index, draft.drinkQuery, draft.genre)}
      getKey={(drink) => drink.productId}
      header={
        <DrinkFilters draft={draft}>
          {store && <Notice tone="neutral" icon={Store} title={text.fromStore(store.name)} />}
        </DrinkFilters>
      }
      empty={<NoDrinks draft={draft} />}
      showsPrices
      placeholderLeadingSize={PRODUCT_TILE_SIZE}
      renderRow={(drink) => (
        <ProductRow
          product={drink}
          trailing={<Typography variant="amount">{formatRupees(drink.pricePaise)}</Typography>}
          onPress={() => selectDrink(drink.productId)}
        />
      )}
    />
  );
}

export function DrinkStep(props: StepProps) {
  const { storeId } = props.draft;
  return (
    <StepLayout steps={props.steps}>
      {props.steps.isStoreFixed && storeId ? (
        <StoreDrinks {...props} storeId={storeId} />
      ) : (
        <AreaDrinks {...props} />
      )}
    </StepLayout>
  );
}
