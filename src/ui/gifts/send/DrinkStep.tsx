import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useMemo, type ReactNode } from 'react';

import { filterCatalogue, indexCatalogue } from '@/core/catalogue';
import type { Drink } from '@/core/genres';
import { formatRupees } from '@/core/money';
import { flattenPages } from '@/hooks/pagination';
import { useDrinkSearch } from '@/hooks/useDrinkSearch';
import { useCatalogue, useStore } from '@/hooks/useStore';
import { browseText } from '@/i18n/browse';
import { sendGiftText } from '@/i18n/gifts';
import { PRODUCT_TILE_SIZE } from '@/ui/components/Bottle';
import { Button } from '@/ui/components/Button';
import { GenreChips } from '@/ui/components/Chip';
import { MessageView } from '@/ui/components/MessageView';
import { Notice } from '@/ui/components/Notice';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import type { QueryState } from '@/ui/components/QueryView';
import { SearchField } from '@/ui/components/SearchField';
import { Typography } from '@/ui/components/Typography';
import { AreaChoice } from '@/ui/gifts/send/AreaChoice';
import { CaptionedPrice } from '@/ui/components/CaptionedPrice';
import { StepLayout, StepTitle, type StepProps } from '@/ui/gifts/send/StepLayout';
import type { GiftDraft } from '@/ui/gifts/send/useGiftDraft';

const text = sendGiftText.drink;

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

interface DrinkListProps<Data, Item> extends StepProps {
  query: QueryState<Data>;
  getItems: (data: Data) => Item[];
  renderPrice: (drink: Item) => ReactNode;
  /** Names the area or store that the drinks come from. */
  sourceNotice: ReactNode;
  groupLabel?: string;
}

function DrinkList<Data, Item extends Drink & { productId: string }>({
  draft,
  steps,
  groupLabel,
  ...props
}: DrinkListProps<Data, Item>) {
  function selectDrink(productId: string): void {
    // A store that was suggested for another drink may not stock this one.
    const keepsStore = steps.isStoreFixed || productId === draft.productId;
    draft.update({ productId, storeId: keepsStore ? draft.storeId : undefined });
    steps.goNext();
  }

  return (
    <QueryList
      query={props.query}
      getItems={props.getItems}
      getKey={(drink) => drink.productId}
      getGroup={groupLabel ? () => groupLabel : undefined}
      header={
        <>
          <StepTitle>{text.title}</StepTitle>
          {props.sourceNotice}
          <SearchField
            label={browseText.searchDrinks}
            value={draft.drinkQuery}
            onChangeText={(drinkQuery) => draft.update({ drinkQuery })}
          />
          <GenreChips value={draft.genre} onChange={(genre) => draft.update({ genre })} />
        </>
      }
      empty={<NoDrinks draft={draft} />}
      showsPrices
      placeholderLeadingSize={PRODUCT_TILE_SIZE}
      renderRow={(drink) => (
        <ProductRow
          product={drink}
          trailing={props.renderPrice(drink)}
          onPress={() => selectDrink(drink.productId)}
        />
      )}
    />
  );
}

function AreaDrinks({ draft, steps }: StepProps) {
  const { drinkQuery, genre, area } = draft;
  const search = useDrinkSearch({ text: drinkQuery, genre, areaId: area.id });
  return (
    <DrinkList
      draft={draft}
      steps={steps}
      query={search}
      getItems={(data) => flattenPages(data)}
      groupLabel={search.data?.pages[0]?.closeMatches ? text.closeMatches : undefined}
      sourceNotice={<AreaChoice draft={draft} />}
      renderPrice={(drink) => (
        <CaptionedPrice caption={browseText.from} pricePaise={drink.lowestPricePaise} />
      )}
    />
  );
}

function StoreDrinks({ draft, steps, storeId }: StepProps & { storeId: string }) {
  const store = useStore(storeId).data;
  const catalogue = useCatalogue(storeId);
  const index = useMemo(() => indexCatalogue(catalogue.data?.items ?? []), [catalogue.data]);
  return (
    <DrinkList
      draft={draft}
      steps={steps}
      query={catalogue}
      getItems={() => filterCatalogue(index, draft.drinkQuery, draft.genre)}
      sourceNotice={
        store && <Notice tone="neutral" icon={Store} title={text.fromStore(store.name)} />
      }
      renderPrice={(drink) => (
        <Typography variant="amount">{formatRupees(drink.pricePaise)}</Typography>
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
