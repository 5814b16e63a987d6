import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { ReminderContent, ReminderService } from './types';

// Scheduling under an existing identifier replaces that notification.
const REMINDER_ID = 'evening-reminder';
const CHANNEL_ID = 'evening-reminder';

/** A no-op on iOS. */
async function createAndroidChannel({ channelName }: ReminderContent): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createDeviceReminders(): ReminderService {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission(content) {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel(content);
      return (await Notifications.requestPermissionsAsync()).status === 'granted';
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).status === 'granted',
    async scheduleDaily(time, content) {
      await createAndroidChannel(content);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title: content.title, body: content.body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...time,
        },
      });
    },
    cancelDaily: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    openSystemSettings: () => Linking.openSettings(),
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response?.notification.request.identifier !== REMINDER_ID) return;
        Notifications.clearLastNotificationResponse();
        listener();
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
