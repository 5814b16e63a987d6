import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from './types';

/** `timeZone` is an IANA name, and defaults to the device's current zone. */
export function getUtcOffsetMinutes(epochMs: number, timeZone?: string): number {
  // Hermes's Date can keep the previous zone until a restart; a new formatter reads the current one.
  const localText = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  }).format(epochMs);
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
