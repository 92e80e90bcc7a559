import MapPinned from 'lucide-react-native/icons/map-pinned';

import { flattenPages } from '@/hooks/pagination';
import { useGiftQuote } from '@/hooks/useGifts';
import { useProductStores } from '@/hooks/useProduct';
import { sendGiftText } from '@/i18n/gifts';
import { Badge } from '@/ui/components/Badge';
import { RowCard } from '@/ui/components/Card';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { ProductRow } from '@/ui/components/ProductRow';
import { QueryList } from '@/ui/components/QueryList';
import { getVisibleData } from '@/ui/components/QueryView';
import { ScrollContent } from '@/ui/components/Screen';
import { AreaChoice } from '@/ui/gifts/send/AreaChoice';
import { CaptionedPrice } from '@/ui/components/CaptionedPrice';
import { QuoteFallback } from '@/ui/gifts/send/QuoteFallback';
import { StepLayout, StepTitle, type StepProps } from '@/ui/gifts/send/StepLayout';

const text = sendGiftText.store;

export function StoreStep({ draft, steps, productId }: StepProps & { productId: string }) {
  const quoteQuery = useGiftQuote({ productId, areaId: draft.area.id });
  const stores = useProductStores(productId, draft.area.id, 'distance');
  const quote = getVisibleData(quoteQuery);

  function selectStore(storeId: string | undefined): void {
    draft.update({ storeId });
    steps.goNext();
  }

  const heading = (
    <>
      <StepTitle>{text.title}</StepTitle>
      <AreaChoice draft={draft} />
    </>
  );

  if (!quote) {
    return (
      <StepLayout steps={steps}>
        <ScrollContent>
          {heading}
          <QuoteFallback quote={quoteQuery} draft={draft} steps={steps} />
        </ScrollContent>
      </StepLayout>
    );
  }

  return (
    <StepLayout steps={steps}>
      <QueryList
        query={stores}
        getItems={(data) => flattenPages(data).filter((store) => store.affiliated)}
        getKey={(store) => store.id}
        getGroup={() => text.suggest}
        header={
          <>
            {heading}
            <RowCard>
              <ProductRow
                product={quote.product}
                trailing={
                  <CaptionedPrice caption={text.highestPrice} pricePaise={quote.pricePaise} />
                }
              />
              <ListRow
                leading={
                  <IconCircle icon={MapPinned} size={44} color="onPrimary" background="primary" />
                }
                title={text.anyStore(quote.area.name)}
                subtitle={text.anyStoreDetail(quote.storeCount)}
                onPress={() => selectStore(undefined)}
              />
            </RowCard>
          </>
        }
        empty={<></>}
        renderRow={(store) => (
          <ListRow
            title={store.name}
            subtitle={store.address}
            trailing={
              store.id === draft.storeId && <Badge tone="success" label={sendGiftText.selected} />
            }
            onPress={() => selectStore(store.id)}
          />
        )}
      />
    </StepLayout>
  );
}
