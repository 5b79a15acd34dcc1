import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLock } from './features/app-lock/AppLock';
import { FailureScreen } from './features/startup/FailureScreen';
import { useHideSplashScreen } from './features/startup/use-hide-splash-screen';
import { LocalizationProvider } from './i18n/LocalizationProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { NewerDatabaseError } from './operations/open-vault';
import { useBackgroundSync } from './queries/background-sync';
import { useDeviceLocalization } from './queries/device-state';
import { createQueryClient } from './queries/query-client';
import { useSettings } from './queries/settings';
import { useOpenedVault } from './queries/startup';
import { VaultContext } from './queries/vault-context';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { ToastProvider } from './ui/Toast';
import { useAreFontsReady } from './ui/fonts';
import { layoutStyles } from './ui/layout';

function OpenVaultApp(): ReactNode {
  const localization = useDeviceLocalization(useSettings().language);
  useBackgroundSync();
  useHideSplashScreen();

  return (
    <LocalizationProvider localization={localization}>
      <ErrorBoundary renderFallback={(reset) => <FailureScreen failure="crash" onRetry={reset} />}>
        <ToastProvider>
          <AppLock>
            <RootNavigator />
          </AppLock>
        </ToastProvider>
      </ErrorBoundary>
    </LocalizationProvider>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the vault are ready. */
function Startup(): ReactNode {
  const areFontsReady = useAreFontsReady();
  const { data: vault, error, refetch } = useOpenedVault();
  const systemLocalization = useDeviceLocalization('system');
  if (!areFontsReady) return null;

  if (error) {
    const failure = error instanceof NewerDatabaseError ? 'newerDatabase' : 'openError';
    return (
      <LocalizationProvider localization={systemLocalization}>
        <FailureScreen failure={failure} onRetry={() => refetch()} />
      </LocalizationProvider>
    );
  }
  return (
    vault && (
      <VaultContext value={vault}>
        <OpenVaultApp />
      </VaultContext>
    )
  );
}

interface AppProps {
  services: Services;
  /** Holds the open vault. A root that can remount while operations run must keep its own. */
  queryClient?: QueryClient;
}

export function App({ services, queryClient: keptClient }: AppProps): ReactNode {
  const [queryClient] = useState(keptClient ?? createQueryClient);
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="auto" />
              <Startup />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
