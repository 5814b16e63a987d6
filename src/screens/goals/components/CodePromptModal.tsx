import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { BackHeader } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { VerificationCodePad } from '../../../components/parentMode/VerificationCodePad';

interface CodePromptModalProps {
  onAccepted(): void;
  onClose(): void;
}

/** Asks for the code before a parent-only action that opens no screen. */
export function CodePromptModal({ onAccepted, onClose }: CodePromptModalProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* The modal covers the tab bar, so its screen must apply the bottom inset itself. */}
      <BottomTabBarHeightContext value={undefined}>
        <Screen header={<BackHeader title={t('tabs.parents')} onBack={onClose} />}>
          <VerificationCodePad
            onAccepted={() => {
              onClose();
              onAccepted();
            }}
            onForgotCode={() => {
              onClose();
              navigation.navigate('ForgotCode');
            }}
          />
        </Screen>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
