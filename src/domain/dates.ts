import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A `day` is a yyyy-MM-dd string and a `month` is a yyyy-MM string. Both sort chronologically.

/** An instant, with the device's UTC offset at that instant. */
export interface ZonedTime {
  epochMs: number;
  utcOffsetMinutes: number;
}

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function formatUtcTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Formats as `2027-01-21T18:42:00.000+01:00`, so the text starts with the local day. */
export function formatLocalTimestamp({ epochMs, utcOffsetMinutes }: ZonedTime): string {
  const offsetMs = utcOffsetMinutes * millisecondsInMinute;
  const localDateTime = formatUtcTimestamp(epochMs + offsetMs).slice(0, -1);
  const offsetHoursAndMinutes = formatUtcTimestamp(Math.abs(offsetMs)).slice(11, 16);
  return `${localDateTime}${offsetMs < 0 ? '-' : '+'}${offsetHoursAndMinutes}`;
}

/** Returns the day as written in `timestamp`, with no time zone conversion. */
export function getTimestampDay(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function getLocalDay(time: ZonedTime): string {
  return getTimestampDay(formatLocalTimestamp(time));
}

/** Formats as HH:mm. */
export function getLocalTimeOfDay(time: ZonedTime): string {
  return formatLocalTimestamp(time).slice(11, 16);
}

export function getMonth(dayOrTimestamp: string): string {
  return dayOrTimestamp.slice(0, 7);
}

/** Returns the number of days since 1970-01-01. `Date.parse` reads a bare day as UTC. */
export function getDayNumber(day: string): number {
  return Date.parse(day) / millisecondsInDay;
}

export function getWeekday(day: string): number {
  return getISODay(parseISO(day));
}

export function getOrderedWeekdays(firstWeekday: number): number[] {
  return [...ISO_WEEKDAYS.slice(firstWeekday - 1), ...ISO_WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function shiftDay(day: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(day), dayCount), 'yyyy-MM-dd');
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Rejects dates such as 30 February. `text` must start with a well-formed day. */
export function startsWithExistingDay(text: string): boolean {
  const dayOfMonth = Number(text.slice(8, 10));
  // Every month has 28 days, which spares an import most of its date-fns calls.
  if (dayOfMonth <= 28) return true;
  return isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, dayOfMonth);
}
