import * as fc from 'fast-check';

import { getStreaks, shiftDay } from '../../src/domain';
import { buildCompletion, TODAY } from '../builders';
import { buildFamily, homework, leo } from '../sampleFamily';

const MAX_AGE = 25;

function countStreaksNaively(filledDays: Set<string>, today: string) {
  const countBackFrom = (day: string): number =>
    filledDays.has(day) ? 1 + countBackFrom(shiftDay(day, -1)) : 0;
  const lengths = Array.from({ length: MAX_AGE + 1 }, (_, age) =>
    countBackFrom(shiftDay(today, -age)),
  );
  return { currentStreakDays: lengths[0] || lengths[1], bestStreakDays: Math.max(...lengths) };
}

describe('getStreaks', () => {
  it.each([
    ['ends today', [-1, 0], 2],
    ['ends yesterday', [-2, -1], 2],
    ['ended two days ago', [-3, -2], 0],
    ['runs past today', [0, 1, 2], 1],
  ])('counts a run that %s', (_description, offsets, expectedDays) => {
    const completions = offsets.map((offset) =>
      buildCompletion(leo, homework, { day: shiftDay(TODAY, offset) }),
    );
    expect(getStreaks(buildFamily({ completions }), leo.id, TODAY).currentStreakDays).toBe(
      expectedDays,
    );
  });

  it('matches a day-by-day count across year ends, leap days and daylight saving changes', () => {
    const todays = fc.constantFrom(
      '2027-01-08',
      '2028-03-16',
      '2027-04-08',
      '2026-10-03',
      '2026-11-05',
    );
    const entry = fc.record({
      offset: fc.integer({ min: -MAX_AGE, max: 3 }),
      status: fc.constantFrom('validated', 'validated', 'pending', 'rejected'),
      deleted: fc.constantFrom(false, false, true),
    });
    fc.assert(
      fc.property(todays, fc.array(entry, { maxLength: 200, size: 'max' }), (today, entries) => {
        const completions = entries.map(({ offset, ...fields }) =>
          buildCompletion(leo, homework, { ...fields, day: shiftDay(today, offset) }),
        );
        const filledDays = completions
          .filter(({ status, deleted }) => status === 'validated' && !deleted)
          .map(({ day }) => day);
        expect(getStreaks(buildFamily({ completions }), leo.id, today)).toEqual(
          countStreaksNaively(new Set(filledDays), today),
        );
      }),
      { seed: 3, numRuns: 200 },
    );
  });
});
