import * as v from 'valibot';

import { costField, idField, pointsField, targetField, titleField } from './fields';
import { folderSchema, goalSchema, memberSchema, missionSchema } from './schemas';

// Extended_Pictographic includes the code points reserved for future emoji; valibot's `emoji`
// action would reject an emoji from a keyboard that is newer than the engine.
const SINGLE_EMOJI_PATTERN =
  /^(?:\p{Regional_Indicator}{2}|[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}){0,15})$/u;

// Digits, optionally with thousands separators: 1000, 1,000, 1.000 or 1 000.
const INTEGER_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:[,.\s]\d{3})+)$/;

/** Returns NaN unless `text` is a non-negative integer. */
export function parseIntegerText(text: string): number {
  return INTEGER_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;
}

function createIntegerInput(field: v.GenericSchema<number>): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.transform(parseIntegerText), field);
}

const emojiInput = v.pipe(v.string(), v.trim(), v.regex(SINGLE_EMOJI_PATTERN, 'notEmoji'));

// Form state cannot hold `undefined`, so `null` stands for no folder.
const folderIdInput = v.pipe(
  v.nullable(idField),
  v.transform((folderId) => folderId ?? undefined),
);

export const memberFormSchema = v.object({
  ...v.pick(memberSchema, ['name', 'role', 'color']).entries,
  emoji: emojiInput,
});

export const folderFormSchema = v.pick(folderSchema, ['name', 'kind']);

export const missionFormSchema = v.pipe(
  v.object({
    ...v.pick(missionSchema, ['title', 'audience', 'memberIds']).entries,
    emoji: emojiInput,
    points: createIntegerInput(pointsField),
    weekdays: v.pipe(missionSchema.entries.weekdays, v.nonEmpty('noWeekday')),
    folderId: folderIdInput,
  }),
  v.forward(
    v.partialCheck(
      [['audience'], ['memberIds']],
      ({ audience, memberIds }) => audience !== 'members' || memberIds.length > 0,
      'noMember',
    ),
    ['memberIds'],
  ),
);

export const extraMissionFormSchema = v.object({
  title: titleField,
  emoji: emojiInput,
  points: createIntegerInput(pointsField),
});

export const wishFormSchema = v.object({
  title: titleField,
  emoji: emojiInput,
  cost: createIntegerInput(costField),
  folderId: folderIdInput,
});

export const goalFormSchema = v.object({
  ...v.pick(goalSchema, ['title', 'type']).entries,
  target: createIntegerInput(targetField),
});

export type MemberFields = v.InferOutput<typeof memberFormSchema>;
export type FolderFields = v.InferOutput<typeof folderFormSchema>;
export type MissionFields = v.InferOutput<typeof missionFormSchema>;
export type ExtraMissionFields = v.InferOutput<typeof extraMissionFormSchema>;
export type WishFields = v.InferOutput<typeof wishFormSchema>;
export type GoalFields = v.InferOutput<typeof goalFormSchema>;
