import { randomUUID } from 'node:crypto';

import {
  type Completion,
  EMPTY_RECORDS,
  type FamilyRecords,
  flattenRecords,
  type Folder,
  type Goal,
  type Member,
  type Mission,
  partitionRecords,
  type RecordArrays,
  type Redemption,
  type Wish,
} from '../src/domain';

/** The local day of FakeClock's default time, a Thursday. */
export const TODAY = '2027-01-21';
export const YESTERDAY = '2027-01-20';
const SETUP_TIMESTAMP = '2027-01-01T08:00:00.000Z';

let lastSortIndex = 0;

function buildRevision() {
  return { id: randomUUID(), updatedAt: SETUP_TIMESTAMP, deleted: false };
}

/** Records sort in the order in which they were built. */
function buildSortable() {
  lastSortIndex += 1024;
  return { ...buildRevision(), sortIndex: lastSortIndex };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildSortable(),
    name: 'Léo',
    role: 'child',
    emoji: '🦊',
    color: '#C2410C',
    createdAt: SETUP_TIMESTAMP,
    ...overrides,
  };
}

export function buildFolder(overrides: Partial<Folder> = {}): Folder {
  return { ...buildSortable(), name: 'Morning', kind: 'mission', ...overrides };
}

export function buildMission(overrides: Partial<Mission> = {}): Mission {
  return {
    ...buildSortable(),
    title: 'Homework',
    emoji: '📚',
    points: 10,
    audience: 'children',
    memberIds: [],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    ...overrides,
  };
}

export function buildWish(overrides: Partial<Wish> = {}): Wish {
  return { ...buildSortable(), title: 'Ice cream', emoji: '🍦', cost: 30, ...overrides };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    ...buildRevision(),
    title: 'Day at the zoo',
    target: 100,
    type: 'family',
    status: 'active',
    startedAt: '2027-01-01T09:00:00.000+01:00',
    ...overrides,
  };
}

export function buildCompletion(
  member: Member,
  mission: Mission,
  overrides: Partial<Completion> = {},
): Completion {
  const day = overrides.day ?? TODAY;
  const createdAt = `${day}T08:00:00.000Z`;
  return {
    ...buildRevision(),
    missionId: mission.id,
    memberId: member.id,
    day,
    points: mission.points,
    status: 'validated',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildRedemption(
  member: Member,
  wish: Wish,
  overrides: Partial<Redemption> = {},
): Redemption {
  const createdAt = `${TODAY}T09:00:00.000Z`;
  return {
    ...buildRevision(),
    wishId: wish.id,
    memberId: member.id,
    cost: wish.cost,
    status: 'pending',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildRecords(arrays: Partial<RecordArrays> = {}): FamilyRecords {
  return partitionRecords({ ...flattenRecords(EMPTY_RECORDS), ...arrays });
}
