import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/ui/theme/tokens';

const MIN_WIDTH_FOR_COLUMNS = 260;

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark };
}

/** True when the text is so large for the screen that columns must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
