import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';

import { flattenPages } from '@/hooks/pagination';
import { useArea } from '@/hooks/useAreas';
import type { StoreFilters, useStores } from '@/hooks/useStores';
import { browseText, homeText } from '@/i18n/browse';
import { ActiveOrderCard } from '@/ui/components/ActiveOrderCard';
import { StoreLinkRow } from '@/ui/components/browseRows';
import { Button } from '@/ui/components/Button';
import { Chip } from '@/ui/components/Chip';
import { ClosureNotice } from '@/ui/components/ClosureNotice';
import { Row } from '@/ui/components/Layout';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Typography } from '@/ui/components/Typography';
import { LocationNotice } from '@/ui/home/LocationNotice';
import { Shortcuts } from '@/ui/home/Shortcuts';
import { SPACING } from '@/ui/theme/tokens';

export const NO_FILTERS: StoreFilters = { openNow: false, affiliated: false };

interface FilterProps {
  filters: StoreFilters;
  onFiltersChange: (filters: StoreFilters) => void;
}

interface StoreListProps extends FilterProps {
  stores: ReturnType<typeof useStores>;
}

/** The content of Home's sheet. */
export function StoreList({ stores, ...filterProps }: StoreListProps) {
  const SheetScrollView = useBottomSheetScrollableCreator();
  const firstPage = stores.data?.pages[0];
  return (
    <QueryList
      query={stores}
      getItems={(data) => flattenPages(data)}
      getKey={(store) => store.id}
      renderRow={(store) => <StoreLinkRow store={store} />}
      renderScrollComponent={SheetScrollView}
      showsPrices
      header={
        <>
          <ActiveOrderCard />
          <ClosureNotice closures={firstPage?.closures ?? []} />
          <Shortcuts />
          <LocationNotice />
          <FilterRow storeCount={firstPage?.total} {...filterProps} />
        </>
      }
      empty={<NoStores {...filterProps} />}
    />
  );
}

function FilterRow({
  storeCount,
  filters,
  onFiltersChange,
}: FilterProps & { storeCount?: number }) {
  const renderChip = (name: keyof StoreFilters, label: string) => (
    <Chip
      label={label}
      isSelected={filters[name]}
      onPress={() => onFiltersChange({ ...filters, [name]: !filters[name] })}
    />
  );
  return (
    <Row
      justify="space-between"
      wrap
      style={{ columnGap: SPACING.sm, marginVertical: -SPACING.xs }}
    >
      <Typography variant="heading" aria-live="polite">
        {storeCount === undefined ? homeText.stores : browseText.storeCount(storeCount)}
      </Typography>
      <Row wrap style={{ columnGap: SPACING.sm, flexShrink: 1 }}>
        {renderChip('openNow', homeText.openNow)}
        {renderChip('affiliated', browseText.payInApp)}
      </Row>
    </Row>
  );
}

function NoStores({ filters, onFiltersChange }: FilterProps) {
  const area = useArea();
  if (filters.openNow || filters.affiliated) {
    return (
      <MessageView icon={Store} title={homeText.noMatchTitle} message={homeText.noMatchMessage}>
        <Button
          variant="secondary"
          label={homeText.clearFilters}
          onPress={() => onFiltersChange(NO_FILTERS)}
        />
      </MessageView>
    );
  }
  return (
    <MessageView
      icon={Store}
      title={homeText.noStoresTitle(area.name)}
      message={homeText.noStoresMessage}
    >
      <Button
        variant="secondary"
        label={browseText.changeArea}
        onPress={() => router.push('/areas')}
      />
    </MessageView>
  );
}
