import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BlockingOverlay } from './src/components/feedback/BlockingOverlay';
import { CelebrationOverlay } from './src/components/feedback/CelebrationOverlay';
import { ErrorBoundary } from './src/components/feedback/ErrorBoundary';
import { StatusAnnouncer } from './src/components/feedback/StatusAnnouncer';
import { LaunchGate } from './src/components/LaunchGate';
import { LocaleProvider } from './src/contexts/LocaleContext';
import { RecordsProvider } from './src/contexts/RecordsContext';
import { StoreProvider } from './src/contexts/StoreContext';
import { ThemeProvider } from './src/contexts/ThemeContext';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { RecoveryScreen } from './src/screens/failure/RecoveryScreen';
import type { AppServices } from './src/services/types';

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider services={services}>
          <LocaleProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <LaunchGate>
                <BlockingOverlay>
                  <ErrorBoundary fallback={RecoveryScreen}>
                    <RecordsProvider>
                      <NavigationRoot />
                    </RecordsProvider>
                    <CelebrationOverlay />
                  </ErrorBoundary>
                </BlockingOverlay>
                <StatusAnnouncer />
              </LaunchGate>
            </ThemeProvider>
          </LocaleProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
