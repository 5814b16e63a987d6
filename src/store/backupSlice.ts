import {
  type Backup,
  formatUtcTimestamp,
  getBackupFileName,
  getImportPreview,
  type ImportPreview,
  MAX_BACKUP_BYTES,
  parseBackup,
  type ParseBackupResult,
  serializeBackup,
} from '../domain';
import { logError } from '../services/logError';
import { getZonedTime } from './time';
import type { SliceContext } from './types';

export interface PreviewedBackup {
  backup: Backup;
  preview: ImportPreview;
}

/** Writing, picking and reading backup files. Nothing here changes the records. */
export interface BackupSlice {
  /**
   * Needs no parent mode: "Forgot code" offers it, and the file holds no settings. The share sheet
   * does not report a cancellation, so `confirmDelivery` can ask before the export is recorded.
   */
  exportBackup(confirmDelivery?: () => Promise<boolean>): Promise<void>;
  /** Resolves to the picked file's URI, or undefined when there is none. */
  pickBackupFile(): Promise<string | undefined>;
  /** Shows the cause in a toast and resolves to undefined when the file is not a valid backup. */
  previewBackupFile(uri: string): Promise<PreviewedBackup | undefined>;
}

export function createBackupSlice({ get, services: { clock, files } }: SliceContext): BackupSlice {
  // The share sheet and the picker throw when called while one is open.
  let isSystemSheetOpen = false;

  async function parseFile(uri: string): Promise<ParseBackupResult> {
    try {
      const byteCount = (await files.getByteCount(uri)) ?? 0;
      if (byteCount > MAX_BACKUP_BYTES) return { success: false, error: { code: 'tooLarge' } };
      return parseBackup(await files.readText(uri));
    } catch (error) {
      logError(error);
      return { success: false, error: { code: 'unreadable' } };
    }
  }

  return {
    async exportBackup(confirmDelivery) {
      const { records, settings, blockingOperation, runBlockingOperation } = get();
      if (!settings || blockingOperation || isSystemSheetOpen) return;
      isSystemSheetOpen = true;
      try {
        const now = getZonedTime(clock);
        const header = { exportedAt: formatUtcTimestamp(now.epochMs), deviceId: settings.deviceId };
        const uri = await runBlockingOperation('export', () =>
          files.writeExportFile(getBackupFileName(now), serializeBackup(records, header)),
        );
        await files.shareFile(uri);
        if (confirmDelivery && !(await confirmDelivery())) return;
        await get().updateSettings({ lastExportAt: header.exportedAt });
      } catch (error) {
        logError(error);
        get().showToast({ kind: 'error', cause: 'exportFailed' });
      } finally {
        isSystemSheetOpen = false;
      }
    },

    async pickBackupFile() {
      if (isSystemSheetOpen || !get().checkParentMode()) return undefined;
      isSystemSheetOpen = true;
      try {
        return await files.pickFile();
      } catch (error) {
        logError(error);
        get().showToast({ kind: 'invalidBackup', cause: { code: 'unreadable' } });
        return undefined;
      } finally {
        isSystemSheetOpen = false;
      }
    },

    async previewBackupFile(uri) {
      const result = await parseFile(uri);
      files.deleteTemporaryCopy(uri).catch(logError);
      if (result.success) {
        return { backup: result, preview: getImportPreview(get().records, result.records) };
      }
      get().showToast({ kind: 'invalidBackup', cause: result.error });
      return undefined;
    },
  };
}
