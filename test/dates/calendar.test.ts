import { getCalendarWeeks } from '../../src/domain';
import { createFormatters } from '../../src/i18n/formatters';
import { buildCompletion, TODAY } from '../builders';
import { buildFamily, homework, leo } from '../sampleFamily';

function listDays(month: string, records = buildFamily()) {
  return getCalendarWeeks(records, leo.id, month, 1)
    .flat()
    .filter((cell) => cell !== undefined);
}

describe('getCalendarWeeks', () => {
  // Paris, Los Angeles and Auckland each change their clocks in one of these months.
  it.each([
    ['2026-10', 31],
    ['2026-11', 30],
    ['2026-09', 30],
    ['2027-03', 31],
    ['2027-04', 30],
    ['2028-02', 29],
  ])('scenario 3: lists each day of %s once', (month, dayCount) => {
    const expectedDays = Array.from(
      { length: dayCount },
      (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
    );
    expect(listDays(month).map(({ day }) => day)).toEqual(expectedDays);
  });

  it.each([
    [1, 4],
    [7, 5],
    [6, 6],
  ])('with firstWeekday %d, puts Friday 1 January in column %d', (firstWeekday, columnIndex) => {
    const [firstWeek] = getCalendarWeeks(buildFamily(), leo.id, '2027-01', firstWeekday);
    expect(firstWeek.findIndex(Boolean)).toBe(columnIndex);
  });

  it('connects filled days across the end of a month', () => {
    const completions = ['2026-12-31', '2027-01-01'].map((day) =>
      buildCompletion(leo, homework, { day }),
    );
    expect(listDays('2027-01', buildFamily({ completions }))[0]).toMatchObject({
      isConnectedToPrevious: true,
      isConnectedToNext: false,
    });
  });
});

describe('formatters', () => {
  const { formatDay, formatTime, formatWeekday } = createFormatters('en-US', false);

  it('format a day as written, in any time zone', () => {
    expect(formatDay('2027-01-01', TODAY)).toBe('Friday, January 1');
  });

  it('add the year to a day of another year', () => {
    expect(formatDay('2026-12-31', TODAY)).toBe('Thursday, December 31, 2026');
  });

  it('name ISO weekday 7 Sunday', () => {
    expect(formatWeekday(7, 'long')).toBe('Sunday');
  });

  it("follow the device's 12-hour clock", () => {
    expect(formatTime('19:05')).toMatch(/^7:05\sPM$/);
  });
});
