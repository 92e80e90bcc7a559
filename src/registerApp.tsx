import { registerRootComponent } from 'expo';
import { preventAutoHideAsync as keepSplashScreen } from 'expo-splash-screen';

import type { Adapters } from '@/services/adapters';
import { AppRoot } from '@/ui/shell/AppRoot';
import { ColorSchemeProvider } from '@/ui/theme/ColorSchemeProvider';

/** Starts the app on `adapters`. The splash screen stays until AppRoot has something to show. */
export function registerApp(adapters: Adapters): void {
  void keepSplashScreen();
  registerRootComponent(() => (
    <ColorSchemeProvider>
      <AppRoot adapters={adapters} routes={require.context('../app')} />
    </ColorSchemeProvider>
  ));
}
