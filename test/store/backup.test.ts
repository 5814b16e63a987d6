import { EMPTY_RECORDS, getMembers, MAX_BACKUP_BYTES } from '../../src/domain';
import { buildMember, buildRecords } from '../builders';
import { buildFamily, homework, leo, sam } from '../sampleFamily';
import { buildBackupText, normalizeRecords, parseValidBackup } from '../support/records';
import { restartStore, silenceLoggedErrors, startParentStore } from '../support/storeHarness';

const mia = buildMember({ name: 'Mia' });
const incomingRecords = buildFamily({ members: [leo, sam, mia] });

silenceLoggedErrors();

describe('exportBackup', () => {
  async function exportFile(records = buildFamily()) {
    const store = await startParentStore(records);
    await store.state.exportBackup();
    return { store, file: store.services.files.sharedFiles[0] };
  }

  it('names the file after the local time', async () => {
    expect((await exportFile()).file.name).toBe('wishpebble-2027-01-21-184205.json');
  });

  it('writes the header and the seven collections, and no setting', async () => {
    expect(Object.keys(JSON.parse((await exportFile()).file.text))).toEqual([
      'format',
      'version',
      'exportedAt',
      'deviceId',
      'members',
      'folders',
      'missions',
      'completions',
      'wishes',
      'redemptions',
      'goals',
    ]);
  });

  it('includes deleted records', async () => {
    const members = [{ ...leo, deleted: true }];
    const { file } = await exportFile(buildRecords({ members }));
    expect(parseValidBackup(file.text).members).toEqual(members);
  });

  it('keeps the file until the next launch', async () => {
    const { store } = await exportFile();
    expect(store.services.files.filesByUri.size).toBe(1);
    await restartStore(store);
    expect(store.services.files.filesByUri.size).toBe(0);
  });

  it('opens one share sheet for two overlapping calls', async () => {
    const { state, services } = await startParentStore();
    await Promise.all([state.exportBackup(), state.exportBackup()]);
    expect(services.files.sharedFiles).toHaveLength(1);
  });
});

describe('previewBackupFile', () => {
  const uri = 'file:///backup.json';

  it('writes nothing', async () => {
    const { state, services } = await startParentStore(buildFamily());
    services.files.filesByUri.set(uri, {
      name: 'backup.json',
      text: buildBackupText(incomingRecords),
    });
    expect((await state.previewBackupFile(uri))?.preview.counts.members.addedCount).toBe(1);
    expect(services.storage.mutatedKeys).toEqual([]);
  });

  it('refuses a file above the size limit without reading it', async () => {
    const store = await startParentStore();
    store.services.files.filesByUri.set(uri, {
      name: 'video.mp4',
      text: '',
      byteCount: MAX_BACKUP_BYTES + 1,
    });
    await store.state.previewBackupFile(uri);
    expect(store.state.toast?.message).toEqual({
      kind: 'invalidBackup',
      cause: { code: 'tooLarge' },
    });
    expect(store.services.files.readUris).toEqual([]);
  });

  it('reports a file that cannot be read', async () => {
    const store = await startParentStore();
    await store.state.previewBackupFile(uri);
    expect(store.state.toast?.message).toEqual({
      kind: 'invalidBackup',
      cause: { code: 'unreadable' },
    });
  });
});

describe('mergeBackup', () => {
  it('writes nothing for a file that was already merged', async () => {
    const { state, services } = await startParentStore(incomingRecords);
    expect(await state.mergeBackup(incomingRecords)).toBe(true);
    expect(services.storage.mutatedKeys).toEqual([]);
  });

  it('makes the store refuse commands until it settles', async () => {
    const store = await startParentStore(buildFamily());
    const merge = store.state.mergeBackup(incomingRecords);
    expect(store.state.deleteRecord('members', leo.id)).toBe(false);
    await merge;
    expect(getMembers(store.state.records)).toEqual([leo, sam, mia]);
  });

  it.each([
    ['lacks local records', buildRecords({ members: [mia] }), true],
    ['has every local record', incomingRecords, false],
  ])(
    'sets shouldOfferExport for a file that %s',
    async (_description, records, shouldOfferExport) => {
      const store = await startParentStore(buildFamily());
      await store.state.mergeBackup(records);
      expect(store.state.shouldOfferExport).toBe(shouldOfferExport);
    },
  );
});

it('refuses to replace the records with an empty backup', async () => {
  const { state } = await startParentStore(buildFamily());
  expect(await state.replaceWithBackup(EMPTY_RECORDS)).toBe(false);
});

describe('undoImport', () => {
  async function importBackup() {
    const store = await startParentStore(buildFamily());
    await store.state.mergeBackup(incomingRecords);
    return store;
  }

  it('stores the records from before the import', async () => {
    const store = await importBackup();
    await store.state.undoImport();
    expect(normalizeRecords((await restartStore(store)).state.records)).toEqual(
      normalizeRecords(buildFamily()),
    );
  });

  it('is refused after a later change', async () => {
    const { state } = await importBackup();
    state.createCompletion(leo.id, homework.id);
    expect(await state.undoImport()).toBe(false);
  });
});
