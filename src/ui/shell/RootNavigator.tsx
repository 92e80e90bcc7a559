import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SELECTED_AREA } from '@/hooks/useAreas';
import { useConnectivityMonitor } from '@/hooks/useConnectivity';
import { useOptionalUser } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useStackOptions } from '@/ui/components/navigators';
import { PromptsProvider } from '@/ui/shell/PromptsProvider';
import { useTheme } from '@/ui/theme/useTheme';

export function RootNavigator() {
  useConnectivityMonitor();
  const { colors, isDark } = useTheme();
  const user = useOptionalUser();
  const [area] = useStoredValue(SELECTED_AREA);
  const isSignedIn = user !== null && area !== null;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <PromptsProvider>
          <BottomSheetModalProvider>
            <Stack screenOptions={useStackOptions()}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(signed-out)" />
              </Stack.Protected>
            </Stack>
          </BottomSheetModalProvider>
        </PromptsProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
