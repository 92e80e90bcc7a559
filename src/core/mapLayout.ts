import Supercluster from 'supercluster';

import {
  projectPoint,
  unprojectPoint,
  type Point,
  type Size,
  type Viewport,
} from '@/core/geography';

const MAX_FITTED_ZOOM = 14.5;
/** Keeps the zoom finite on a map that is tiny, or has no size while its screen is hidden. */
const MIN_FITTED_LENGTH = 64;
const CLUSTER_RADIUS = 40;
/** Farther than this from every store, the user is browsing another city. */
const MAX_NEARBY_METERS = 25_000;

/** The space that a pin with a price takes. */
const PIN_SIZE: Size = { width: 72, height: 44 };

type Pin = Point & { id: string };

export type ClusterIndex = Supercluster<{ id: string }>;

/** One store, or a cluster of `count` stores that splits at `expansionZoom`. */
export type MapFeature = Pin & ({ count: 1 } | { count: number; expansionZoom: number });

export function isNearby(store: { distanceMeters: number | null }): boolean {
  return store.distanceMeters !== null && store.distanceMeters <= MAX_NEARBY_METERS;
}

/** The `count` points that are nearest to `center` on the map. */
export function findNearestPoints(points: readonly Point[], center: Point, count: number): Point[] {
  const measureOffset = ({ lat, lng }: Point) => Math.hypot(lat - center.lat, lng - center.lng);
  return [...points].sort((a, b) => measureOffset(a) - measureOffset(b)).slice(0, count);
}

/** The closest view of a map of `size` that shows a whole pin at each of `points` (at least 1). */
export function fitViewport(points: readonly Point[], size: Size): Viewport {
  const positions = points.map((point) => projectPoint(point, 0));
  const xValues = positions.map(({ x }) => x);
  const yValues = positions.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    Math.max(MIN_FITTED_LENGTH, size.width - PIN_SIZE.width * 1.25) / (right - left),
    Math.max(MIN_FITTED_LENGTH, size.height - PIN_SIZE.height * 1.25) / (bottom - top),
  );
  return {
    ...unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.min(MAX_FITTED_ZOOM, Math.log2(scale)),
  };
}

/** The points whose pins are wholly on the map and cover no pin of an earlier point. */
export function selectVisiblePins<Item extends Point>(
  points: readonly Item[],
  viewport: Viewport,
  size: Size,
): Item[] {
  function isWithin(point: Point, other: Point, { width, height }: Size): boolean {
    const position = projectPoint(point, viewport.zoom);
    const { x, y } = projectPoint(other, viewport.zoom);
    return Math.abs(position.x - x) < width && Math.abs(position.y - y) < height;
  }
  const maxOffset = {
    width: (size.width - PIN_SIZE.width) / 2,
    height: (size.height - PIN_SIZE.height) / 2,
  };
  const keptPoints: Item[] = [];
  for (const point of points) {
    const overlaps = keptPoints.some((keptPoint) => isWithin(point, keptPoint, PIN_SIZE));
    if (!overlaps && isWithin(point, viewport, maxOffset)) keptPoints.push(point);
  }
  return keptPoints;
}

export function createClusterIndex(pins: readonly Pin[]): ClusterIndex {
  return new Supercluster<{ id: string }>({ radius: CLUSTER_RADIUS, maxZoom: 18 }).load(
    pins.map(({ id, lat, lng }) => ({
      type: 'Feature',
      properties: { id },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );
}

/** The stores and clusters on a map of `size` at `viewport`. */
export function listMapFeatures(index: ClusterIndex, viewport: Viewport, size: Size): MapFeature[] {
  const { x, y } = projectPoint(viewport, viewport.zoom);
  const [halfWidth, halfHeight] = [size.width / 2, size.height / 2];
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight }, viewport.zoom);
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight }, viewport.zoom);
  return index
    .getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], viewport.zoom)
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster' in properties)) return { id: properties.id, lat, lng, count: 1 };
      return {
        id: `cluster-${properties.cluster_id}`,
        lat,
        lng,
        count: properties.point_count,
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    });
}
