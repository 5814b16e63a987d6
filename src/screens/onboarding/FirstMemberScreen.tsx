import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { getNewMemberValues, MemberFormFields } from '../../components/forms/MemberFormFields';
import { RootHeader } from '../../components/layout/Header';
import { useActions } from '../../contexts/StoreContext';
import { type MemberFields, memberFormSchema } from '../../domain';
import { useBackupPicker } from '../../hooks/useBackupPicker';
import { StepIndicator } from './components/StepIndicator';

export function FirstMemberScreen(): ReactNode {
  const { t } = useTranslation();
  const { endOnboarding, saveMember } = useActions();
  const pickBackup = useBackupPicker();

  function saveFirstMember(fields: MemberFields): boolean {
    const isSaved = saveMember(fields);
    if (isSaved) endOnboarding();
    return isSaved;
  }

  const header = (
    <>
      <StepIndicator currentStep={2} />
      <RootHeader title={t('members.new')} subtitle={t('onboarding.memberSubtitle')} />
    </>
  );

  return (
    <FormScreen
      header={header}
      schema={memberFormSchema}
      defaultValues={getNewMemberValues([])}
      onSave={saveFirstMember}
    >
      <Button
        isCompact
        variant="tinted"
        icon={Download}
        title={t('onboarding.hasBackup')}
        onPress={pickBackup}
      />
      <MemberFormFields />
    </FormScreen>
  );
}
