import Share from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { useActions } from '../../contexts/StoreContext';
import { useConfirmation } from '../../hooks/useConfirmation';
import { ActionCard } from './components/ActionCard';
import { TypedConfirmation } from './components/TypedConfirmation';

export function ForgotCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { exportBackup, resetApp } = useActions();
  const requestConfirmation = useConfirmation();
  const [isConfirmedOnce, setIsConfirmedOnce] = useState(false);

  async function requestFirstConfirmation(): Promise<void> {
    setIsConfirmedOnce(
      await requestConfirmation({
        title: t('reset.firstConfirmationTitle'),
        message: t('reset.eraseMessage'),
        confirmLabel: t('common.continue'),
      }),
    );
  }

  if (isConfirmedOnce) {
    return (
      <TypedConfirmation
        actionTitle={t('reset.erase')}
        warningTitle={t('reset.secondConfirmationTitle')}
        warningMessage={t('reset.secondConfirmationMessage')}
        keyword={t('reset.keyword')}
        onConfirm={resetApp}
        onCancel={() => setIsConfirmedOnce(false)}
      />
    );
  }

  return (
    <ScrollScreen width="form" header={<BackHeader title={t('reset.title')} />}>
      <AppText color="secondaryText">{t('reset.introduction')}</AppText>
      <ActionCard title={t('reset.exportTitle')} message={t('reset.exportMessage')}>
        <Button icon={Share} title={t('data.export')} onPress={exportBackup} />
      </ActionCard>
      <ActionCard title={t('reset.eraseTitle')} message={t('reset.eraseMessage')}>
        <Button variant="danger" title={t('reset.start')} onPress={requestFirstConfirmation} />
      </ActionCard>
    </ScrollScreen>
  );
}
