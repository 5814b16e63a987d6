import type { SliceContext } from './types';

export interface SelectionSlice {
  /** Selects the member whose points the Wishes tab spends. */
  selectMember(memberId: string): void;
}

export function createSelectionSlice({ get }: SliceContext): SelectionSlice {
  return {
    selectMember(selectedMemberId) {
      const { settings, updateSettings } = get();
      if (settings?.selectedMemberId !== selectedMemberId)
        void updateSettings({ selectedMemberId });
    },
  };
}
