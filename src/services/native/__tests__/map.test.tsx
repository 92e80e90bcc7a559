import Mapbox, { Camera, MapView } from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import type { MapProps } from '@/services/adapters';
import { createMapAdapter } from '@/services/native/map';
import { pressButton } from '@/testing/interactions';
import { MapPin } from '@/ui/components/MapPin';

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() },
  Camera: 'Camera',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  StyleURL: { Street: 'street', Dark: 'dark' },
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const VIEWPORT = { lat: 13.04, lng: 80.23, zoom: 14 };

function renderMap(props: Partial<MapProps> = {}) {
  const { Map } = createMapAdapter('pk.token');
  render(<Map viewport={VIEWPORT} markers={[]} {...props} />);
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => jest.clearAllMocks());

it('keeps telemetry off until it is enabled', () => {
  createMapAdapter('pk.token').setTelemetryEnabled(true);

  expect(jest.mocked(Mapbox.setTelemetryEnabled).mock.calls).toEqual([[false], [true]]);
});

it('does not touch Mapbox without an access token', () => {
  const { Map, setTelemetryEnabled } = createMapAdapter(undefined);

  setTelemetryEnabled(true);
  render(<Map viewport={VIEWPORT} markers={[]} />);

  expect(screen.toJSON()).toBeNull();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
});

it('passes the centre as longitude, then latitude', () => {
  renderMap();

  expect(screen.UNSAFE_getByType(Camera).props.centerCoordinate).toEqual([80.23, 13.04]);
});

it('keeps the logo and attribution above bottomInset', () => {
  const { logoPosition, attributionPosition } = renderMap({ bottomInset: 200 }).props;

  expect(logoPosition.bottom).toBeGreaterThan(200);
  expect(attributionPosition.bottom).toBeGreaterThan(200);
});

it.each([
  ['light', 'street'],
  ['dark', 'dark'],
])('in %s mode uses the %s style', (colorScheme, expectedStyle) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  expect(renderMap().props.styleURL).toBe(expectedStyle);
});

it('lets a marker be pressed', async () => {
  const onPress = jest.fn();
  const element = <MapPin label="Store" onPress={onPress} />;
  renderMap({ markers: [{ id: '1', ...VIEWPORT, element }] });

  await pressButton('Store');

  expect(onPress).toHaveBeenCalled();
});

it('is static without onViewportChange', () => {
  expect(renderMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it('reports where the user moved the map', () => {
  const onViewportChange = jest.fn();

  fireEvent(renderMap({ onViewportChange }), 'mapIdle', {
    properties: { center: [80.3, 13.1], zoom: 12 },
  });

  expect(onViewportChange).toHaveBeenCalledWith({ lat: 13.1, lng: 80.3, zoom: 12 });
});

it('does not report arriving at the given viewport', () => {
  const onViewportChange = jest.fn();

  fireEvent(renderMap({ onViewportChange }), 'mapIdle', {
    properties: { center: [80.2300001, 13.0399999], zoom: 14.000001 },
  });

  expect(onViewportChange).not.toHaveBeenCalled();
});
