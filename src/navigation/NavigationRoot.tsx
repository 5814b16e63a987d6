import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../contexts/ThemeContext';
import { RootStack } from './RootStack';
import type { StackRoutes } from './types';
import { useExternalNavigation } from './useExternalNavigation';

export function NavigationRoot(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const dispatchPendingRequest = useExternalNavigation(navigationRef);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.warning },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={dispatchPendingRequest}
      onStateChange={dispatchPendingRequest}
    >
      <RootStack />
    </NavigationContainer>
  );
}
