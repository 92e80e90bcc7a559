import { View } from 'react-native';

import { RADIUS, type ColorName } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface UsageBarProps {
  value: number;
  maxValue: number;
  color: ColorName;
  trackColor: ColorName;
}

/** How much of an allowance is used. Decorative: text beside it gives the figures. */
export function UsageBar({ value, maxValue, color, trackColor }: UsageBarProps) {
  const { colors } = useTheme();
  const percentage = Math.min(100, (value / maxValue) * 100);
  const barStyle = { height: 6, borderRadius: RADIUS.pill };
  return (
    <View aria-hidden style={[barStyle, { backgroundColor: colors[trackColor] }]}>
      <View style={[barStyle, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
