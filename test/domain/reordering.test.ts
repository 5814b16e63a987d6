import * as fc from 'fast-check';

import {
  deleteRecord,
  type FamilyRecords,
  getMissionGroups,
  getMissions,
  moveRecord,
} from '../../src/domain';
import { buildFolder, buildMission, buildRecords } from '../builders';
import { buildContext } from '../support/records';

const context = buildContext();
const folder = buildFolder();
const [first, removed, second, third] = ['First', 'Removed', 'Second', 'Third'].map((title) =>
  buildMission({ title, folderId: folder.id, deleted: title === 'Removed' }),
);
const records = buildRecords({ folders: [folder], missions: [first, removed, second, third] });

function getTitlesByGroup(familyRecords: FamilyRecords) {
  return getMissionGroups(familyRecords).map(({ items }) => items.map(({ title }) => title));
}

describe('moveRecord', () => {
  const move = {
    collectionName: 'missions',
    id: third.id,
    targetIndex: 1,
    folderId: folder.id,
  } as const;

  it('scenario 12: stores the dropped order in a folder that holds a deleted mission', () => {
    expect(getTitlesByGroup(moveRecord(records, context, move))).toEqual([
      ['First', 'Third', 'Second'],
      [],
    ]);
  });

  it('rewrites only the moved record', () => {
    const rewritten = moveRecord(records, context, move).missions.filter(
      (mission) => !records.missions.includes(mission),
    );
    expect(rewritten).toMatchObject([{ id: third.id }]);
  });

  it('moves a record out of its folder', () => {
    const moved = moveRecord(records, context, { ...move, targetIndex: 0, folderId: undefined });
    expect(getTitlesByGroup(moved)).toEqual([['First', 'Second'], ['Third']]);
  });

  it('matches an array splice when sort indexes are adjacent or equal', () => {
    const sortIndexes = fc.array(fc.integer({ min: 0, max: 5 }), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(sortIndexes, fc.nat(), fc.nat(), (indexes, from, to) => {
        const before = buildRecords({
          missions: indexes.map((sortIndex) => buildMission({ sortIndex })),
        });
        const expectedIds = getMissions(before).map(({ id }) => id);
        const [id] = expectedIds.splice(from % indexes.length, 1);
        const targetIndex = to % indexes.length;
        expectedIds.splice(targetIndex, 0, id);

        const after = moveRecord(before, context, { collectionName: 'missions', id, targetIndex });
        expect(getMissions(after).map((mission) => mission.id)).toEqual(expectedIds);
      }),
      { seed: 12, numRuns: 300 },
    );
  });
});

describe('deleting a folder', () => {
  const withoutFolder = deleteRecord(records, context, 'folders', folder.id);

  it('lists its missions with no folder', () => {
    expect(getTitlesByGroup(withoutFolder)).toEqual([['First', 'Second', 'Third']]);
  });

  it('rewrites no mission', () => {
    expect(withoutFolder.missions).toBe(records.missions);
  });
});
