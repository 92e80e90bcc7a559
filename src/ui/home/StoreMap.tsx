import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoreSummary } from '@/api/schema';
import type { Viewport } from '@/core/geography';
import {
  createClusterIndex,
  findNearestPoints,
  fitViewport,
  isNearby,
  listMapFeatures,
  type MapFeature,
} from '@/core/mapLayout';
import { useArea } from '@/hooks/useAreas';
import { useStorePins } from '@/hooks/useStores';
import { useUserPoint } from '@/hooks/useUserPoint';
import { homeText } from '@/i18n/browse';
import { IconButton } from '@/ui/components/IconButton';
import { MapPanel } from '@/ui/components/MapPanel';
import { MapPin } from '@/ui/components/MapPin';
import type { MapLayout } from '@/ui/home/MapWithSheet';
import { SPACING } from '@/ui/theme/tokens';

const NEARBY_STORE_COUNT = 5;
const CENTRAL_STORE_COUNT = 15;

interface StoreMapProps extends MapLayout {
  nearestStores: StoreSummary[];
  showsAffiliatedOnly: boolean;
}

/** Opens on the user and the nearest stores, or on the area's central stores from farther away. */
export function StoreMap({ nearestStores, showsAffiliatedOnly, ...layout }: StoreMapProps) {
  const area = useArea();
  const userPoint = useUserPoint();
  const pins = useStorePins().data;
  const [movedViewport, setMovedViewport] = useState<Viewport | null>(null);
  const clusterIndex = useMemo(
    () => createClusterIndex(pins?.filter((pin) => pin.affiliated || !showsAffiliatedOnly) ?? []),
    [pins, showsAffiliatedOnly],
  );
  const nearbyStores = nearestStores.filter(isNearby).slice(0, NEARBY_STORE_COUNT);
  const areaPoints = pins?.length ? findNearestPoints(pins, area, CENTRAL_STORE_COUNT) : [area];
  const points = userPoint && nearbyStores.length > 0 ? [userPoint, ...nearbyStores] : areaPoints;
  const viewport = movedViewport ?? fitViewport(points, layout.initialSize);

  function renderPin(feature: MapFeature) {
    if ('expansionZoom' in feature) {
      const { lat, lng, count, expansionZoom } = feature;
      return (
        <MapPin
          label={homeText.clusterPin(count)}
          text={String(count)}
          onPress={() => setMovedViewport({ lat, lng, zoom: expansionZoom })}
        />
      );
    }
    return (
      <MapPin
        label={homeText.storePin(nearestStores.find(({ id }) => id === feature.id)?.name)}
        isHighlighted={feature.id === nearbyStores[0]?.id}
        onPress={() => router.push(`/store/${feature.id}`)}
      />
    );
  }

  return (
    <>
      <MapPanel
        viewport={viewport}
        onViewportChange={setMovedViewport}
        markers={listMapFeatures(clusterIndex, viewport, layout.size).map((feature) => ({
          ...feature,
          element: renderPin(feature),
        }))}
        userPoint={userPoint}
        bottomInset={layout.hiddenHeight}
        style={StyleSheet.absoluteFill}
      />
      {movedViewport && (
        <View style={[styles.reset, { top: layout.hiddenHeight + SPACING.md }]}>
          <IconButton
            icon={LocateFixed}
            variant="floating"
            label={homeText.resetMap}
            onPress={() => setMovedViewport(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reset: { position: 'absolute', end: SPACING.lg } });
