import {
  type FamilyRecords,
  getBalance,
  getGoalProgress,
  getMembers,
  getPendingCount,
  getStreaks,
} from '../../src/domain';

/** Every derived figure of a family, in the shape of fixtures/expected.json. */
export function getFigures(records: FamilyRecords, today: string) {
  return {
    members: Object.fromEntries(
      getMembers(records).map(({ id, name }) => [
        name,
        { balance: getBalance(records, id), ...getStreaks(records, id, today) },
      ]),
    ),
    goals: Object.fromEntries(
      records.goals.map((goal) => [goal.title, getGoalProgress(records, goal).points]),
    ),
    pendingCount: getPendingCount(records),
  };
}
