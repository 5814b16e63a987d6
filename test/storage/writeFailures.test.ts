import { getBalance } from '../../src/domain';
import { MAX_VALUE_BYTES, StorageClient } from '../../src/storage/StorageClient';
import { buildMember, buildRecords } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import { buildFamily, homework, leo, running, sam } from '../sampleFamily';
import { normalizeRecords } from '../support/records';
import {
  flushPromises,
  restartStore,
  silenceLoggedErrors,
  startParentStore,
} from '../support/storeHarness';

const incomingRecords = buildRecords({ members: [buildMember({ name: 'Mia' })] });

silenceLoggedErrors();

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  const startOnPlatform = () =>
    startParentStore(buildFamily(), createFakeServices({ storage: new FakeStorage(platform) }));

  it('retries a failed write with the next change to another key', async () => {
    const store = await startOnPlatform();
    store.services.storage.isDiskFull = true;
    store.state.createCompletion(leo.id, homework.id);
    await flushPromises();
    store.services.storage.isDiskFull = false;
    store.state.createCompletion(sam.id, running.id);
    expect(getBalance((await restartStore(store)).state.records, leo.id)).toBe(10);
  });

  it('changes neither memory nor storage when the disk fills during a merge', async () => {
    const store = await startOnPlatform();
    const { storage } = store.services;
    const diskBefore = new Map(storage.disk);
    storage.capacity = [...storage.disk.values()].join('').length + 900;
    expect(await store.state.mergeBackup(incomingRecords)).toBe(false);
    expect(normalizeRecords(store.state.records)).toEqual(normalizeRecords(buildFamily()));
    expect(storage.disk).toEqual(diskBefore);
  });

  describe('after the manifest write of a Replace fails', () => {
    async function failReplace() {
      const store = await startOnPlatform();
      store.services.storage.unwritableKeys.add('manifest');
      await store.state.replaceWithBackup(incomingRecords);
      store.services.storage.unwritableKeys.clear();
      return store;
    }

    it('keeps a later completion', async () => {
      const store = await failReplace();
      store.state.createCompletion(leo.id, homework.id);
      expect(getBalance((await restartStore(store)).state.records, leo.id)).toBe(10);
    });

    it('keeps the old records through a later settings write', async () => {
      const store = await failReplace();
      await store.state.updateSettings({ reminderTime: '20:00' });
      expect((await restartStore(store)).state.records.members).toEqual([leo, sam]);
    });
  });
});

it('refuses a value that Android could not read back', async () => {
  const client = new StorageClient(new FakeStorage());
  await expect(client.writeValue('key', 'é'.repeat(MAX_VALUE_BYTES / 2 + 1))).rejects.toThrow(
    'Value for key key is 2000002 bytes; the limit is 2000000',
  );
});
