import type { FamilyRecords } from '../records';
import { isLive } from '../revisions';
import type { Member } from '../schemas';
import { sumBy } from '../utils';
import { getBalance } from './balances';
import { type DayMission, getDayMissions, isSubmitted } from './dayMissions';
import { getMembers, getMissions } from './lookups';
import { getStreaks } from './streaks';
import { findDaySummary } from './summaries';

export interface MemberOverview {
  member: Member;
  balance: number;
  currentStreakDays: number;
  missionCount: number;
  remainingMissionCount: number;
}

export interface MemberActivity {
  member: Member;
  submittedMissions: DayMission[];
}

interface DailyReview {
  points: number;
  validatedCount: number;
  activities: MemberActivity[];
}

export function getMemberOverview(
  records: FamilyRecords,
  member: Member,
  today: string,
): MemberOverview {
  const dayMissions = getDayMissions(records, member, today);
  return {
    member,
    balance: getBalance(records, member.id),
    currentStreakDays: getStreaks(records, member.id, today).currentStreakDays,
    missionCount: dayMissions.length,
    remainingMissionCount: dayMissions.length - dayMissions.filter(isSubmitted).length,
  };
}

export function getMemberOverviews(records: FamilyRecords, today: string): MemberOverview[] {
  return getMembers(records).map((member) => getMemberOverview(records, member, today));
}

export function getDailyReview(records: FamilyRecords, day: string): DailyReview {
  // Deleted members are included in the totals, so that they match a family goal's gain.
  const validated = Object.keys(records.completions)
    .flatMap((memberId) => findDaySummary(records, memberId, day)?.completions ?? [])
    .filter(({ status }) => status === 'validated');
  return {
    points: sumBy(validated, ({ points }) => points),
    validatedCount: validated.length,
    activities: getMembers(records).map((member) => ({
      member,
      submittedMissions: getDayMissions(records, member, day).filter(isSubmitted),
    })),
  };
}

export function getSetupProgress(
  records: FamilyRecords,
): Record<'hasMission' | 'hasWish' | 'hasGoal', boolean> {
  return {
    hasMission: getMissions(records).length > 0,
    hasWish: records.wishes.some(isLive),
    hasGoal: records.goals.some(isLive),
  };
}
