/** Records by member id, then by month. Each array is stored under its own key. */
export type Partitions<T> = Readonly<Record<string, MemberPartitions<T>>>;
export type MemberPartitions<T> = Readonly<Record<string, readonly T[]>>;

// Shared instances keep memoized queries stable for a member with no history.
const EMPTY_MEMBER_PARTITIONS: MemberPartitions<never> = {};
const EMPTY_PARTITION: readonly never[] = [];

export function getMemberPartitions<T>(
  partitions: Partitions<T>,
  memberId: string,
): MemberPartitions<T> {
  return partitions[memberId] ?? EMPTY_MEMBER_PARTITIONS;
}

export function getPartition<T>(
  partitions: Partitions<T>,
  memberId: string,
  month: string,
): readonly T[] {
  return partitions[memberId]?.[month] ?? EMPTY_PARTITION;
}

/** Returns `partitions` itself when `update` returns its argument. */
export function updatePartition<T>(
  partitions: Partitions<T>,
  memberId: string,
  month: string,
  update: (partition: readonly T[]) => readonly T[],
): Partitions<T> {
  const partition = getPartition(partitions, memberId, month);
  const updatedPartition = update(partition);
  if (updatedPartition === partition) return partitions;
  return { ...partitions, [memberId]: { ...partitions[memberId], [month]: updatedPartition } };
}

export function listPartitions<T>(partitions: Partitions<T>): (readonly T[])[] {
  return Object.values(partitions).flatMap((memberPartitions) => Object.values(memberPartitions));
}

export function flattenPartitions<T>(partitions: Partitions<T>): T[] {
  // `concat` copies whole arrays; `flat` visits each element and is several times slower.
  return ([] as T[]).concat(...listPartitions(partitions));
}

export function buildPartitions<T extends { memberId: string }>(
  records: readonly T[],
  getRecordMonth: (record: T) => string,
): Partitions<T> {
  const partitions: Record<string, Record<string, T[]>> = {};
  for (const record of records) {
    const memberPartitions = (partitions[record.memberId] ??= {});
    (memberPartitions[getRecordMonth(record)] ??= []).push(record);
  }
  return partitions;
}
