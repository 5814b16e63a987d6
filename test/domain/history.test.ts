import { getHistory } from '../../src/domain';
import { buildCompletion } from '../builders';
import { buildFamily, homework, leo } from '../sampleFamily';

const days = ['2026-11-03', '2026-12-01', '2026-12-24', '2027-01-02'];
const records = buildFamily({
  completions: days.map((day) => buildCompletion(leo, homework, { day })),
});

describe('getHistory', () => {
  it('stops after the month that reaches minEntryCount', () => {
    expect(getHistory(records, leo.id, 2)).toMatchObject({
      days: [{ day: '2027-01-02' }, { day: '2026-12-24' }, { day: '2026-12-01' }],
      hasMore: true,
    });
  });

  it('reports the end of the history', () => {
    expect(getHistory(records, leo.id, 100)).toMatchObject({ entryCount: 4, hasMore: false });
  });
});
