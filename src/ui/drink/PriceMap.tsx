import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import type { ProductStore } from '@/api/schema';
import { dropOverlappingPins, fitViewport, isNearby } from '@/core/mapLayout';
import { formatRupees } from '@/core/money';
import { useUserPoint } from '@/hooks/useUserPoint';
import { drinkText } from '@/i18n/browse';
import { MapPanel } from '@/ui/components/MapPanel';
import { MapPin } from '@/ui/components/MapPin';

const MAP_HEIGHT = 150;
const MAX_PIN_COUNT = 5;

/** The prices of the first stores of the list. The first store is highlighted. */
export function PriceMap({ stores }: { stores: ProductStore[] }) {
  const { width } = useWindowDimensions();
  const userPoint = useUserPoint();
  const firstStores = stores.slice(0, MAX_PIN_COUNT);
  const userPoints = userPoint && firstStores.some(isNearby) ? [userPoint] : [];
  const viewport = fitViewport([...userPoints, ...firstStores], { width, height: MAP_HEIGHT });
  const markers = dropOverlappingPins(firstStores, viewport.zoom).map((store, index) => {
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
