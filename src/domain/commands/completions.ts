import { formatUtcTimestamp, getLocalDay, getMonth, getWeekday } from '../dates';
import type { ExtraMissionFields } from '../formSchemas';
import { updatePartition } from '../partitions';
import { type CompletionKey, getDayMissions, isSubmitted } from '../queries/dayMissions';
import { findLiveById } from '../queries/lookups';
import { type FamilyRecords, setCollection } from '../records';
import { reviseMatching } from '../revisions';
import type { Completion, Mission } from '../schemas';
import { groupByKey } from '../utils';
import { appendRecord } from './collections';
import { type CommandContext, createRevision } from './context';

export type CompletionDecision = Exclude<Completion['status'], 'pending'>;

const MAX_MISSION_COUNT_FOR_EXTRAS = 5000;

function updateCompletions(
  records: FamilyRecords,
  { memberId, day }: CompletionKey,
  update: (partition: readonly Completion[]) => readonly Completion[],
): FamilyRecords {
  const partitions = updatePartition(records.completions, memberId, getMonth(day), update);
  return setCollection(records, 'completions', partitions);
}

function matchesKey(completion: Completion, { missionId, day }: CompletionKey): boolean {
  return completion.day === day && completion.missionId === missionId && !completion.deleted;
}

function appendCompletion(
  records: FamilyRecords,
  context: CommandContext,
  fields: CompletionKey & Pick<Completion, 'points' | 'status'>,
): FamilyRecords {
  const createdAt = formatUtcTimestamp(context.now.epochMs);
  const completion: Completion = {
    ...createRevision(context),
    ...fields,
    createdAt,
    decidedAt: fields.status === 'pending' ? undefined : createdAt,
  };
  return updateCompletions(records, fields, (partition) => [...partition, completion]);
}

export function deleteCompletion(
  records: FamilyRecords,
  context: CommandContext,
  key: CompletionKey,
): FamilyRecords {
  return updateCompletions(records, key, (partition) =>
    reviseMatching(
      partition,
      (completion) => matchesKey(completion, key),
      { deleted: true },
      context.now.epochMs,
    ),
  );
}

/** Returns `records` itself for a future day, or a mission that is unlisted or already submitted. */
export function createCompletion(
  records: FamilyRecords,
  context: CommandContext,
  key: CompletionKey,
): FamilyRecords {
  const { missionId, memberId, day } = key;
  const today = getLocalDay(context.now);
  const member = findLiveById(records.members, memberId);
  if (!member || day > today) return records;

  const entry = getDayMissions(records, member, day).find((item) => item.missionId === missionId);
  if (!entry?.mission || isSubmitted(entry)) return records;

  const isValidated = context.isParentMode || (member.role === 'adult' && day === today);
  const recordsWithoutRejection = deleteCompletion(records, context, key);
  return appendCompletion(recordsWithoutRejection, context, {
    missionId,
    memberId,
    day,
    points: entry.mission.points,
    status: isValidated ? 'validated' : 'pending',
  });
}

export function decideCompletions(
  records: FamilyRecords,
  context: CommandContext,
  keys: readonly CompletionKey[],
  status: CompletionDecision,
): FamilyRecords {
  const changes = { status, decidedAt: formatUtcTimestamp(context.now.epochMs) };
  let result = records;
  // Grouped, so that approving a whole day scans each member's partition once.
  for (const dayKeys of groupByKey(keys, ({ memberId, day }) => `${memberId}/${day}`).values()) {
    const [firstKey] = dayKeys;
    const needsChange = (completion: Completion): boolean =>
      completion.status !== status && dayKeys.some((key) => matchesKey(completion, key));
    result = updateCompletions(result, firstKey, (partition) =>
      reviseMatching(partition, needsChange, changes, context.now.epochMs),
    );
  }
  return result;
}

/** All missions share one storage value. This leaves room in it for ordinary missions. */
export function canAddExtraMission(records: FamilyRecords): boolean {
  return records.missions.length < MAX_MISSION_COUNT_FOR_EXTRAS;
}

/** The mission is created deleted, so only the day of its completion lists it. */
export function createExtraMission(
  records: FamilyRecords,
  context: CommandContext,
  memberId: string,
  fields: ExtraMissionFields,
): FamilyRecords {
  if (!findLiveById(records.members, memberId)) return records;
  const day = getLocalDay(context.now);
  const mission: Mission = {
    ...createRevision(context),
    ...fields,
    audience: 'members',
    memberIds: [memberId],
    weekdays: [getWeekday(day)],
    sortIndex: 0,
    deleted: true,
  };
  return appendCompletion(appendRecord(records, 'missions', mission), context, {
    missionId: mission.id,
    memberId,
    day,
    points: mission.points,
    status: 'validated',
  });
}
