import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceApplication } from './application';
import { deviceClock } from './clock';
import { deviceCrypto } from './crypto';
import { deviceDialogs } from './dialogs';
import { deviceFeedback } from './feedback';
import { createDeviceFiles } from './files';
import { deviceLifecycle } from './lifecycle';
import { deviceLocale } from './locale';
import { createDeviceReminders } from './reminders';
import type { AppServices } from './types';

export function createDeviceServices(): AppServices {
  return {
    storage: AsyncStorage,
    clock: deviceClock,
    crypto: deviceCrypto,
    files: createDeviceFiles(),
    reminders: createDeviceReminders(),
    dialogs: deviceDialogs,
    lifecycle: deviceLifecycle,
    locale: deviceLocale,
    feedback: deviceFeedback,
    application: deviceApplication,
  };
}
