import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from './types';

/** expo-localization numbers weekdays from Sunday as 1. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

export const deviceLocale: LocaleService = {
  getLocale() {
    const [calendar] = getCalendars();
    return {
      languageTags: getLocales().map(({ languageTag }) => languageTag),
      firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY),
      uses24HourClock: calendar.uses24hourClock ?? true,
    };
  },
};
