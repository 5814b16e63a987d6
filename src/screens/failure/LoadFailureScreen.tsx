import Database from 'lucide-react-native/icons/database';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/layout/Header';
import { Screen, ScrollScreen } from '../../components/layout/Screen';
import { VerificationCodePad } from '../../components/parentMode/VerificationCodePad';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useConfirmation } from '../../hooks/useConfirmation';

export function LoadFailureScreen(): ReactNode {
  const { t } = useTranslation();
  const { continueWithPartialData, dismissToast, loadData } = useActions();
  const requestConfirmation = useConfirmation();
  const hasPartialData = useAppState((state) => state.partialSnapshot !== undefined);
  const hasCode = useAppState((state) => state.settings !== undefined);
  const [isCodePadVisible, setIsCodePadVisible] = useState(false);

  function showCodePad(): void {
    dismissToast();
    setIsCodePadVisible(true);
  }

  async function confirmAndContinue(): Promise<void> {
    setIsCodePadVisible(false);
    const isConfirmed = await requestConfirmation({
      title: t('loadFailure.confirmationTitle'),
      message: t('loadFailure.confirmationMessage'),
      confirmLabel: t('common.continue'),
    });
    if (isConfirmed) await continueWithPartialData();
  }

  if (isCodePadVisible) {
    return (
      <Screen
        header={<BackHeader title={t('tabs.parents')} onBack={() => setIsCodePadVisible(false)} />}
      >
        <VerificationCodePad onAccepted={confirmAndContinue} />
      </Screen>
    );
  }

  return (
    <ScrollScreen>
      <EmptyState
        icon={Database}
        accent="warning"
        title={t('loadFailure.title')}
        message={t('loadFailure.message')}
      >
        <Button title={t('common.retry')} onPress={loadData} />
        {hasPartialData && (
          <Button
            variant="plain"
            title={t('loadFailure.continue')}
            onPress={hasCode ? showCodePad : confirmAndContinue}
          />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
