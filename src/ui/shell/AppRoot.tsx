import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ComponentProps } from 'react';

import { ServicesProvider } from '@/providers/ServicesProvider';
import type { Adapters } from '@/services/adapters';
import { clearCacheStorage } from '@/services/cacheStorage';
import { createServices, type Services } from '@/services/createServices';
import { CrashScreen } from '@/ui/shell/CrashScreen';
import { FONT_ASSETS } from '@/ui/theme/typography';

interface AppRootProps {
  adapters: Adapters;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

interface AppRootState {
  services: Services | null;
  hasFailed: boolean;
  restartCount: number;
}

/** Starts the services, renders the routes, and is the error boundary for both. */
export class AppRoot extends Component<AppRootProps, AppRootState> {
  state: AppRootState = { services: null, hasFailed: false, restartCount: 0 };

  static getDerivedStateFromError(): Partial<AppRootState> {
    return { hasFailed: true };
  }

  componentDidMount(): void {
    void this.startServices(0);
  }

  componentDidCatch(error: Error): void {
    this.props.adapters.crashReports.recordError(error);
  }

  async startServices(restartCount: number): Promise<void> {
    const { adapters } = this.props;
    try {
      // A cached response may be the cause. The first restart keeps it, for the codes it holds.
      if (restartCount > 1) await clearCacheStorage(adapters.storage);
      const [services] = await Promise.all([
        createServices(adapters),
        // Text falls back to the system font.
        loadFonts(FONT_ASSETS).catch((error) => adapters.crashReports.recordError(error)),
      ]);
      this.setState({ services, hasFailed: false, restartCount }, hideSplashScreen);
    } catch (error) {
      adapters.crashReports.recordError(error as Error);
      this.setState({ hasFailed: true, restartCount }, hideSplashScreen);
    }
  }

  render() {
    const { services, hasFailed, restartCount } = this.state;
    if (hasFailed) {
      return (
        <CrashScreen
          isRepeated={restartCount > 0}
          onRestart={() => this.startServices(restartCount + 1)}
        />
      );
    }
    if (!services) return null;
    return (
      <ServicesProvider services={services}>
        {/* A restart opens Home, because the link that launched the app may be the cause. */}
        <ExpoRoot context={this.props.routes} location={restartCount > 0 ? '/' : undefined} />
      </ServicesProvider>
    );
  }
}
