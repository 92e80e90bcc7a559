import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import type { ProductStore } from '@/api/schema';
import { fitViewport, isNearby, selectVisiblePins } from '@/core/mapLayout';
import { formatRupees } from '@/core/money';
import { useUserPoint } from '@/hooks/useUserPoint';
import { drinkText } from '@/i18n/browse';
import { MapPanel } from '@/ui/components/MapPanel';
import { MapPin } from '@/ui/components/MapPin';

const MAP_HEIGHT = 170;
const FITTED_STORE_COUNT = 3;

/** Prices around the first stores of the list. The first store is highlighted. */
export function PriceMap({ stores }: { stores: ProductStore[] }) {
  const size = { width: useWindowDimensions().width, height: MAP_HEIGHT };
  const userPoint = useUserPoint();
  const firstStores = stores.slice(0, FITTED_STORE_COUNT);
  const userPoints = userPoint && firstStores.some(isNearby) ? [userPoint] : [];
  const viewport = fitViewport([...userPoints, ...firstStores], size);
  const markers = selectVisiblePins(stores, viewport, size).map((store, index) => {
    const price = formatRupees(store.pricePaise);
    const element = (
      <MapPin
        label={drinkText.pricePin(price, store.name)}
        text={price}
        isHighlighted={index === 0}
        onPress={() => router.push(`/store/${store.id}`)}
      />
    );
    return { id: store.id, lat: store.lat, lng: store.lng, element };
  });
  return (
    <MapPanel
      viewport={viewport}
      markers={markers}
      userPoint={userPoints[0]}
      style={{ height: MAP_HEIGHT }}
    />
  );
}
