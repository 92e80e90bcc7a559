import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/ui/theme/tokens';

const MIN_WIDTH_FOR_COLUMNS = 260;

/** One subscription to the phone's setting serves every component. */
export const IsDarkContext = createContext(false);

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = use(IsDarkContext);
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark };
}

/** True when the text is so large for the screen that columns must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
