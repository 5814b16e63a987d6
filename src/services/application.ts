import Constants from 'expo-constants';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { Dimensions } from 'react-native';

import { logError } from './logError';
import type { ApplicationService } from './types';

const MIN_TABLET_SHORT_SIDE = 600;

// Must run before the first render, or the splash screen hides by itself.
SplashScreen.preventAutoHideAsync().catch(logError);

export const deviceApplication: ApplicationService = {
  getVersion: () => Constants.expoConfig?.version ?? '',
  hideSplashScreen: () => SplashScreen.hide(),
  applyOrientationPolicy() {
    const { width, height } = Dimensions.get('screen');
    const isTablet = Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;
    lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(logError);
  },
};
