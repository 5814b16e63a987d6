import { parseTimeOfDay } from '../domain';
import { logError } from '../services/logError';
import { createTaskQueue } from '../services/taskQueue';
import type { ReminderContent } from '../services/types';
import type { SliceContext } from './types';

export interface ReminderSlice {
  isReminderPermissionDenied: boolean;
  setReminderEnabled(isEnabled: boolean, content: ReminderContent): Promise<void>;
  setReminderTime(reminderTime: string, content: ReminderContent): Promise<void>;
  /** Makes the system's schedule match the settings, the permission and the time zone. */
  reconcileReminder(content: ReminderContent): Promise<void>;
}

export function createReminderSlice({
  set,
  get,
  services: { reminders },
}: SliceContext): ReminderSlice {
  // The permission prompt backgrounds the app, so a reconciliation starts while it is open.
  const enqueueTask = createTaskQueue();

  async function runReminderTask(task: () => Promise<void>): Promise<void> {
    try {
      await enqueueTask(task);
    } catch (error) {
      logError(error);
      if (get().settings?.reminderOn) get().showToast({ kind: 'error', cause: 'reminderFailed' });
    }
  }

  function applySchedule(content: ReminderContent): Promise<void> {
    const { settings } = get();
    return settings?.reminderOn
      ? reminders.scheduleDaily(parseTimeOfDay(settings.reminderTime), content)
      : reminders.cancelDaily();
  }

  async function syncPermission(): Promise<void> {
    if (await reminders.hasPermission()) {
      set({ isReminderPermissionDenied: false });
    } else if (get().settings?.reminderOn) {
      set({ isReminderPermissionDenied: true });
      await get().updateSettings({ reminderOn: false });
      get().showToast({ kind: 'reminderDisabled' });
    }
  }

  return {
    isReminderPermissionDenied: false,

    async setReminderEnabled(isEnabled, content) {
      if (!get().checkParentMode()) return;
      await runReminderTask(async () => {
        const isGranted = isEnabled && (await reminders.requestPermission(content));
        set({ isReminderPermissionDenied: isEnabled && !isGranted });
        await get().updateSettings({ reminderOn: isGranted });
        await applySchedule(content);
      });
    },

    async setReminderTime(reminderTime, content) {
      if (!get().checkParentMode()) return;
      await get().updateSettings({ reminderTime });
      await runReminderTask(() => applySchedule(content));
    },

    async reconcileReminder(content) {
      if (get().loadStatus !== 'ready') return;
      await runReminderTask(async () => {
        await syncPermission();
        await applySchedule(content);
      });
    },
  };
}
