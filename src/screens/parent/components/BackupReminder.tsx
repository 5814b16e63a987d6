import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useRecords } from '../../../contexts/RecordsContext';
import { useActions, useAppState, useServices } from '../../../contexts/StoreContext';
import { isBackupOverdue } from '../../../domain';
import { useToday } from '../../../hooks/storeSelectors';
import { useConfirmation } from '../../../hooks/useConfirmation';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { exportBackup } = useActions();
  const requestConfirmation = useConfirmation();
  const records = useRecords();
  const settings = useAppState((state) => state.settings);
  // Renders again on each new day, when the interval may have elapsed.
  useToday();
  if (!settings || !isBackupOverdue(records, settings, clock.getEpochMs())) return null;

  function confirmDelivery(): Promise<boolean> {
    return requestConfirmation({
      title: t('data.deliveryTitle'),
      message: t('data.deliveryMessage'),
      confirmLabel: t('data.delivered'),
      cancelLabel: t('data.notDelivered'),
      isDestructive: false,
    });
  }

  return (
    <Notice
      icon={Share}
      title={t('data.overdueTitle')}
      message={t('data.overdueMessage')}
      action={{ title: t('data.export'), onPress: () => exportBackup(confirmDelivery) }}
    />
  );
}
