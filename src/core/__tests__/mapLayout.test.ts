import { projectPoint } from '@/core/geography';
import {
  createClusterIndex,
  findNearestPoints,
  fitViewport,
  listMapFeatures,
  selectVisiblePins,
} from '@/core/mapLayout';

const SIZE = { width: 390, height: 200 };
const STORE = { id: 'store', lat: 13.04, lng: 80.23 };
const NEIGHBOUR = { id: 'neighbour', lat: 13.0405, lng: 80.2305 };
const DISTANT_STORE = { id: 'distant', lat: 13.2, lng: 80.3 };
const index = createClusterIndex([STORE, NEIGHBOUR, DISTANT_STORE]);

it('fits two points inside the map', () => {
  const { zoom } = fitViewport([STORE, DISTANT_STORE], SIZE);

  const height = projectPoint(STORE, zoom).y - projectPoint(DISTANT_STORE, zoom).y;

  expect(height).toBeGreaterThan(SIZE.height / 2);
  expect(height).toBeLessThan(SIZE.height);
});

it('limits the zoom for a single point', () => {
  expect(fitViewport([STORE], SIZE).zoom).toBe(14.5);
});

it('gives a finite zoom for a map without a size', () => {
  const { zoom } = fitViewport([STORE, DISTANT_STORE], { width: 0, height: 0 });

  expect(Number.isFinite(zoom)).toBe(true);
});

it('finds the points nearest to a centre', () => {
  const points = [DISTANT_STORE, NEIGHBOUR, STORE];

  expect(findNearestPoints(points, STORE, 2)).toEqual([STORE, NEIGHBOUR]);
});

it.each([
  ['would cover an earlier one', NEIGHBOUR],
  ['is beyond the edge', DISTANT_STORE],
])('drops a pin that %s', (_name, point) => {
  expect(selectVisiblePins([STORE, point], { ...STORE, zoom: 13 }, SIZE)).toEqual([STORE]);
});

it('clusters neighbours and leaves out stores beyond the edge', () => {
  expect(listMapFeatures(index, { ...STORE, zoom: 13 }, SIZE)).toMatchObject([{ count: 2 }]);
});

it('splits a cluster at its expansion zoom', () => {
  const [cluster] = listMapFeatures(index, { ...STORE, zoom: 13 }, SIZE);
  const zoom = cluster && 'expansionZoom' in cluster ? cluster.expansionZoom : 13;

  const features = listMapFeatures(index, { ...STORE, zoom }, SIZE);

  expect(features.map(({ id }) => id).sort()).toEqual([NEIGHBOUR.id, STORE.id]);
});
