import {
  type CommandContext,
  EMPTY_RECORDS,
  type FamilyRecords,
  getLocalDay,
  type Settings,
} from '../domain';
import { logError } from '../services/logError';
import { getZonedTime } from './time';
import type { SliceContext } from './types';

export type Command = (records: FamilyRecords, context: CommandContext) => FamilyRecords;

export interface PersistenceSlice {
  records: FamilyRecords;
  /** Undefined until a parent code exists. */
  settings?: Settings;
  hasUnsavedRecords: boolean;
  hasUnsavedSettings: boolean;
  /** Applies `command` and starts the save. Returns false when nothing changed. */
  runCommand(command: Command): boolean;
  /** As `runCommand`, but changes nothing outside parent mode. */
  runParentCommand(command: Command): boolean;
  saveSettings(settings: Settings): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Writes whatever is unsaved. Resolves when all earlier writes have settled too. */
  saveChanges(): Promise<void>;
}

async function reportFailure(write: Promise<void>): Promise<{ hasFailed: boolean }> {
  try {
    await write;
    return { hasFailed: false };
  } catch (error) {
    logError(error);
    return { hasFailed: true };
  }
}

export function createPersistenceSlice({
  set,
  get,
  services,
  repository,
}: SliceContext): PersistenceSlice {
  // A save queued behind a replacement would write the old records over the new ones.
  function canWriteRecords(): boolean {
    return get().loadStatus === 'ready' && !get().blockingOperation;
  }

  async function saveRecords(): Promise<void> {
    const { hasFailed } = await reportFailure(repository.saveRecords(get().records));
    if (hasFailed !== get().hasUnsavedRecords) set({ hasUnsavedRecords: hasFailed });
  }

  return {
    records: EMPTY_RECORDS,
    hasUnsavedRecords: false,
    hasUnsavedSettings: false,

    runCommand(command) {
      if (!canWriteRecords()) return false;
      const now = getZonedTime(services.clock);
      const records = command(get().records, {
        now,
        isParentMode: get().checkParentMode(),
        createId: () => services.crypto.createId(),
      });
      if (records === get().records) return false;

      // Both kinds of undo restore earlier records, so each ends with the next change.
      set({
        records,
        today: getLocalDay(now),
        toast: undefined,
        recordsBeforeImport: undefined,
        shouldOfferExport: false,
      });
      void saveRecords();
      return true;
    },

    runParentCommand: (command) => get().checkParentMode() && get().runCommand(command),

    async saveSettings(settings) {
      if (get().blockingOperation === 'reset') return;
      set({ settings });
      if (get().loadStatus !== 'ready') {
        set({ hasUnsavedSettings: true });
        return;
      }
      const { hasFailed } = await reportFailure(repository.saveSettings(settings));
      set({ hasUnsavedSettings: hasFailed });
    },

    async updateSettings(changes) {
      const { settings } = get();
      if (settings) await get().saveSettings({ ...settings, ...changes });
    },

    async saveChanges() {
      if (!canWriteRecords()) return;
      await Promise.all([saveRecords(), get().hasUnsavedSettings && get().updateSettings({})]);
    },
  };
}
