import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ProgressView } from '../../components/feedback/ProgressView';
import { BackHeader } from '../../components/layout/Header';
import { Screen, ScrollScreen } from '../../components/layout/Screen';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { countRecords } from '../../domain';
import type { ScreenProps } from '../../navigation/types';
import type { PreviewedBackup } from '../../store/backupSlice';
import { ImportSummary } from './components/ImportSummary';
import { ReplaceConfirmation } from './components/ReplaceConfirmation';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { uri } = route.params;
  const { t } = useTranslation();
  const { endOnboarding, mergeBackup, previewBackupFile, replaceWithBackup } = useActions();
  const isOnboarding = useAppState((state) => state.isOnboarding);
  const [previewedBackup, setPreviewedBackup] = useState<PreviewedBackup>();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);

  useEffect(() => {
    void previewBackupFile(uri).then((result) => {
      if (result) setPreviewedBackup(result);
      else if (navigation.isFocused()) navigation.goBack();
    });
  }, [navigation, previewBackupFile, uri]);

  async function closeAfterImport(importResult: Promise<boolean>): Promise<void> {
    if (!(await importResult)) return;
    if (isOnboarding) endOnboarding();
    else navigation.popTo('Data');
  }

  const header = <BackHeader title={t('import.title')} />;
  if (!previewedBackup) {
    return (
      <Screen width="form" header={header}>
        <ProgressView message={t('progress.read')} />
      </Screen>
    );
  }

  const incomingRecords = previewedBackup.backup.records;
  if (isConfirmingReplace) {
    return (
      <ReplaceConfirmation
        incomingRecords={incomingRecords}
        onConfirm={() => closeAfterImport(replaceWithBackup(incomingRecords))}
        onCancel={() => setIsConfirmingReplace(false)}
      />
    );
  }

  const footer = (
    <>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('import.mergeHint')}
      </AppText>
      <ButtonRow>
        {!isOnboarding && (
          <Button
            variant="danger"
            title={t('import.replace')}
            isDisabled={countRecords(incomingRecords) === 0}
            onPress={() => setIsConfirmingReplace(true)}
          />
        )}
        <Button
          title={t('import.merge')}
          onPress={() => closeAfterImport(mergeBackup(incomingRecords))}
        />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen width="form" header={header} footer={footer}>
      <ImportSummary {...previewedBackup} />
    </ScrollScreen>
  );
}
