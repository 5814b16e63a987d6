import * as v from 'valibot';

import { idField, type Range, timeOfDayField, timestampField } from './fields';

export const PARENT_CODE_LENGTH: Range = { min: 4, max: 6 };

export const parentCodeSchema = v.pipe(
  v.string(),
  v.digits(),
  v.minLength(PARENT_CODE_LENGTH.min),
  v.maxLength(PARENT_CODE_LENGTH.max),
);

/** Device-local values. They are never exported or imported. */
export const settingsSchema = v.object({
  parentCodeHash: v.pipe(v.string(), v.hash(['sha256'])),
  salt: v.pipe(v.string(), v.hexadecimal()),
  reminderOn: v.boolean(),
  reminderTime: timeOfDayField,
  failedAttempts: v.pipe(v.number(), v.integer(), v.minValue(0)),
  lockedUntil: v.optional(timestampField),
  deviceId: idField,
  firstLaunchAt: v.optional(timestampField),
  lastExportAt: v.optional(timestampField),
  selectedMemberId: v.optional(idField),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Splits an HH:mm string. */
export function parseTimeOfDay(timeOfDay: string): { hour: number; minute: number } {
  return { hour: Number(timeOfDay.slice(0, 2)), minute: Number(timeOfDay.slice(3)) };
}
