import { getLocalDay, getLocalTimeOfDay, parseTimeOfDay } from '../domain';
import { logError } from '../services/logError';
import type { StorageSnapshot } from '../storage/readSnapshot';
import { getZonedTime } from './time';
import type { SliceContext } from './types';

export interface LaunchSlice {
  loadStatus: 'loading' | 'failed' | 'ready';
  /** What a failed load could read. */
  partialSnapshot?: StorageSnapshot;
  today: string;
  localHour: number;
  loadData(): Promise<void>;
  continueWithPartialData(): Promise<void>;
  /** Updates everything that depends on the time: the day, parent mode, the lockout, the toast. */
  refreshTime(): void;
}

export function createLaunchSlice({ set, get, services, repository }: SliceContext): LaunchSlice {
  async function openSnapshot(snapshot: StorageSnapshot): Promise<void> {
    repository.enableWrites(snapshot);
    set({
      records: snapshot.records,
      loadStatus: 'ready',
      partialSnapshot: undefined,
      toast: undefined,
    });
    if (snapshot.corruptValues.size > 0) get().showToast({ kind: 'error', cause: 'corruptData' });
    // The receiving app may read a shared file late, so exports are deleted one launch later.
    services.files.deleteExportFiles().catch(logError);
    await get().resumeLockout();
    // With no change to save, this runs only the repairs that the snapshot needs.
    await get().saveChanges();
  }

  function readLocalTime(): Pick<LaunchSlice, 'today' | 'localHour'> {
    const now = getZonedTime(services.clock);
    return { today: getLocalDay(now), localHour: parseTimeOfDay(getLocalTimeOfDay(now)).hour };
  }

  return {
    loadStatus: 'loading',
    ...readLocalTime(),

    async loadData() {
      const snapshot = (await repository.loadSnapshot().catch(logError)) ?? undefined;
      // A second tap on Retry must not replace data that is already open.
      if (get().loadStatus === 'ready') return;

      // Settings already in memory may count code attempts that could not be stored.
      set({ settings: get().settings ?? snapshot?.settings });
      if (snapshot && !snapshot.hasReadFailure) return openSnapshot(snapshot);

      set({ loadStatus: 'failed', partialSnapshot: snapshot });
      get().showToast({ kind: 'error', cause: 'readFailed' });
      await get().resumeLockout();
    },

    async continueWithPartialData() {
      const { partialSnapshot, settings, checkParentMode } = get();
      // When the settings are what cannot be read, there is no code to check.
      if (partialSnapshot && (!settings || checkParentMode())) await openSnapshot(partialSnapshot);
    },

    refreshTime() {
      set(readLocalTime());
      get().checkParentMode();
      get().checkLockout();
      get().dismissExpiredToast();
    },
  };
}
