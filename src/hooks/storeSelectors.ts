import { useRecords } from '../contexts/RecordsContext';
import { useAppState } from '../contexts/StoreContext';
import { findLiveById, getPendingCount, type Member } from '../domain';

export function useToday(): string {
  return useAppState((state) => state.today);
}

export function useIsParentMode(): boolean {
  return useAppState((state) => state.parentModeExpiresAt !== undefined);
}

/** Undefined when an import has deleted the member while its screen is in the stack. */
export function useMember(memberId: string): Member | undefined {
  return useAppState((state) => findLiveById(state.records.members, memberId));
}

export function usePendingCount(): number {
  return getPendingCount(useRecords());
}

export function useHasUnsavedChanges(): boolean {
  return useAppState(
    (state) =>
      state.loadStatus === 'ready' && (state.hasUnsavedRecords || state.hasUnsavedSettings),
  );
}
