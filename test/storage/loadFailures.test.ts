import { countRecords, getBalance } from '../../src/domain';
import { buildCompletion, buildFolder, buildRedemption } from '../builders';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import {
  buildEarlierPoints,
  buildFamily,
  homework,
  iceCream,
  leo,
  running,
  sam,
} from '../sampleFamily';
import { normalizeRecords } from '../support/records';
import {
  createSeededServices,
  flushPromises,
  loadStore,
  PARENT_CODE,
  restartServices,
  restartStore,
  silenceLoggedErrors,
} from '../support/storeHarness';

const records = buildFamily({
  folders: [buildFolder()],
  completions: [buildEarlierPoints(40), buildCompletion(sam, running)],
  redemptions: [buildRedemption(leo, iceCream, { status: 'rejected' })],
});
const LEO_COMPLETIONS_PATH = `completions/${leo.id}/2027-01`;
const COLLECTION_PATHS = [
  'members',
  'folders',
  'missions',
  'wishes',
  'goals',
  LEO_COMPLETIONS_PATH,
  `completions/${sam.id}/2027-01`,
  `redemptions/${leo.id}/2027-01`,
];

function findKey({ storage }: FakeServices, collectionPath: string): string {
  return [...storage.disk.keys()].find((key) => key.endsWith(collectionPath))!;
}

silenceLoggedErrors();

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  const seedServices = () =>
    createSeededServices(records, createFakeServices({ storage: new FakeStorage(platform) }));

  describe('a failed read', () => {
    it.each(['settings', 'manifest', ...COLLECTION_PATHS])(
      'of %s fails the launch and its retry, with no write',
      async (path) => {
        const services = await seedServices();
        services.storage.unreadableKeys.add(findKey(services, path));
        const store = await loadStore(services);
        await store.state.loadData();
        await store.state.submitParentCode('0000');
        expect(store.state.loadStatus).toBe('failed');
        expect(services.storage.mutatedKeys).toEqual([]);
      },
    );

    it('of the key list fails the launch with no write', async () => {
      const services = await seedServices();
      services.storage.failsToListKeys = true;
      expect((await loadStore(services)).state.loadStatus).toBe('failed');
      expect(services.storage.mutatedKeys).toEqual([]);
    });
  });

  describe('continuing without an unreadable key', () => {
    async function failLaunch() {
      const services = await seedServices();
      const unreadableKey = findKey(services, LEO_COMPLETIONS_PATH);
      services.storage.unreadableKeys.add(unreadableKey);
      return { store: await loadStore(services), unreadableKey };
    }

    it('needs the parent code', async () => {
      const { store } = await failLaunch();
      await store.state.continueWithPartialData();
      expect(store.state.loadStatus).toBe('failed');
    });

    it('opens the other records and later changes on each following launch', async () => {
      const { store, unreadableKey } = await failLaunch();
      await store.state.submitParentCode(PARENT_CODE);
      await store.state.continueWithPartialData();
      store.state.createCompletion(leo.id, homework.id);
      await flushPromises();

      const services = restartServices(store.services);
      services.storage.unreadableKeys.add(unreadableKey);
      const { state } = await loadStore(services);
      expect(state.loadStatus).toBe('ready');
      expect([getBalance(state.records, leo.id), getBalance(state.records, sam.id)]).toEqual([
        10, 5,
      ]);
    });
  });

  describe.each(COLLECTION_PATHS)('an unparseable %s', (path) => {
    async function loadWithTruncatedValue() {
      const services = await seedServices();
      const key = findKey(services, path);
      const text = services.storage.disk.get(key)!;
      const truncatedText = text.slice(0, -9);
      services.storage.disk.set(key, truncatedText);
      return {
        store: await loadStore(services),
        truncatedText,
        lostCount: JSON.parse(text).length,
      };
    }

    it('costs only its own records', async () => {
      const { store, lostCount } = await loadWithTruncatedValue();
      expect(countRecords(store.state.records)).toBe(countRecords(records) - lostCount);
    });

    it('is repaired by merging a backup, and its bytes are kept', async () => {
      const { store, truncatedText } = await loadWithTruncatedValue();
      await store.state.submitParentCode(PARENT_CODE);
      await store.state.mergeBackup(records);
      const { state, services } = await restartStore(store);
      expect(normalizeRecords(state.records)).toEqual(normalizeRecords(records));
      expect([...services.storage.disk]).toContainEqual([
        expect.stringMatching(/^corrupt\//),
        truncatedText,
      ]);
    });
  });

  it.each([
    ['manifest', undefined],
    ['manifest', '{"formatV'],
    ['manifest', '{"formatVersion":1,"generationId":"unknown"}'],
    ['settings', undefined],
    ['settings', '{"salt":'],
  ])('loses no record when %s is %s', async (key, text) => {
    const services = await seedServices();
    if (text === undefined) services.storage.disk.delete(key);
    else services.storage.disk.set(key, text);
    const { state } = await restartStore(await loadStore(services));
    expect(normalizeRecords(state.records)).toEqual(normalizeRecords(records));
  });

  it('writes nothing to storage from a newer version', async () => {
    const services = await seedServices();
    services.storage.disk.set('manifest', '{"formatVersion":2,"generationId":"next"}');
    expect((await loadStore(services)).state).toMatchObject({
      loadStatus: 'failed',
      partialSnapshot: undefined,
    });
    expect(services.storage.mutatedKeys).toEqual([]);
  });
});

it('merges a skipped key back in when Android can read it again', async () => {
  const services = await createSeededServices(records);
  services.storage.unreadableKeys.add(findKey(services, LEO_COMPLETIONS_PATH));
  const store = await loadStore(services);
  await store.state.submitParentCode(PARENT_CODE);
  await store.state.continueWithPartialData();
  store.state.createCompletion(leo.id, homework.id);
  expect(getBalance((await restartStore(store)).state.records, leo.id)).toBe(50);
});
