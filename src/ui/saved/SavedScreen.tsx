import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';

import { useSavedProducts, useSavedStores, type SavedKind } from '@/hooks/useSaved';
import { browseText, savedText } from '@/i18n/browse';
import { PRODUCT_TILE_SIZE } from '@/ui/components/Bottle';
import { DrinkLinkRow, StoreLinkRow } from '@/ui/components/browseRows';
import { Button } from '@/ui/components/Button';
import { Column } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { SPACING } from '@/ui/theme/tokens';

const KIND_OPTIONS = [
  { value: 'products', label: savedText.drinks },
  { value: 'stores', label: savedText.stores },
] as const;

export function SavedScreen() {
  const [kind, setKind] = useState<SavedKind>('products');
  return (
    <Screen title={savedText.title}>
      <Column style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}>
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </Column>
      {kind === 'products' ? <SavedDrinks /> : <SavedStores />}
    </Screen>
  );
}

function SavedDrinks() {
  return (
    <QueryList
      query={useSavedProducts()}
      getItems={(products) => products}
      getKey={(product) => product.productId}
      renderRow={(product) => <DrinkLinkRow product={product} />}
      placeholderLeadingSize={PRODUCT_TILE_SIZE}
      showsPrices
      empty={
        <MessageView
          icon={Heart}
          title={savedText.noDrinksTitle}
          message={savedText.noDrinksMessage}
        >
          <Button label={browseText.searchDrinks} onPress={() => router.push('/search')} />
        </MessageView>
      }
    />
  );
}

function SavedStores() {
  return (
    <QueryList
      query={useSavedStores()}
      getItems={(stores) => stores}
      getKey={(store) => store.id}
      renderRow={(store) => <StoreLinkRow store={store} />}
      empty={
        <MessageView
          icon={Heart}
          title={savedText.noStoresTitle}
          message={savedText.noStoresMessage}
        >
          <Button label={savedText.findStores} onPress={() => router.dismissTo('/')} />
        </MessageView>
      }
    />
  );
}
