import { getCalendars, Weekday } from 'expo-localization';

import { deviceLocale } from '../../src/services/locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
}));

it.each([
  [Weekday.SUNDAY, 7],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 1],
])('converts firstWeekday %s to ISO weekday %d', (firstWeekday, expectedWeekday) => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, calendar: null, timeZone: null, uses24hourClock: null }]);
  expect(deviceLocale.getLocale().firstWeekday).toBe(expectedWeekday);
});
