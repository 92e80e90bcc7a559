import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { Suspense, use } from 'react';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Adapters } from '@/services/adapters';
import { createServices } from '@/services/createServices';
import { FONT_ASSETS } from '@/ui/theme/typography';

/** Starts the app on `adapters`. The splash screen stays until the first route renders. */
export function registerApp(adapters: Adapters): void {
  const startUp = Promise.all([createServices(adapters), loadFonts(FONT_ASSETS)]);

  function Routes() {
    const [services] = use(startUp);
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={require.context('../app')} />
      </ServicesProvider>
    );
  }

  registerRootComponent(() => (
    <Suspense>
      <Routes />
    </Suspense>
  ));
}
