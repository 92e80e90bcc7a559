import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import type { AdminStoreSummary } from '@/api/schema';
import { useAdminAreas } from '@/hooks/admin/useAdminAreas';
import { useAdminStores } from '@/hooks/admin/useAdminStores';
import { flattenPages } from '@/hooks/pagination';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { adminStoreText as text } from '@/i18n/admin/stores';
import { commonText } from '@/i18n/common';
import { joinDetails } from '@/i18n/format';
import { Badge } from '@/ui/components/Badge';
import { Button } from '@/ui/components/Button';
import { Chip, ChipScroller } from '@/ui/components/Chip';
import { PageTitle } from '@/ui/components/Headings';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { QueryList } from '@/ui/components/QueryList';
import { Screen } from '@/ui/components/Screen';
import { SearchField } from '@/ui/components/SearchField';
import { Typography } from '@/ui/components/Typography';

function AdminStoreRow({ store, areaName }: { store: AdminStoreSummary; areaName?: string }) {
  return (
    <ListRow
      title={store.name}
      subtitle={store.address}
      onPress={() => router.push(`/admin/store/${store.id}`)}
    >
      <Row gap="xs" wrap>
        <Typography variant="caption" color="textSecondary">
          {joinDetails(areaName, store.licenceNumber)}
        </Typography>
        {!store.affiliated && <Badge label={text.notAffiliated} />}
        {store.overchargeCount > 0 && (
          <Badge tone="error" label={text.reportCount(store.overchargeCount)} />
        )}
      </Row>
    </ListRow>
  );
}

export function AdminStoresScreen() {
  const [searchText, setSearchText] = useState('');
  const [areaId, setAreaId] = useState<string>();
  const [overchargedOnly, setOverchargedOnly] = useState(false);
  const areas = useAdminAreas().data ?? [];
  const storesQuery = useAdminStores({ q: useDebouncedValue(searchText), areaId, overchargedOnly });

  const addButton = (
    <Button
      isCompact
      icon={Plus}
      label={commonText.add}
      accessibilityLabel={text.add}
      onPress={() => router.push('/admin/store/new')}
    />
  );
  const header = (
    <>
      <PageTitle title={text.title} actions={addButton} />
      <SearchField label={text.search} value={searchText} onChangeText={setSearchText} />
      <ChipScroller>
        <Chip
          icon={TriangleAlert}
          label={text.overchargeFilter}
          isSelected={overchargedOnly}
          onPress={() => setOverchargedOnly(!overchargedOnly)}
        />
        {areas.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === areaId}
            onPress={() => setAreaId(id === areaId ? undefined : id)}
          />
        ))}
      </ChipScroller>
    </>
  );

  return (
    <Screen isTab>
      <QueryList
        query={storesQuery}
        header={header}
        getItems={(data) => flattenPages(data)}
        getKey={(store) => store.id}
        renderRow={(store) => (
          <AdminStoreRow
            store={store}
            areaName={areas.find(({ id }) => id === store.areaId)?.name}
          />
        )}
        empty={<MessageView icon={Store} title={text.emptyTitle} message={text.emptyMessage} />}
      />
    </Screen>
  );
}
