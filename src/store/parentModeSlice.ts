import * as v from 'valibot';

import { formatUtcTimestamp, parentCodeSchema, type Settings } from '../domain';
import { createTaskQueue } from '../services/taskQueue';
import { createDeadline, type Deadline, getRemainingMs } from './time';
import type { SliceContext } from './types';

export const PARENT_MODE_DURATION_MS = 5 * 60_000;
export const LOCKOUT_DURATION_MS = 60_000;
const MAX_FAILED_ATTEMPTS = 5;
const DEFAULT_REMINDER_TIME = '19:00';

export interface ParentModeSlice {
  parentModeExpiresAt?: Deadline;
  lockoutExpiresAt?: Deadline;
  /** True from creating a code until the first member is added or a backup is imported. */
  isOnboarding: boolean;
  createParentCode(code: string): Promise<void>;
  endOnboarding(): void;
  /** Starts parent mode if `code` is correct. Otherwise counts a failed attempt. */
  submitParentCode(code: string): Promise<boolean>;
  changeParentCode(currentCode: string, newCode: string): Promise<boolean>;
  endParentMode(): void;
  /** Returns whether parent mode is on, and ends it if its time is up. */
  checkParentMode(): boolean;
  /** Returns whether the code pad is locked, and unlocks it if its time is up. */
  checkLockout(): boolean;
  resumeLockout(): Promise<void>;
}

export function createParentModeSlice({
  set,
  get,
  services: { clock, crypto },
}: SliceContext): ParentModeSlice {
  // Overlapping attempts would read the same counter.
  const enqueueAttempt = createTaskQueue();

  function hashCode(code: string, salt: string): Promise<string> {
    return crypto.hashText(`${salt}:${code}`);
  }

  async function createCredentials(
    code: string,
  ): Promise<Pick<Settings, 'parentCodeHash' | 'salt'>> {
    const salt = await crypto.createSalt();
    return { parentCodeHash: await hashCode(v.parse(parentCodeSchema, code), salt), salt };
  }

  function startParentMode(): void {
    set({ parentModeExpiresAt: createDeadline(clock, PARENT_MODE_DURATION_MS) });
  }

  async function startLockout(durationMs: number): Promise<void> {
    const lockoutExpiresAt = createDeadline(clock, durationMs);
    const lockedUntil = formatUtcTimestamp(lockoutExpiresAt.epochMs);
    await get().updateSettings({ failedAttempts: MAX_FAILED_ATTEMPTS, lockedUntil });
    set({ lockoutExpiresAt });
  }

  async function verifyCode(code: string): Promise<boolean> {
    if (get().checkLockout()) return false;
    const { settings, updateSettings } = get();
    if (!settings) return false;

    if ((await hashCode(code, settings.salt)) === settings.parentCodeHash) {
      if (settings.failedAttempts > 0) await updateSettings({ failedAttempts: 0 });
      startParentMode();
      return true;
    }
    const failedAttempts = settings.failedAttempts + 1;
    if (failedAttempts < MAX_FAILED_ATTEMPTS) await updateSettings({ failedAttempts });
    else await startLockout(LOCKOUT_DURATION_MS);
    return false;
  }

  return {
    isOnboarding: false,

    async createParentCode(code) {
      const credentials = await createCredentials(code);
      if (get().settings || get().loadStatus !== 'ready') return;
      startParentMode();
      set({ isOnboarding: get().records.members.length === 0 });
      await get().saveSettings({
        ...credentials,
        reminderOn: false,
        reminderTime: DEFAULT_REMINDER_TIME,
        failedAttempts: 0,
        deviceId: crypto.createId(),
        firstLaunchAt: formatUtcTimestamp(clock.getEpochMs()),
      });
    },

    endOnboarding: () => set({ isOnboarding: false }),

    submitParentCode: (code) => enqueueAttempt(() => verifyCode(code)),

    async changeParentCode(currentCode, newCode) {
      if (!(await get().submitParentCode(currentCode))) return false;
      await get().updateSettings(await createCredentials(newCode));
      get().showToast({ kind: 'codeChanged' });
      return true;
    },

    endParentMode() {
      // A decision's undo must not outlive parent mode.
      if (get().toast?.undo) get().dismissToast();
      set({ parentModeExpiresAt: undefined });
    },

    checkParentMode() {
      const { parentModeExpiresAt, endParentMode } = get();
      const isActive = getRemainingMs(clock, parentModeExpiresAt) > 0;
      if (parentModeExpiresAt && !isActive) endParentMode();
      return isActive;
    },

    checkLockout() {
      const { lockoutExpiresAt, updateSettings } = get();
      const isLocked = getRemainingMs(clock, lockoutExpiresAt) > 0;
      if (lockoutExpiresAt && !isLocked) {
        set({ lockoutExpiresAt: undefined });
        void updateSettings({ failedAttempts: 0, lockedUntil: undefined });
      }
      return isLocked;
    },

    async resumeLockout() {
      const lockedUntil = get().settings?.lockedUntil;
      if (!lockedUntil) return;
      // Capped, because the wall clock may have been set back since `lockedUntil` was stored.
      await startLockout(
        Math.min(Date.parse(lockedUntil) - clock.getEpochMs(), LOCKOUT_DURATION_MS),
      );
    },
  };
}
