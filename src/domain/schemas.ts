import * as v from 'valibot';

import {
  colorField,
  costField,
  createOptionalField,
  dayField,
  emojiField,
  idField,
  nameField,
  pointsField,
  sortIndexField,
  targetField,
  timestampField,
  titleField,
  weekdayField,
} from './fields';

const revisionFields = { updatedAt: timestampField, deleted: v.boolean() };

export const memberSchema = v.object({
  id: idField,
  name: nameField,
  role: v.picklist(['child', 'adult']),
  emoji: emojiField,
  color: colorField,
  sortIndex: sortIndexField,
  createdAt: timestampField,
  ...revisionFields,
});

export const folderSchema = v.object({
  id: idField,
  name: nameField,
  kind: v.picklist(['mission', 'wish']),
  sortIndex: sortIndexField,
  ...revisionFields,
});

export const missionSchema = v.object({
  id: idField,
  title: titleField,
  emoji: emojiField,
  points: pointsField,
  audience: v.picklist(['children', 'adults', 'members']),
  memberIds: v.array(idField),
  weekdays: v.array(weekdayField),
  folderId: createOptionalField(idField),
  sortIndex: sortIndexField,
  ...revisionFields,
});

export const completionSchema = v.object({
  id: idField,
  missionId: idField,
  memberId: idField,
  day: dayField,
  points: pointsField,
  status: v.picklist(['pending', 'validated', 'rejected']),
  createdAt: timestampField,
  decidedAt: createOptionalField(timestampField),
  ...revisionFields,
});

export const wishSchema = v.object({
  id: idField,
  title: titleField,
  emoji: emojiField,
  cost: costField,
  folderId: createOptionalField(idField),
  sortIndex: sortIndexField,
  ...revisionFields,
});

export const redemptionSchema = v.object({
  id: idField,
  wishId: idField,
  memberId: idField,
  cost: costField,
  status: v.picklist(['pending', 'granted', 'rejected']),
  createdAt: timestampField,
  ...revisionFields,
});

export const goalSchema = v.object({
  id: idField,
  title: titleField,
  target: targetField,
  type: v.picklist(['family', 'adults']),
  status: v.picklist(['active', 'done']),
  startedAt: timestampField,
  doneAt: createOptionalField(timestampField),
  ...revisionFields,
});

export type Member = v.InferOutput<typeof memberSchema>;
export type Folder = v.InferOutput<typeof folderSchema>;
export type Mission = v.InferOutput<typeof missionSchema>;
export type Completion = v.InferOutput<typeof completionSchema>;
export type Wish = v.InferOutput<typeof wishSchema>;
export type Redemption = v.InferOutput<typeof redemptionSchema>;
export type Goal = v.InferOutput<typeof goalSchema>;
