import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { getUserMessage } from './domain/userFacingError';
import { NativeViewsContext } from './hooks/useNativeViews';
import { ServicesContext } from './hooks/useServices';
import type { NativeViews } from './platform/nativeViews';
import { RecoveryScreen } from './screens/shell/RecoveryScreen';
import { SettingsThemeProvider } from './screens/shell/SettingsThemeProvider';
import type { Services } from './services/createServices';

/** What an entry point hands to the app. */
export interface AppEnvironment {
  loadServices(): Promise<Services>;
  nativeViews: NativeViews;
  /** Called when loading has ended, with or without success. */
  hideSplashScreen?(): void;
}

interface AppProvidersProps extends AppEnvironment {
  children: ReactNode;
}

type LoadResult = { services: Services } | { error: unknown };

const LOAD_FAILURE_MESSAGE =
  'Your notes are still on this device and have not been changed. Free some storage, then try again.';

export function AppProviders({
  loadServices,
  nativeViews,
  hideSplashScreen,
  children,
}: AppProvidersProps): ReactElement | null {
  const [loadResult, setLoadResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    if (loadResult) {
      hideSplashScreen?.();
      return;
    }
    loadServices().then(
      (services) => setLoadResult({ services }),
      (error: unknown) => {
        console.error(error);
        setLoadResult({ error });
      },
    );
  }, [loadResult, loadServices, hideSplashScreen]);

  if (!loadResult) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {'error' in loadResult ? (
          <RecoveryScreen
            title="Couldn’t open your notes"
            message={getUserMessage(loadResult.error, LOAD_FAILURE_MESSAGE)}
            onRetry={() => setLoadResult(null)}
          />
        ) : (
          <ErrorBoundary FallbackComponent={RenderErrorScreen}>
            <KeyboardProvider>
              <ServicesContext value={loadResult.services}>
                <NativeViewsContext value={nativeViews}>
                  <SettingsThemeProvider>{children}</SettingsThemeProvider>
                </NativeViewsContext>
              </ServicesContext>
            </KeyboardProvider>
          </ErrorBoundary>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Inkfold couldn’t show this screen. Your notes are safe."
      onRetry={() => resetErrorBoundary()}
    />
  );
}
