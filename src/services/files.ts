import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { logError } from './logError';
import type { FileService } from './types';

const FILE_URI_PATTERN = /^(?:file|content):/;
// The picker copies into `DocumentPicker`; iOS copies an opened file into a directory ending in `Inbox`.
const TEMPORARY_COPY_PATTERN = /^file:.*(?:\/DocumentPicker|Inbox)\/[^/]+$/;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function createDeviceFiles(): FileService {
  // getInitialURL keeps returning the URL that launched this root view.
  let isInitialUrlConsumed = false;

  return {
    async writeExportFile(fileName, text) {
      const directory = getExportDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      file.write(text);
      return file.uri;
    },
    async deleteExportFiles() {
      const directory = getExportDirectory();
      if (directory.exists) directory.delete();
    },
    shareFile: (uri) => shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' }),
    async pickFile() {
      // Messengers and drives relabel JSON, so a type filter would hide real backups.
      const result = await getDocumentAsync({ type: '*/*' });
      return result.assets?.[0]?.uri;
    },
    getByteCount: async (uri) => new File(uri).size ?? undefined,
    readText: async (uri) => new File(uri).text(),
    async deleteTemporaryCopy(uri) {
      if (TEMPORARY_COPY_PATTERN.test(uri)) new File(uri).delete();
    },
    subscribeToOpenedFiles(listener) {
      function handleUrl(url: string | null): void {
        if (url && FILE_URI_PATTERN.test(url)) listener(url);
      }
      if (!isInitialUrlConsumed) Linking.getInitialURL().then(handleUrl, logError);
      isInitialUrlConsumed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
