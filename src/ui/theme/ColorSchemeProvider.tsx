import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { IsDarkContext } from '@/ui/theme/useTheme';

export function ColorSchemeProvider({ children }: PropsWithChildren) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
