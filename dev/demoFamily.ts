import { type FamilyRecords, getDayMissions, type Member, shiftDay } from '../src/domain';
import { FamilyBuilder } from './FamilyBuilder';

const HISTORY_DAY_COUNT = 24;

/** Each member skips every `restInterval`-th day, which gives the streaks different lengths. */
function addPastCompletions(
  family: FamilyBuilder,
  member: Member,
  today: string,
  restInterval: number,
): void {
  const records = family.buildRecords();
  for (let age = HISTORY_DAY_COUNT; age > 0; age -= 1) {
    if (age % restInterval === 0) continue;
    const day = shiftDay(today, -age);
    getDayMissions(records, member, day).forEach(({ mission }, index) => {
      const isCompleted = index === 0 || family.getRandomNumber() < 0.3;
      if (mission && isCompleted) family.addCompletion(member, mission, day, 'validated');
    });
  }
}

export function buildDemoFamily(today: string): FamilyRecords {
  const getPastDay = (age: number): string => shiftDay(today, -age);
  const family = new FamilyBuilder(2027, getPastDay(HISTORY_DAY_COUNT));

  const leo = family.addMember({ name: 'Léo', role: 'child', emoji: '🦊', color: '#C2410C' });
  const mia = family.addMember({ name: 'Mia', role: 'child', emoji: '🦄', color: '#7C3AED' });
  const sam = family.addMember({ name: 'Sam', role: 'adult', emoji: '🐻', color: '#0E7490' });
  const alex = family.addMember({ name: 'Alex', role: 'adult', emoji: '🐢', color: '#047857' });

  const morning = { folderId: family.addFolder({ name: 'Morning', kind: 'mission' }).id };
  const afterSchool = { folderId: family.addFolder({ name: 'After school', kind: 'mission' }).id };
  const teeth = family.addMission({ title: 'Brush teeth', emoji: '🪥', points: 5, ...morning });
  const bed = family.addMission({ title: 'Make the bed', emoji: '🛏️', points: 5, ...morning });
  const homework = family.addMission({
    title: 'Homework',
    emoji: '📚',
    points: 10,
    ...afterSchool,
  });
  family.addMission({ title: 'Set the table', emoji: '🍽️', points: 5, ...afterSchool });
  const run = family.addMission({
    title: 'Go for a run',
    emoji: '🏃',
    points: 10,
    audience: 'adults',
  });
  family.addMission({
    title: 'Feed the cat',
    emoji: '🐈',
    points: 5,
    audience: 'members',
    memberIds: [mia.id],
    weekdays: [1, 2, 3, 4, 5],
  });

  const treats = { folderId: family.addFolder({ name: 'Little treats', kind: 'wish' }).id };
  const outings = { folderId: family.addFolder({ name: 'Big days', kind: 'wish' }).id };
  const iceCream = family.addWish({ title: 'Ice cream', emoji: '🍦', cost: 30, ...treats });
  const film = family.addWish({ title: 'Pick the film', emoji: '🎬', cost: 40, ...treats });
  const pool = family.addWish({ title: 'Swimming pool', emoji: '🏊', cost: 120, ...outings });
  family.addWish({ title: 'Sleepover', emoji: '⛺', cost: 300, ...outings });

  family.addGoal(
    { title: 'Pancake Sunday', target: 400, type: 'family' },
    getPastDay(24),
    getPastDay(13),
  );
  family.addGoal({ title: 'Day at the zoo', target: 750, type: 'family' }, getPastDay(12));
  family.addGoal({ title: 'Dinner for two', target: 150, type: 'adults' }, getPastDay(10));

  addPastCompletions(family, leo, today, 7);
  addPastCompletions(family, mia, today, 10);
  addPastCompletions(family, sam, today, 13);
  addPastCompletions(family, alex, today, 3);
  family.addCompletion(leo, teeth, getPastDay(7), 'pending');
  family.addCompletion(leo, teeth, today, 'validated');
  family.addCompletion(leo, bed, today, 'rejected');
  family.addCompletion(leo, homework, today, 'pending');
  family.addCompletion(mia, teeth, today, 'validated');
  family.addCompletion(mia, homework, today, 'validated');
  family.addCompletion(mia, bed, today, 'pending');
  family.addCompletion(sam, run, today, 'validated');

  family.addRedemption(leo, pool, getPastDay(6), 'granted');
  family.addRedemption(leo, film, getPastDay(1), 'granted');
  family.addRedemption(mia, pool, getPastDay(6), 'granted');
  family.addRedemption(mia, iceCream, today, 'pending');
  return family.buildRecords();
}
