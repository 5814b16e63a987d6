import type { RecordArrays } from '../src/domain';
import {
  buildCompletion,
  buildGoal,
  buildMember,
  buildMission,
  buildRecords,
  buildWish,
  TODAY,
} from './builders';

export const leo = buildMember();
export const sam = buildMember({ name: 'Sam', role: 'adult', emoji: '🐻', color: '#0E7490' });
export const homework = buildMission();
export const running = buildMission({ title: 'Go for a run', points: 5, audience: 'adults' });
export const iceCream = buildWish();
export const zooGoal = buildGoal();
export const homeworkKey = { memberId: leo.id, missionId: homework.id, day: TODAY };

/** Léo has Homework (10) and Sam a run (5). Ice cream costs 30, and the family goal is 100. */
export function buildFamily(arrays: Partial<RecordArrays> = {}) {
  return buildRecords({
    members: [leo, sam],
    missions: [homework, running],
    wishes: [iceCream],
    goals: [zooGoal],
    ...arrays,
  });
}

/** A validated completion that gives Léo `points` on a day outside his current streak. */
export function buildEarlierPoints(points: number) {
  return buildCompletion(leo, homework, { day: '2027-01-10', points });
}
