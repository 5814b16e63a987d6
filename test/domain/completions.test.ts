import {
  createCompletion,
  createExtraMission,
  decideCompletions,
  deleteCompletion,
  findCompletion,
  flattenRecords,
  getBalance,
  getDayMissions,
  getMissions,
} from '../../src/domain';
import { buildCompletion, buildMission, TODAY, YESTERDAY } from '../builders';
import { buildFamily, homework, homeworkKey, leo, running, sam } from '../sampleFamily';
import { buildContext } from '../support/records';

const context = buildContext();

describe('createCompletion', () => {
  it.each([
    { member: leo, mission: homework, day: TODAY, isParentMode: false, status: 'pending' },
    { member: sam, mission: running, day: TODAY, isParentMode: false, status: 'validated' },
    { member: leo, mission: homework, day: YESTERDAY, isParentMode: false, status: 'pending' },
    { member: sam, mission: running, day: YESTERDAY, isParentMode: false, status: 'pending' },
    { member: leo, mission: homework, day: TODAY, isParentMode: true, status: 'validated' },
    { member: leo, mission: homework, day: YESTERDAY, isParentMode: true, status: 'validated' },
  ])(
    'gives $status for role $member.role on $day with isParentMode $isParentMode',
    ({ member, mission, day, isParentMode, status }) => {
      const key = { memberId: member.id, missionId: mission.id, day };
      const records = createCompletion(buildFamily(), buildContext({ isParentMode }), key);
      expect(findCompletion(records, key)).toMatchObject({ status, points: mission.points });
    },
  );

  it('refuses a future day, in parent mode too', () => {
    const records = buildFamily();
    const key = { ...homeworkKey, day: '2027-01-22' };
    expect(createCompletion(records, buildContext({ isParentMode: true }), key)).toBe(records);
  });

  it("refuses a mission outside the member's audience", () => {
    const records = buildFamily();
    expect(createCompletion(records, context, { ...homeworkKey, missionId: running.id })).toBe(
      records,
    );
  });

  it.each(['pending', 'validated'] as const)('ignores a mission that is already %s', (status) => {
    const records = buildFamily({ completions: [buildCompletion(leo, homework, { status })] });
    expect(createCompletion(records, context, homeworkKey)).toBe(records);
  });

  it('soft-deletes a rejected completion and creates a new one', () => {
    const rejected = buildCompletion(leo, homework, { status: 'rejected' });
    const records = createCompletion(
      buildFamily({ completions: [rejected] }),
      context,
      homeworkKey,
    );
    expect(flattenRecords(records).completions).toMatchObject([
      { id: rejected.id, deleted: true },
      { status: 'pending', deleted: false },
    ]);
  });
});

describe('duplicate completions of one mission, member and day', () => {
  const records = buildFamily({
    completions: (['rejected', 'validated', 'pending'] as const).map((status) =>
      buildCompletion(leo, homework, { status }),
    ),
  });

  it('count once, with the best status', () => {
    expect(getBalance(records, leo.id)).toBe(10);
  });

  it('are all rejected by one decision', () => {
    const rejected = decideCompletions(records, context, [homeworkKey], 'rejected');
    expect(flattenRecords(rejected).completions.map(({ status }) => status)).toEqual([
      'rejected',
      'rejected',
      'rejected',
    ]);
  });

  it('are all removed by one deletion', () => {
    expect(
      findCompletion(deleteCompletion(records, context, homeworkKey), homeworkKey),
    ).toBeUndefined();
  });
});

describe('getDayMissions', () => {
  it.each([
    ['an unlisted weekday', { weekdays: [1, 2, 3] }],
    ['other chosen members', { audience: 'members' as const, memberIds: [sam.id] }],
    ['the deleted flag', { deleted: true }],
  ])('omits a mission with %s', (_description, overrides) => {
    expect(
      getDayMissions(buildFamily({ missions: [buildMission(overrides)] }), leo, TODAY),
    ).toEqual([]);
  });

  it('lists a mission for a chosen member of either role', () => {
    const mission = buildMission({ audience: 'members', memberIds: [sam.id] });
    expect(getDayMissions(buildFamily({ missions: [mission] }), sam, TODAY)).toMatchObject([
      { mission },
    ]);
  });

  it('lists a deleted mission on the day of its completion', () => {
    const mission = buildMission({ deleted: true });
    const records = buildFamily({
      missions: [mission],
      completions: [buildCompletion(leo, mission)],
    });
    expect(getDayMissions(records, leo, TODAY)).toMatchObject([{ mission }]);
  });
});

describe('createExtraMission', () => {
  const fields = { title: 'Helped Grandma', emoji: '💛', points: 20 };
  const records = createExtraMission(buildFamily({ missions: [] }), context, leo.id, fields);

  it('pays its points at once', () => {
    expect(getBalance(records, leo.id)).toBe(20);
  });

  it('adds no live mission', () => {
    expect(getMissions(records)).toEqual([]);
  });

  it('is absent from the same weekday of the next week', () => {
    expect(getDayMissions(records, leo, '2027-01-28')).toEqual([]);
  });
});
