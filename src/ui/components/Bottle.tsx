import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect, Text } from 'react-native-svg';

import type { Genre } from '@/core/genres';
import { BOTTLE_SHAPES, LABEL_COLORS } from '@/ui/components/bottleShapes';
import { RADIUS } from '@/ui/theme/tokens';
import { TYPOGRAPHY } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

const CENTER_X = 30;

function getInitials(name: string): string {
  const words = name.toUpperCase().match(/[A-Z0-9][^\s]*/g) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0))
    .join('');
}

function hashName(name: string): number {
  return [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

interface BottleProps {
  genre: Genre;
  /** Decides the label's colour and initials. Without it the label is blank. */
  name?: string;
  /** Picks the label's colour for a bottle without a name. */
  labelIndex?: number;
  height: number;
}

export const Bottle = memo(function Bottle({
  genre,
  name = '',
  labelIndex = hashName(name),
  height,
}: BottleProps) {
  const { body, cap, label, highlight, glassColor } = BOTTLE_SHAPES[genre];
  const { paper, ink } = LABEL_COLORS[labelIndex % LABEL_COLORS.length] ?? LABEL_COLORS[0];
  return (
    <View aria-hidden>
      <Svg width={height / 2} height={height} viewBox="0 0 60 120">
        <Ellipse cx={CENTER_X} cy={116.5} rx={22} ry={2.5} fill="#000000" opacity={0.14} />
        <Path d={body} fill={glassColor} />
        <Rect {...highlight} width={3.5} rx={1.75} fill="#FFFFFF" opacity={0.22} />
        <Rect x={CENTER_X - cap.width / 2} {...cap} rx={2} fill={cap.color} />
        <Rect x={CENTER_X - label.width / 2} {...label} rx={2.5} fill={paper} />
        <Text
          x={CENTER_X}
          y={label.y + label.height * 0.54}
          fill={ink}
          fontSize={13}
          fontFamily={TYPOGRAPHY.display.fontFamily}
          textAnchor="middle"
        >
          {getInitials(name)}
        </Text>
        <Rect
          x={CENTER_X - 7}
          y={label.y + label.height * 0.7}
          width={14}
          height={1.6}
          fill={ink}
          opacity={0.5}
        />
      </Svg>
    </View>
  );
});

/** The background that goes with a genre's bottle. */
export function useGenreColor(genre: Genre): string {
  const { colors, isDark } = useTheme();
  return isDark ? colors.border : BOTTLE_SHAPES[genre].tileColor;
}

export const PRODUCT_TILE_SIZE = 60;

export function ProductTile({
  size = PRODUCT_TILE_SIZE,
  ...bottleProps
}: Omit<BottleProps, 'height'> & { size?: number }) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor: useGenreColor(bottleProps.genre),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Bottle height={size * 0.88} {...bottleProps} />
    </View>
  );
}
