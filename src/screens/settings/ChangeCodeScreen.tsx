import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { NewCodePad } from '../../components/parentMode/NewCodePad';
import { VerificationCodePad } from '../../components/parentMode/VerificationCodePad';
import { useActions } from '../../contexts/StoreContext';
import type { ScreenProps } from '../../navigation/types';

export function ChangeCodeScreen({ navigation }: ScreenProps<'ChangeCode'>): ReactNode {
  const { t } = useTranslation();
  const { changeParentCode } = useActions();
  const [currentCode, setCurrentCode] = useState<string>();

  return (
    <Screen header={<BackHeader title={t('code.change')} />}>
      {currentCode === undefined ? (
        <VerificationCodePad
          title={t('code.currentTitle')}
          onAccepted={setCurrentCode}
          onForgotCode={() => navigation.navigate('ForgotCode')}
        />
      ) : (
        <NewCodePad
          title={t('code.newTitle')}
          onConfirmed={async (newCode) => {
            if (await changeParentCode(currentCode, newCode)) navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
