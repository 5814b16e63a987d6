import type { ReminderContent, ReminderService } from '../../src/services/types';
import { FakeEventSource } from './FakeEventSource';

export class FakeReminders implements ReminderService {
  isPermissionGranted = true;
  scheduledReminder?: { hour: number; minute: number } & ReminderContent;
  systemSettingsOpenCount = 0;
  private readonly taps = new FakeEventSource<void>();

  tapReminder(): void {
    this.taps.emitEvent();
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async scheduleDaily(
    time: { hour: number; minute: number },
    content: ReminderContent,
  ): Promise<void> {
    this.scheduledReminder = { ...time, ...content };
  }

  async cancelDaily(): Promise<void> {
    this.scheduledReminder = undefined;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  subscribeToTaps(listener: () => void): () => void {
    return this.taps.addListener(listener);
  }
}
