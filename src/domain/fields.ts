import * as v from 'valibot';

import { startsWithExistingDay } from './dates';

export interface Range {
  min: number;
  max: number;
}

export const NAME_LENGTH: Range = { min: 1, max: 30 };
export const TITLE_LENGTH: Range = { min: 1, max: 60 };
export const POINTS_RANGE: Range = { min: 1, max: 100 };
export const COST_RANGE: Range = { min: 1, max: 10_000 };
export const TARGET_RANGE: Range = { min: 1, max: 100_000 };
const EMOJI_LENGTH: Range = { min: 1, max: 32 };

/** The message of a form's validation issue. The UI translates it. */
export type ValidationCode =
  'required' | 'tooLong' | 'outOfRange' | 'notEmoji' | 'noWeekday' | 'noMember';

const DAY_SOURCE = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME_SOURCE = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const SECONDS_SOURCE = String.raw`:[0-5]\d(?:\.\d{1,9})?`;
const OFFSET_SOURCE = String.raw`(?:Z|[+-](?:[01]\d|2[0-3]):?[0-5]\d)`;

function createTextField({ max }: Range): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('required'),
    // A code point is at most two UTF-16 units, so a huge string fails before it is iterated.
    v.check((text) => text.length <= max * 2 && Array.from(text).length <= max, 'tooLong'),
  );
}

function createIntegerField({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(
    v.number('outOfRange'),
    v.check((value) => Number.isInteger(value) && value >= min && value <= max, 'outOfRange'),
  );
}

/** One check instead of a pipe: a ten-year import validates 360,000 of these. */
function createDateField(pattern: RegExp): v.GenericSchema<string> {
  return v.custom(
    (value) => typeof value === 'string' && pattern.test(value) && startsWithExistingDay(value),
  );
}

/** Accepts a missing key or `null`, and reads both as `undefined`. */
export function createOptionalField(
  field: v.GenericSchema<string>,
): v.OptionalSchema<v.GenericSchema<string | null, string | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.nullable(field),
      v.transform((value) => value ?? undefined),
    ),
  );
}

export const idField = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const nameField = createTextField(NAME_LENGTH);
export const titleField = createTextField(TITLE_LENGTH);
// Length only: a file may hold an emoji that is newer than this engine's Unicode tables.
export const emojiField = createTextField(EMOJI_LENGTH);
export const colorField = v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i));
export const pointsField = createIntegerField(POINTS_RANGE);
export const costField = createIntegerField(COST_RANGE);
export const targetField = createIntegerField(TARGET_RANGE);
export const weekdayField = createIntegerField({ min: 1, max: 7 });
export const sortIndexField = v.pipe(v.number(), v.safeInteger());
export const timeOfDayField = v.pipe(v.string(), v.regex(new RegExp(`^${TIME_SOURCE}$`)));

export const dayField = createDateField(new RegExp(`^${DAY_SOURCE}$`));
export const timestampField = createDateField(
  new RegExp(`^${DAY_SOURCE}T${TIME_SOURCE}${SECONDS_SOURCE}${OFFSET_SOURCE}$`),
);
