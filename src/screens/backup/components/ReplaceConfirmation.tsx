import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../../contexts/RecordsContext';
import { countLocalOnlyChanges, type FamilyRecords } from '../../../domain';
import { TypedConfirmation } from './TypedConfirmation';

interface ReplaceConfirmationProps {
  incomingRecords: FamilyRecords;
  onConfirm(): void;
  onCancel(): void;
}

export function ReplaceConfirmation({
  incomingRecords,
  ...handlers
}: ReplaceConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  // Computed once: the only change to the records while this shows is the replacement itself.
  const [{ addedCount, updatedCount }] = useState(() =>
    countLocalOnlyChanges(records, incomingRecords),
  );
  const sentences = [t('import.replaceMessage')];
  if (updatedCount > 0) sentences.push(t('import.newerLocally', { count: updatedCount }));

  return (
    <TypedConfirmation
      actionTitle={t('import.replace')}
      warningTitle={t('import.localOnly', { count: addedCount })}
      warningMessage={sentences.join(' ')}
      keyword={t('import.keyword')}
      {...handlers}
    />
  );
}
