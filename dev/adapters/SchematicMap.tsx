import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { projectPoint, type Size } from '@/core/geography';
import type { MapProps } from '@/services/adapters';
import { useTheme } from '@/ui/theme/useTheme';

const MINOR_STREETS =
  'M0 22h190M0 51h120M60 74h130M0 108h190M0 139h96M80 163h110M18 0v190M47 0v108M83 22v168M112 0v74M136 51v139M168 0v139M47 139v51';
const MAJOR_ROADS =
  'M-20 70C120 95 220 20 480 60M90-20C120 140 60 300 150 700M-20 330C140 250 260 260 480 130M300-20C270 160 330 330 280 700';
const RIVER = 'M-20 200C60 150 110 230 190 205S300 120 350 170 420 230 480 200';
const LIGHT_PALETTE = { land: '#E9E7DC', street: '#FFFFFF', water: '#B9DCEA' };
const DARK_PALETTE = { land: '#1A221E', street: '#2F3A34', water: '#1B3A4B' };

/** Correctly placed pins over a schematic street pattern. */
export function SchematicMap({ viewport, markers }: MapProps) {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const [size, setSize] = useState<Size | null>(null);
  const patternId = useId();
  const center = projectPoint(viewport, viewport.zoom);

  return (
    <View
      style={[styles.map, { backgroundColor: palette.land }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={190}
            height={190}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(9) scale(0.62)"
          >
            <Path d={MINOR_STREETS} stroke={palette.street} strokeWidth={2.2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        <Path d={RIVER} stroke={palette.water} strokeWidth={6} fill="none" />
        <Path d={MAJOR_ROADS} stroke={palette.street} strokeWidth={4.5} fill="none" />
      </Svg>
      {size &&
        markers.map((marker) => {
          const position = projectPoint(marker, viewport.zoom);
          const left = size.width / 2 + position.x - center.x;
          const top = size.height / 2 + position.y - center.y;
          return (
            <View key={marker.id} style={[styles.marker, { left, top }]}>
              {marker.element}
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: 120,
    height: 48,
    marginLeft: -60,
    marginTop: -24,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
