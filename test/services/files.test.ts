import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { createDeviceFiles } from '../../src/services/files';
import { flushPromises } from '../support/storeHarness';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();

it('writes an export under the cache directory', async () => {
  const uri = await files.writeExportFile('backup.json', 'Zoë');
  expect(uri.startsWith(Paths.cache.uri)).toBe(true);
  expect(await files.readText(uri)).toBe('Zoë');
});

it('deletes earlier exports', async () => {
  const uri = await files.writeExportFile('backup.json', '{}');
  await files.deleteExportFiles();
  expect(new File(uri).exists).toBe(false);
});

it('shares a file as JSON', async () => {
  await files.shareFile('file:///backup.json');
  expect(shareAsync).toHaveBeenCalledWith('file:///backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('scenario 15: picks a file of any MIME type', async () => {
  const asset = {
    uri: 'file:///picked',
    name: 'backup (1)',
    mimeType: 'application/octet-stream',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await files.pickFile()).toBe(asset.uri);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
});

it.each([
  ['Inbox', false],
  ['DocumentPicker', false],
  ['Downloads', true],
])('after deleteTemporaryCopy, a file in %s exists: %s', async (directoryName, isKept) => {
  const file = new File(Paths.document, directoryName, 'backup.json');
  file.create({ intermediates: true });
  await files.deleteTemporaryCopy(file.uri);
  expect(file.exists).toBe(isKept);
});

it.each([
  ['content://downloads/1', ['content://downloads/1']],
  ['exp://localhost:8081', []],
])('for the initial URL %s and two subscriptions, reports %j', async (url, expectedUris) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const { subscribeToOpenedFiles } = createDeviceFiles();
  const listener = jest.fn();
  subscribeToOpenedFiles(listener);
  subscribeToOpenedFiles(listener);
  await flushPromises();
  expect(listener.mock.calls.flat()).toEqual(expectedUris);
});
