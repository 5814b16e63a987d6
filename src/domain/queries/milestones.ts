import type { FamilyRecords } from '../records';
import type { Goal, Member } from '../schemas';
import { getDayMissions, isSubmitted } from './dayMissions';
import { getActiveGoals, getGoalProgress } from './goals';
import { findLiveById } from './lookups';

export type Milestone =
  { kind: 'goalReached'; goal: Goal } | { kind: 'dayCompleted'; member: Member };

/** Returns what the change from `previousRecords` achieved: a goal, or the day of `memberId`. */
export function findMilestone(
  previousRecords: FamilyRecords,
  records: FamilyRecords,
  today: string,
  memberId?: string,
): Milestone | undefined {
  function hasBecomeTrue(predicate: (candidate: FamilyRecords) => boolean): boolean {
    return predicate(records) && !predicate(previousRecords);
  }

  const goal = getActiveGoals(records).find((activeGoal) =>
    hasBecomeTrue((candidate) => getGoalProgress(candidate, activeGoal).isReached),
  );
  if (goal) return { kind: 'goalReached', goal };

  const member = findLiveById(records.members, memberId);
  if (
    member &&
    hasBecomeTrue((candidate) => getDayMissions(candidate, member, today).every(isSubmitted))
  ) {
    return { kind: 'dayCompleted', member };
  }
  return undefined;
}
