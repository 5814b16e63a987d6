import { type FamilyRecords, type Member, type Mission, shiftDay, type Wish } from '../src/domain';
import { memberColors } from '../src/theme/colors';
import { FamilyBuilder } from './FamilyBuilder';

export interface HistoryProfile {
  name: string;
  dayCount: number;
  memberCount: number;
  missionCount: number;
  /** Per member, on average. */
  dailyCompletionCount: number;
  /** Completions on this many of the latest days are left pending. */
  pendingDayCount: number;
}

const FAMILY_OF_FIVE = {
  memberCount: 5,
  missionCount: 16,
  dailyCompletionCount: 5,
  pendingDayCount: 1,
};

export const historyProfiles: HistoryProfile[] = [
  { ...FAMILY_OF_FIVE, name: 'one-month', dayCount: 31 },
  { ...FAMILY_OF_FIVE, name: 'one-year', dayCount: 365 },
  { ...FAMILY_OF_FIVE, name: 'ten-years', dayCount: 3652 },
  { ...FAMILY_OF_FIVE, name: 'long-queue', dayCount: 3652, pendingDayCount: 21 },
  {
    name: 'family-of-twelve',
    dayCount: 730,
    memberCount: 12,
    missionCount: 100,
    dailyCompletionCount: 10,
    pendingDayCount: 1,
  },
];

const ADULT_COUNT = 2;
const WISH_COUNT = 12;
const GOAL_DAY_COUNT = 45;
const REJECTION_PROBABILITY = 0.03;
// Per member and day.
const REST_DAY_PROBABILITY = 0.02;
const EXTRA_MISSION_PROBABILITY = 0.03;
const REDEMPTION_PROBABILITY = 0.15;

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function addMembers(family: FamilyBuilder, memberCount: number): Member[] {
  return createList(memberCount, (index) =>
    family.addMember({
      name: `Member ${index + 1}`,
      role: index < memberCount - ADULT_COUNT ? 'child' : 'adult',
      emoji: String.fromCodePoint(0x1f42d + index),
      color: (memberColors[index] ?? memberColors[0]).value,
    }),
  );
}

function addMissions(family: FamilyBuilder, missionCount: number): Mission[] {
  const folders = createList(3, (index) =>
    family.addFolder({ name: `Folder ${index + 1}`, kind: 'mission' }),
  );
  return createList(missionCount, (index) =>
    family.addMission({
      title: `Mission ${index + 1}`,
      emoji: '⭐',
      points: 3 + (index % 8),
      audience: index % 2 === 0 ? 'children' : 'adults',
      folderId: folders[index % folders.length]?.id,
    }),
  );
}

function addWishes(family: FamilyBuilder): Wish[] {
  return createList(WISH_COUNT, (index) =>
    family.addWish({
      title: `Wish ${index + 1}`,
      emoji: '🎁',
      cost: 20 + 10 * index,
      folderId: undefined,
    }),
  );
}

/** Adds consecutive short goals, and one active goal that spans the whole history. */
function addGoals(family: FamilyBuilder, days: string[]): void {
  days.forEach((day, index) => {
    if (index === 0)
      family.addGoal({ title: 'Lifetime goal', target: 100_000, type: 'adults' }, day);
    if (index % GOAL_DAY_COUNT !== 0) return;
    const title = `Goal ${index / GOAL_DAY_COUNT + 1}`;
    family.addGoal({ title, target: 6000, type: 'family' }, day, days[index + GOAL_DAY_COUNT - 1]);
  });
}

/** The history ends yesterday, so every mission is open on `today`. */
export function generateHistory(profile: HistoryProfile, today: string, seed = 1): FamilyRecords {
  const days = createList(profile.dayCount, (index) => shiftDay(today, index - profile.dayCount));
  const firstPendingDay = shiftDay(today, -profile.pendingDayCount);
  const family = new FamilyBuilder(seed, shiftDay(today, -profile.dayCount));
  const members = addMembers(family, profile.memberCount);
  const missions = addMissions(family, profile.missionCount);
  const wishes = addWishes(family);
  addGoals(family, days);

  const drawBoolean = (probability: number): boolean => family.getRandomNumber() < probability;

  function addMemberDay(member: Member, day: string): void {
    const ownMissions = missions.filter(
      ({ audience }) => (audience === 'adults') === (member.role === 'adult'),
    );
    for (const mission of ownMissions) {
      if (!drawBoolean(profile.dailyCompletionCount / ownMissions.length)) continue;
      const decision = drawBoolean(REJECTION_PROBABILITY) ? 'rejected' : 'validated';
      family.addCompletion(member, mission, day, day >= firstPendingDay ? 'pending' : decision);
    }
    if (drawBoolean(EXTRA_MISSION_PROBABILITY)) {
      const fields = { title: 'Extra mission', emoji: '💛', points: 10, deleted: true };
      const mission = family.addMission({ ...fields, audience: 'members', memberIds: [member.id] });
      family.addCompletion(member, mission, day, 'validated');
    }
    for (const wish of wishes) {
      if (drawBoolean(REDEMPTION_PROBABILITY / WISH_COUNT))
        family.addRedemption(member, wish, day, 'granted');
    }
  }

  for (const day of days) {
    for (const member of members) if (!drawBoolean(REST_DAY_PROBABILITY)) addMemberDay(member, day);
  }
  return family.buildRecords();
}
