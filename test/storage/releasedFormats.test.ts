import { TODAY } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import { getFigures } from '../support/figures';
import { normalizeRecords, parseValidBackup, readFixture } from '../support/records';
import { loadStore } from '../support/storeHarness';

// Version 1.0.0 wrote these fixtures. Families hold data like it, so they must never be edited.

function loadStorageDump() {
  const disk = new Map<string, string>(Object.entries(JSON.parse(readFixture('v1/storage.json'))));
  return loadStore(createFakeServices({ storage: new FakeStorage('android', disk) }));
}

describe('format version 1', () => {
  const exportedRecords = parseValidBackup(readFixture('v1/export.json'));

  it('gives the same figures for its export file', () => {
    expect(getFigures(exportedRecords, TODAY)).toEqual({
      members: { Léo: { balance: 15, currentStreakDays: 2, bestStreakDays: 2 } },
      goals: { Picnic: 20, Concert: 0 },
      pendingCount: 1,
    });
  });

  it('loads every record from its storage dump', async () => {
    expect(normalizeRecords((await loadStorageDump()).state.records)).toEqual(
      normalizeRecords(exportedRecords),
    );
  });

  it('accepts its stored parent code', async () => {
    expect(await (await loadStorageDump()).state.submitParentCode('0420')).toBe(true);
  });

  it('keeps its stored reminder', async () => {
    expect((await loadStorageDump()).state.settings).toMatchObject({
      reminderOn: true,
      reminderTime: '19:30',
    });
  });
});
