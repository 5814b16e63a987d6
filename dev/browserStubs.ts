import type { AppServices, FileService, ReminderService } from '../src/services/types';

function doNothing(): void {}

/** Shares by downloading. The device adapter's picker works in a browser as it is. */
function createBrowserFiles({ pickFile }: FileService): FileService {
  const fileNamesByUri = new Map<string, string>();
  return {
    pickFile,
    async writeExportFile(fileName, text) {
      const uri = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      fileNamesByUri.set(uri, fileName);
      return uri;
    },
    async shareFile(uri) {
      Object.assign(document.createElement('a'), {
        href: uri,
        download: fileNamesByUri.get(uri),
      }).click();
    },
    getByteCount: async (uri) => (await (await fetch(uri)).blob()).size,
    readText: async (uri) => (await fetch(uri)).text(),
    deleteTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
    async deleteExportFiles() {},
    subscribeToOpenedFiles: () => doNothing,
  };
}

const browserReminders: ReminderService = {
  requestPermission: async () => window.confirm('Allow notifications? A browser shows none.'),
  hasPermission: async () => true,
  async scheduleDaily() {},
  async cancelDaily() {},
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  subscribeToTaps: () => doNothing,
};

/** Replaces the services that a browser lacks. */
export function applyBrowserStubs(services: AppServices): AppServices {
  return {
    ...services,
    files: createBrowserFiles(services.files),
    reminders: browserReminders,
    dialogs: {
      requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    },
    feedback: { playHaptic: doNothing, announceText: doNothing },
    application: { ...services.application, applyOrientationPolicy: doNothing },
  };
}

/** A stack navigator that has the body's size scrolls the whole page, header and tab bar included. */
export function pinRootToViewport(): void {
  const style = document.createElement('style');
  style.textContent = 'body { height: 0 } #root { position: fixed; inset: 0 }';
  document.head.append(style);
}
