import { parseTimeOfDay } from '../domain';

export interface Formatters {
  formatNumber(value: number): string;
  /** Returns "Thursday 21 January", with the year when it differs from that of `today`. */
  formatDay(day: string, today: string): string;
  /** As `formatDay`, without the weekday. */
  formatDate(day: string, today: string): string;
  formatMonth(month: string): string;
  formatWeekday(isoWeekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** `timeOfDay` is HH:mm. */
  formatTime(timeOfDay: string): string;
}

export function createFormatters(languageTag: string, uses24HourClock: boolean): Formatters {
  const numberFormat = new Intl.NumberFormat(languageTag);
  // Constructing a formatter is slow on Hermes.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  // Days are already local, so they are parsed and formatted as UTC to avoid a second conversion.
  function formatUtc(epochMs: number, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const dateFormat =
      dateFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(epochMs);
  }

  function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function getDateOptions(day: string, today: string): Intl.DateTimeFormatOptions {
    const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
    return { day: 'numeric', month: 'long', ...(!isCurrentYear && { year: 'numeric' }) };
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatDay: (day, today) =>
      capitalizeText(
        formatUtc(Date.parse(day), { ...getDateOptions(day, today), weekday: 'long' }),
      ),
    formatDate: (day, today) => formatUtc(Date.parse(day), getDateOptions(day, today)),
    formatMonth: (month) =>
      capitalizeText(formatUtc(Date.parse(`${month}-01`), { month: 'long', year: 'numeric' })),
    // 1 January 2024 was a Monday.
    formatWeekday: (isoWeekday, weekday) => formatUtc(Date.UTC(2024, 0, isoWeekday), { weekday }),
    formatTime(timeOfDay) {
      if (uses24HourClock) return timeOfDay;
      const { hour, minute } = parseTimeOfDay(timeOfDay);
      const options = { hour: 'numeric', minute: '2-digit', hour12: true } as const;
      return formatUtc(Date.UTC(2024, 0, 1, hour, minute), options);
    },
  };
}
