import Mapbox, { Camera, MapView, MarkerView, StyleURL, type MapState } from '@rnmapbox/maps';
import { useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { projectPoint, type Viewport } from '@/core/geography';
import type { MapAdapter, MapProps } from '@/services/adapters';

const ORNAMENT_MARGIN = 8;
const CAMERA_ANIMATION_MS = 300;
const ZOOM_TOLERANCE = 0.01;

/** Mapbox returns the camera with rounding errors, so less than one point is no movement. */
function isSameViewport(first: Viewport, second: Viewport): boolean {
  const firstCenter = projectPoint(first, first.zoom);
  const secondCenter = projectPoint(second, first.zoom);
  const distance = Math.hypot(firstCenter.x - secondCenter.x, firstCenter.y - secondCenter.y);
  return distance < 1 && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE;
}

function MapboxMap({ viewport, onViewportChange, markers, bottomInset = 0 }: MapProps) {
  const isDark = useColorScheme() === 'dark';
  const { lat, lng, zoom } = viewport;
  const cameraStop = useMemo(
    () => ({ centerCoordinate: [lng, lat], zoomLevel: zoom }),
    [lat, lng, zoom],
  );
  const [initialCameraStop] = useState(cameraStop);
  const isInteractive = onViewportChange !== undefined;
  const bottom = bottomInset + ORNAMENT_MARGIN;

  function reportViewport({ properties }: MapState): void {
    const [centerLng = lng, centerLat = lat] = properties.center;
    const newViewport = { lat: centerLat, lng: centerLng, zoom: properties.zoom };
    if (!isSameViewport(viewport, newViewport)) onViewportChange?.(newViewport);
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      // Android's SurfaceView ignores rounded corners and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, right: ORNAMENT_MARGIN }}
      onMapIdle={reportViewport}
    >
      <Camera
        defaultSettings={initialCameraStop}
        {...cameraStop}
        animationMode="easeTo"
        animationDuration={CAMERA_ANIMATION_MS}
      />
      {markers.map((marker) => (
        <MarkerView key={marker.id} coordinate={[marker.lng, marker.lat]} allowOverlap>
          {marker.element}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Mapbox crashes without `accessToken`, so a development build without one draws no map. */
export function createMapAdapter(accessToken: string | undefined): MapAdapter {
  if (!accessToken) return { Map: () => null, setTelemetryEnabled: () => undefined };
  void Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
  return {
    Map: MapboxMap,
    setTelemetryEnabled: (isEnabled) => Mapbox.setTelemetryEnabled(isEnabled),
  };
}
