import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoreDetail } from '@/api/schema';
import { useUserPoint } from '@/hooks/useUserPoint';
import { homeText } from '@/i18n/browse';
import { MapPanel } from '@/ui/components/MapPanel';
import { MapPin } from '@/ui/components/MapPin';

export const STORE_MAP_HEIGHT = 164;
const STREET_ZOOM = 15;

/** Starts under the status bar. */
export function StoreLocationMap({ store }: { store: StoreDetail }) {
  const { id, lat, lng } = store;
  const insets = useSafeAreaInsets();
  const pin = <MapPin label={homeText.storePin(store.name)} isHighlighted />;
  return (
    <MapPanel
      viewport={{ lat, lng, zoom: STREET_ZOOM }}
      markers={[{ id, lat, lng, element: pin }]}
      userPoint={useUserPoint()}
      style={{ height: STORE_MAP_HEIGHT + insets.top }}
    />
  );
}
