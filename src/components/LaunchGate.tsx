import { useFonts } from 'expo-font';
import { type ReactNode, useEffect } from 'react';

import { useAppState, useServices } from '../contexts/StoreContext';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { fontAssets } from '../theme/fonts';

/** Runs the app's lifecycle, and keeps the splash screen until the data and fonts have loaded. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  useAppLifecycle();
  const { application } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLoadingData = useAppState((state) => state.loadStatus === 'loading');
  // After a font error the system font is used.
  const isReady = !isLoadingData && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) application.hideSplashScreen();
  }, [application, isReady]);

  return isReady ? children : null;
}
