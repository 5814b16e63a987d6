import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from './types';

const NUMERIC_FORMAT = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
} as const;

let cachedFormatter: { cacheKey: string; formatter: Intl.DateTimeFormat } | undefined;

/**
 * Hermes's Date can keep a previous time zone until a restart, while a new formatter reads the
 * current one. Constructing it is slow, so it is reused until the minute changes.
 */
function getFormatter(timeZone?: string): Intl.DateTimeFormat {
  const cacheKey = `${timeZone}/${Math.floor(Date.now() / millisecondsInMinute)}`;
  if (cachedFormatter?.cacheKey !== cacheKey) {
    cachedFormatter = {
      cacheKey,
      formatter: new Intl.DateTimeFormat('en-US', { ...NUMERIC_FORMAT, timeZone }),
    };
  }
  return cachedFormatter.formatter;
}

/** `timeZone` is an IANA name, and defaults to the device's current zone. */
export function getUtcOffsetMinutes(epochMs: number, timeZone?: string): number {
  const localText = getFormatter(timeZone).format(epochMs);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = (localText.match(/\d+/g) ?? []).map(
    Number,
  );
  // With hour12 off, some engines write the first hour of the day as 24.
  const localMinutes = Date.UTC(year, month - 1, day, hour % 24, minute) / millisecondsInMinute;
  return localMinutes - Math.floor(epochMs / millisecondsInMinute);
}

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMinutes,
  waitForNextFrame: () => new Promise((resolve) => requestAnimationFrame(() => resolve())),
};
