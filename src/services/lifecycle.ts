import { AppState } from 'react-native';

import type { LifecycleService } from './types';

export const deviceLifecycle: LifecycleService = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
};
