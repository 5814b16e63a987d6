import type { SliceContext } from './types';

export interface SelectionSlice {
  /** The member whose points the Wishes tab spends. */
  selectedMemberId?: string;
  selectMember(memberId: string): void;
}

export function createSelectionSlice({ set }: SliceContext): SelectionSlice {
  return { selectMember: (selectedMemberId) => set({ selectedMemberId }) };
}
