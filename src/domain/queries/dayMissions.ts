import { getWeekday } from '../dates';
import type { FamilyRecords } from '../records';
import type { Completion, Member, Mission } from '../schemas';
import {
  findById,
  type FolderGroup,
  getFolders,
  getMissions,
  groupByFolder,
  hasItems,
} from './lookups';
import { findDaySummary } from './summaries';

export interface DayMission {
  missionId: string;
  /** Undefined when an imported completion refers to a missing mission. */
  mission?: Mission;
  completion?: Completion;
}

/** Identifies a completion together with its duplicates from other devices. */
export type CompletionKey = Pick<Completion, 'missionId' | 'memberId' | 'day'>;

/** Returns the effective completion for `key`. */
export function findCompletion(records: FamilyRecords, key: CompletionKey): Completion | undefined {
  const summary = findDaySummary(records, key.memberId, key.day);
  return summary?.completions.find(({ missionId }) => missionId === key.missionId);
}

function isInAudience({ audience, memberIds }: Mission, member: Member): boolean {
  if (audience === 'members') return memberIds.includes(member.id);
  return member.role === (audience === 'adults' ? 'adult' : 'child');
}

function isMissionApplicable(mission: Mission, member: Member, weekday: number): boolean {
  return mission.weekdays.includes(weekday) && isInAudience(mission, member);
}

/** Returns the missions that apply on `day`, then any other with a live completion on it. */
export function getDayMissions(records: FamilyRecords, member: Member, day: string): DayMission[] {
  const weekday = getWeekday(day);
  const entries = new Map<string, DayMission>();
  for (const mission of getMissions(records)) {
    if (isMissionApplicable(mission, member, weekday)) {
      entries.set(mission.id, { missionId: mission.id, mission });
    }
  }
  for (const completion of findDaySummary(records, member.id, day)?.completions ?? []) {
    const { missionId } = completion;
    entries.set(missionId, {
      missionId,
      mission: findById(records.missions, missionId),
      completion,
    });
  }
  return [...entries.values()];
}

export function getDayMissionGroups(
  records: FamilyRecords,
  member: Member,
  day: string,
): FolderGroup<DayMission>[] {
  return groupByFolder(
    getFolders(records, 'mission'),
    getDayMissions(records, member, day),
    ({ mission }) => mission?.folderId,
  ).filter(hasItems);
}

/** True when the completion is pending or validated. */
export function isSubmitted({ completion }: DayMission): boolean {
  return completion !== undefined && completion.status !== 'rejected';
}
