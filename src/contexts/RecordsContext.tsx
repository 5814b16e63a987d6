import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, use, useDeferredValue } from 'react';

import { EMPTY_RECORDS, type FamilyRecords } from '../domain';
import { useAppState } from './StoreContext';

const DeferredRecordsContext = createContext(EMPTY_RECORDS);

export function RecordsProvider({ children }: { children: ReactNode }): ReactNode {
  const records = useDeferredValue(useAppState((state) => state.records));
  return <DeferredRecordsContext value={records}>{children}</DeferredRecordsContext>;
}

/** The focused screen renders a change at once. Hidden screens follow in a background render. */
export function useRecords(): FamilyRecords {
  const navigation = useNavigation();
  const deferredRecords = use(DeferredRecordsContext);
  return useAppState((state) => (navigation.isFocused() ? state.records : deferredRecords));
}
