import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useBackupPicker } from '../../hooks/useBackupPicker';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { ActionCard } from './components/ActionCard';

export function DataScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useDayFormatter();
  const { exportBackup, undoImport } = useActions();
  const pickBackup = useBackupPicker();
  const lastExportAt = useAppState((state) => state.settings?.lastExportAt);
  const shouldOfferExport = useAppState((state) => state.shouldOfferExport);
  const canUndoImport = useAppState((state) => state.recordsBeforeImport !== undefined);

  return (
    <ScrollScreen width="form" header={<BackHeader title={t('data.title')} />}>
      {shouldOfferExport && (
        <Notice
          icon={Send}
          title={t('data.sendBackTitle')}
          message={t('data.sendBackMessage')}
          action={{ title: t('data.sendBack'), onPress: exportBackup }}
        />
      )}
      {canUndoImport && (
        <Button
          variant="tinted"
          icon={Undo}
          title={t('data.undoImport')}
          detail={t('data.undoImportDetail')}
          onPress={undoImport}
        />
      )}
      <ActionCard title={t('data.exportTitle')} message={t('data.exportMessage')}>
        <Button icon={Share} title={t('data.export')} onPress={exportBackup} />
        <AppText variant="caption" color="secondaryText" isCentered>
          {lastExportAt
            ? t('data.lastExport', { instant: formatInstant(lastExportAt) })
            : t('data.neverExported')}
        </AppText>
      </ActionCard>
      <ActionCard title={t('data.importTitle')} message={t('data.importMessage')}>
        <Button variant="tinted" icon={Download} title={t('import.title')} onPress={pickBackup} />
      </ActionCard>
    </ScrollScreen>
  );
}
