import { useEffect, useMemo, useState } from 'react';

import { useRecords } from '../../contexts/RecordsContext';
import { getPendingSections, type PendingSection } from '../../domain';

interface StableQueue {
  sections: PendingSection[];
  /** The ids of the records in `sections` that are still pending. */
  pendingIds: ReadonlySet<string>;
  /** Call before a decision. */
  freezeLayout(): void;
}

const FREEZE_DURATION_MS = 1000;

/** Keeps decided rows in place briefly, so that a repeated tap cannot land on the next row. */
export function useStableQueue(): StableQueue {
  const records = useRecords();
  const liveSections = useMemo(() => getPendingSections(records), [records]);
  const pendingIds = useMemo(
    () => new Set(liveSections.flatMap(({ items }) => items.map(({ record }) => record.id))),
    [liveSections],
  );
  // A new wrapper object for each decision restarts the timer.
  const [frozen, setFrozen] = useState<{ sections: PendingSection[] }>();

  useEffect(() => {
    if (!frozen) return undefined;
    const timer = setTimeout(() => setFrozen(undefined), FREEZE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [frozen]);

  const sections = frozen?.sections ?? liveSections;
  return { sections, pendingIds, freezeLayout: () => setFrozen({ sections }) };
}
