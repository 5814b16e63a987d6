import {
  countLocalOnlyChanges,
  countRecords,
  EMPTY_RECORDS,
  type FamilyRecords,
  hasChanges,
  mergeRecords,
} from '../domain';
import { logError } from '../services/logError';
import type { SliceContext } from './types';

type BlockingOperation = 'export' | 'merge' | 'replace' | 'undoImport' | 'reset';

/** The operations that replace all records atomically. Each resolves to whether it succeeded. */
export interface ReplacementSlice {
  /** While set, a progress view covers the app and commands are refused. */
  blockingOperation?: BlockingOperation;
  /** Kept from an import until the next change or restart. */
  recordsBeforeImport?: FamilyRecords;
  /** True from merging a file that lacked some local changes until the next change. */
  shouldOfferExport: boolean;
  runBlockingOperation<Result>(
    operation: BlockingOperation,
    task: () => Promise<Result>,
  ): Promise<Result>;
  mergeBackup(incomingRecords: FamilyRecords): Promise<boolean>;
  replaceWithBackup(incomingRecords: FamilyRecords): Promise<boolean>;
  undoImport(): Promise<boolean>;
  /** Needs no parent mode: it is the only way out of a forgotten code. */
  resetApp(): Promise<boolean>;
}

export function createReplacementSlice({
  set,
  get,
  services,
  repository,
}: SliceContext): ReplacementSlice {
  async function runReplacement(
    operation: BlockingOperation,
    task: () => Promise<void>,
  ): Promise<boolean> {
    if (get().blockingOperation || get().loadStatus !== 'ready') return false;
    try {
      await get().runBlockingOperation(operation, task);
      return true;
    } catch (error) {
      logError(error);
      get().showToast({
        kind: 'error',
        cause: operation === 'reset' ? 'resetFailed' : 'writeFailed',
      });
      return false;
    }
  }

  /** Memory changes only after storage has. */
  async function replaceRecords(
    records: FamilyRecords,
    options: { keepsUnreadableKeys: boolean },
  ): Promise<void> {
    await repository.replaceRecords(records, options);
    set({
      records,
      hasUnsavedRecords: false,
      recordsBeforeImport: undefined,
      shouldOfferExport: false,
    });
  }

  return {
    shouldOfferExport: false,

    async runBlockingOperation(operation, task) {
      set({ blockingOperation: operation, toast: undefined });
      try {
        // Lets the progress view appear before `task` occupies the JavaScript thread.
        await services.clock.waitForNextFrame();
        return await task();
      } finally {
        set({ blockingOperation: undefined });
      }
    },

    async mergeBackup(incomingRecords) {
      if (!get().checkParentMode()) return false;
      return runReplacement('merge', async () => {
        const localRecords = get().records;
        const { records } = mergeRecords(localRecords, incomingRecords);
        if (records !== localRecords) {
          await replaceRecords(records, { keepsUnreadableKeys: true });
          set({ recordsBeforeImport: localRecords });
        }
        set({
          shouldOfferExport: hasChanges(countLocalOnlyChanges(localRecords, incomingRecords)),
        });
        get().showToast({ kind: records === localRecords ? 'nothingToMerge' : 'merged' });
      });
    },

    async replaceWithBackup(incomingRecords) {
      if (!get().checkParentMode() || countRecords(incomingRecords) === 0) return false;
      return runReplacement('replace', async () => {
        const localRecords = get().records;
        await replaceRecords(incomingRecords, { keepsUnreadableKeys: false });
        set({ recordsBeforeImport: localRecords });
        get().showToast({ kind: 'replaced' });
      });
    },

    async undoImport() {
      const { recordsBeforeImport, checkParentMode } = get();
      if (!recordsBeforeImport || !checkParentMode()) return false;
      return runReplacement('undoImport', async () => {
        await replaceRecords(recordsBeforeImport, { keepsUnreadableKeys: true });
        get().showToast({ kind: 'importUndone' });
      });
    },

    resetApp: () =>
      runReplacement('reset', async () => {
        await replaceRecords(EMPTY_RECORDS, { keepsUnreadableKeys: false });
        await repository.removeAllKeys();
        await services.reminders.cancelDaily().catch(logError);
        set({
          settings: undefined,
          hasUnsavedSettings: false,
          parentModeExpiresAt: undefined,
          lockoutExpiresAt: undefined,
          isReminderPermissionDenied: false,
        });
      }),
  };
}
