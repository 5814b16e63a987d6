import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useActions, useAppState, useServices } from '../../../contexts/StoreContext';
import { isBackupOverdue } from '../../../domain';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { exportBackup } = useActions();
  const isOverdue = useAppState(
    ({ records, settings }) => settings && isBackupOverdue(records, settings, clock.getEpochMs()),
  );
  if (!isOverdue) return null;

  return (
    <Notice
      icon={Share}
      title={t('data.overdueTitle')}
      message={t('data.overdueMessage')}
      action={{ title: t('data.export'), onPress: exportBackup }}
    />
  );
}
