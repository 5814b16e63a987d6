import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAppState } from '../../../contexts/StoreContext';
import { type Backup, countRecords, type ImportPreview } from '../../../domain';
import { useDayFormatter } from '../../../hooks/useDayFormatter';
import { BalanceChanges } from './BalanceChanges';
import { ChangeCountTable } from './ChangeCountTable';

interface ImportSummaryProps {
  backup: Backup;
  preview: ImportPreview;
}

export function ImportSummary({ backup, preview }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useDayFormatter();
  const isFromThisDevice = useAppState((state) => state.settings?.deviceId === backup.deviceId);
  return (
    <>
      <Notice
        icon={ArrowLeftRight}
        title={t(isFromThisDevice ? 'import.fromThisDevice' : 'import.fromOtherDevice')}
        message={t('import.exportedAt', { instant: formatInstant(backup.exportedAt) })}
      />
      {countRecords(backup.records) === 0 && (
        <Notice
          icon={Info}
          accent="warning"
          title={t('import.emptyTitle')}
          message={t('import.emptyMessage')}
        />
      )}
      {preview.isSeparateSetup && (
        <Notice
          icon={TriangleAlert}
          accent="warning"
          title={t('import.separateSetupTitle')}
          message={t('import.separateSetupMessage')}
        />
      )}
      <ChangeCountTable counts={preview.counts} />
      {preview.balances.length > 0 && <BalanceChanges balances={preview.balances} />}
    </>
  );
}
