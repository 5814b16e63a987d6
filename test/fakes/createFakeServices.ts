import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type {
  AppServices,
  ConfirmationRequest,
  DeviceLocale,
  HapticType,
} from '../../src/services/types';
import { FakeClock } from './FakeClock';
import { FakeEventSource } from './FakeEventSource';
import { FakeFiles } from './FakeFiles';
import { FakeReminders } from './FakeReminders';
import { FakeStorage } from './FakeStorage';

export function createFakeServices({ storage = new FakeStorage(), clock = new FakeClock() } = {}) {
  const foregroundEvents = new FakeEventSource<void>();
  const services = {
    storage,
    clock,
    files: new FakeFiles(),
    reminders: new FakeReminders(),
    crypto: {
      createId: (): string => randomUUID(),
      createSalt: async () => randomBytes(16).toString('hex'),
      hashText: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    dialogs: {
      isConfirming: true,
      requests: [] as ConfirmationRequest[],
      async requestConfirmation(request: ConfirmationRequest) {
        this.requests.push(request);
        return this.isConfirming;
      },
    },
    lifecycle: {
      enterForeground: () => foregroundEvents.emitEvent(),
      subscribeToForeground: (listener: () => void) => foregroundEvents.addListener(listener),
    },
    locale: {
      current: { languageTags: ['en-GB'], firstWeekday: 1, uses24HourClock: true } as DeviceLocale,
      getLocale() {
        return this.current;
      },
    },
    feedback: {
      haptics: [] as HapticType[],
      announcements: [] as string[],
      playHaptic(type: HapticType) {
        this.haptics.push(type);
      },
      announceText(text: string) {
        this.announcements.push(text);
      },
    },
    application: {
      isSplashScreenVisible: true,
      getVersion: () => '1.2.3',
      hideSplashScreen() {
        this.isSplashScreenVisible = false;
      },
      applyOrientationPolicy() {},
    },
  };
  return services satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
