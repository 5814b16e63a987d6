import {
  createCompletion,
  decideCompletions,
  getBalance,
  getImportPreview,
  getMissions,
  getPendingCount,
  mergeRecords,
  moveRecord,
  saveMember,
  saveMission,
  sumCounts,
} from '../../src/domain';
import { buildCompletion, buildMember } from '../builders';
import expected from '../fixtures/expected.json';
import { buildFamily, homework, homeworkKey, leo, running, sam } from '../sampleFamily';
import { getFigures } from '../support/figures';
import { buildContext, parseValidBackup, readFixture } from '../support/records';

const context = buildContext();
const phoneA = parseValidBackup(readFixture('phone-a.json'));
const phoneB = parseValidBackup(readFixture('phone-b.json'));

describe('the fixture files', () => {
  it.each([
    ['phone A', phoneA, expected.phoneA],
    ['phone B', phoneB, expected.phoneB],
    ['B merged into A', mergeRecords(phoneA, phoneB).records, expected.merged],
    ['A merged into B', mergeRecords(phoneB, phoneA).records, expected.merged],
  ])('give the expected figures for %s', (_description, records, expectedFigures) => {
    expect(getFigures(records, expected.today)).toEqual(expectedFigures);
  });

  it.each([
    ['B into A', phoneA, phoneB, expected.mergingBIntoA],
    ['A into B', phoneB, phoneA, expected.mergingAIntoB],
  ])(
    'give the expected counts when merging %s',
    (_description, localRecords, incomingRecords, expectedCounts) => {
      expect(sumCounts(mergeRecords(localRecords, incomingRecords).counts)).toEqual(expectedCounts);
    },
  );
});

describe('mergeRecords', () => {
  it('compares updatedAt as instants', () => {
    const earlier = { ...leo, name: 'Earlier', updatedAt: '2027-01-21T20:00:00+13:00' };
    const later = { ...leo, name: 'Later', updatedAt: '2027-01-21T08:00:00Z' };
    expect(
      mergeRecords(buildFamily({ members: [earlier] }), buildFamily({ members: [later] })).records
        .members,
    ).toEqual([later]);
  });

  it('prefers a deletion when updatedAt is equal', () => {
    const { records } = mergeRecords(
      buildFamily(),
      buildFamily({ members: [{ ...leo, deleted: true }] }),
    );
    expect(records.members[0].deleted).toBe(true);
  });

  it('scenario 18: pays once when both devices approved the same mission', () => {
    const [first, second] = [buildFamily(), buildFamily()].map((records) =>
      decideCompletions(
        createCompletion(records, context, homeworkKey),
        context,
        [homeworkKey],
        'validated',
      ),
    );
    expect(getBalance(mergeRecords(first, second).records, leo.id)).toBe(10);
    expect(getBalance(mergeRecords(second, first).records, leo.id)).toBe(10);
  });

  it('scenario 19: keeps a rename and a later move of another mission', () => {
    const renamed = saveMission(
      buildFamily(),
      context,
      { ...homework, folderId: undefined, title: 'Reading' },
      homework.id,
    );
    const laterContext = buildContext({
      now: { ...context.now, epochMs: context.now.epochMs + 60_000 },
    });
    const moved = moveRecord(buildFamily(), laterContext, {
      collectionName: 'missions',
      id: running.id,
      targetIndex: 0,
    });
    expect(getMissions(mergeRecords(renamed, moved).records).map(({ title }) => title)).toEqual([
      'Go for a run',
      'Reading',
    ]);
  });

  it('scenario 20: lets a rename outrank one made with a clock years ahead', () => {
    const aheadRecords = buildFamily({
      members: [{ ...leo, name: 'Future', updatedAt: '2035-01-01T00:00:00Z' }],
    });
    const merged = mergeRecords(buildFamily(), aheadRecords).records;
    const renamed = saveMember(
      merged,
      context,
      { name: 'Léon', role: 'child', emoji: '🦊', color: leo.color },
      leo.id,
    );
    expect(mergeRecords(aheadRecords, renamed).records.members[0].name).toBe('Léon');
    expect(mergeRecords(renamed, aheadRecords).records.members[0].name).toBe('Léon');
  });

  it('scenario 21: keeps a completion pending despite an earlier rejection on the other device', () => {
    const morningRecords = buildFamily({
      completions: [buildCompletion(leo, homework, { status: 'rejected' })],
    });
    const afternoonRecords = createCompletion(buildFamily(), context, homeworkKey);
    expect(getPendingCount(mergeRecords(morningRecords, afternoonRecords).records)).toBe(1);
  });
});

describe('getImportPreview', () => {
  it.each([
    ['one name under two ids', [sam, buildMember({ name: 'leo' })], true],
    ['no member in common', [buildMember({ name: 'Mia' })], true],
    ['a new member beside known ones', [sam, buildMember({ name: 'Mia' })], false],
    ['no members', [], false],
  ])('sets isSeparateSetup for a file with %s', (_description, members, isSeparateSetup) => {
    expect(getImportPreview(buildFamily(), buildFamily({ members })).isSeparateSetup).toBe(
      isSeparateSetup,
    );
  });
});
