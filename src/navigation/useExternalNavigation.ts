import {
  CommonActions,
  type NavigationAction,
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../contexts/StoreContext';
import type { StackRoutes } from './types';

interface NavigationRequest {
  routeName: keyof StackRoutes;
  action: NavigationAction;
}

/**
 * Opens the screen for a reminder tap or a tapped file. The request waits while its route does not
 * exist, as before the code is created; call the returned function whenever the routes may change.
 */
export function useExternalNavigation(navigation: NavigationContainerRef<StackRoutes>): () => void {
  const { files, reminders } = useServices();
  const pendingRequestRef = useRef<NavigationRequest>(undefined);

  const dispatchPendingRequest = useCallback(() => {
    const request = pendingRequestRef.current;
    if (!request || !navigation.isReady()) return;
    if (!navigation.getRootState()?.routeNames.includes(request.routeName)) return;
    pendingRequestRef.current = undefined;
    navigation.dispatch(request.action);
  }, [navigation]);

  useEffect(() => {
    function requestNavigation(routeName: keyof StackRoutes, action: NavigationAction): void {
      pendingRequestRef.current = { routeName, action };
      dispatchPendingRequest();
    }

    const unsubscribeFromTaps = reminders.subscribeToTaps(() =>
      requestNavigation('DailyReview', CommonActions.navigate('DailyReview')),
    );
    // Pushed, because a second file can arrive under the URI of the one being previewed.
    const unsubscribeFromFiles = files.subscribeToOpenedFiles((uri) =>
      requestNavigation('Import', StackActions.push('Import', { uri })),
    );
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromFiles();
    };
  }, [dispatchPendingRequest, files, reminders]);

  return dispatchPendingRequest;
}
