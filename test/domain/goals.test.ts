import { getGoalProgress } from '../../src/domain';
import { buildCompletion, buildGoal, buildRedemption } from '../builders';
import {
  buildEarlierPoints,
  buildFamily,
  homework,
  iceCream,
  leo,
  running,
  sam,
  zooGoal,
} from '../sampleFamily';

describe('getGoalProgress', () => {
  it('counts the days written in startedAt and doneAt, and those between', () => {
    const days = ['2026-11-18', '2026-11-19', '2026-12-15', '2027-01-05', '2027-01-06'];
    const completions = days.map((day, index) =>
      buildCompletion(leo, homework, { day, points: 2 ** index }),
    );
    const goal = buildGoal({
      startedAt: '2026-11-19T00:30:00.000+01:00',
      doneAt: '2027-01-05T23:30:00.000-08:00',
    });
    expect(getGoalProgress(buildFamily({ completions }), goal).points).toBe(2 + 4 + 8);
  });

  it.each([
    { target: 101, percent: 99, isReached: false },
    { target: 100, percent: 100, isReached: true },
    { target: 40, percent: 100, isReached: true },
  ])('gives $percent percent for 100 points of $target', ({ target, percent, isReached }) => {
    const records = buildFamily({ completions: [buildEarlierPoints(100)] });
    expect(getGoalProgress(records, buildGoal({ target }))).toEqual({
      points: 100,
      percent,
      isReached,
    });
  });

  it("uses each member's current role for an adults goal", () => {
    const records = buildFamily({
      members: [
        { ...leo, role: 'adult' },
        { ...sam, role: 'child' },
      ],
      completions: [buildCompletion(leo, homework), buildCompletion(sam, running)],
    });
    expect(getGoalProgress(records, buildGoal({ type: 'adults' })).points).toBe(10);
  });

  it('keeps the points of a deleted member', () => {
    const records = buildFamily({
      members: [{ ...leo, deleted: true }],
      completions: [buildEarlierPoints(40)],
    });
    expect(getGoalProgress(records, zooGoal).points).toBe(40);
  });

  it('keeps points that were spent on a wish', () => {
    const records = buildFamily({
      completions: [buildEarlierPoints(40)],
      redemptions: [buildRedemption(leo, iceCream)],
    });
    expect(getGoalProgress(records, zooGoal).points).toBe(40);
  });
});
