import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { isNearby } from '@/core/mapLayout';
import { useArea } from '@/hooks/useAreas';
import { useStores } from '@/hooks/useStores';
import { browseText, homeText } from '@/i18n/browse';
import { getErrorText } from '@/i18n/errors';
import { ActiveOrderCard } from '@/ui/components/ActiveOrderCard';
import { Button } from '@/ui/components/Button';
import { MessageView } from '@/ui/components/MessageView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { ShoppingScreen } from '@/ui/components/ShoppingScreen';
import { HomeHeader } from '@/ui/home/HomeHeader';
import { MapWithSheet } from '@/ui/home/MapWithSheet';
import { NO_FILTERS, StoreList } from '@/ui/home/StoreList';
import { StoreMap } from '@/ui/home/StoreMap';

export function HomeScreen() {
  const area = useArea();
  const [filters, setFilters] = useState(NO_FILTERS);
  const stores = useStores(filters);
  const nearestStores = stores.data?.pages[0]?.items ?? [];

  if (hasErrorCode(stores.error, 'area_inactive', 'under_age')) {
    return (
      <Screen isTab>
        <HomeHeader hidesSearch />
        <ScrollContent>
          <ActiveOrderCard />
          <MessageView
            icon={MapPinOff}
            tone="warning"
            title={homeText.unavailableTitle(area.name)}
            message={getErrorText(stores.error)}
          >
            <Button label={browseText.changeArea} onPress={() => router.push('/areas')} />
          </MessageView>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <ShoppingScreen isTab>
      <HomeHeader isNearStores={nearestStores.some(isNearby)} />
      <MapWithSheet
        key={area.id}
        renderMap={(layout) => (
          <StoreMap
            nearestStores={nearestStores}
            showsAffiliatedOnly={filters.affiliated}
            {...layout}
          />
        )}
      >
        <StoreList stores={stores} filters={filters} onFiltersChange={setFilters} />
      </MapWithSheet>
    </ShoppingScreen>
  );
}
