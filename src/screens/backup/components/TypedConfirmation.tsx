import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Input } from '../../../components/forms/Input';
import { BackHeader } from '../../../components/layout/Header';
import { ScrollScreen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { useBackButton } from '../../../hooks/useBackButton';

interface TypedConfirmationProps {
  /** The title of both the screen and its button. */
  actionTitle: string;
  warningTitle: string;
  warningMessage: string;
  /** In upper case. */
  keyword: string;
  onConfirm(): void;
  onCancel(): void;
}

/** The last step before an action that discards records. */
export function TypedConfirmation({
  actionTitle,
  warningTitle,
  warningMessage,
  keyword,
  onConfirm,
  onCancel,
}: TypedConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const prompt = t('forms.typeKeyword', { keyword });
  useBackButton(onCancel);

  return (
    <ScrollScreen
      width="form"
      header={<BackHeader title={actionTitle} onBack={onCancel} />}
      footer={
        <Button
          variant="danger"
          title={actionTitle}
          isDisabled={text.trim().toUpperCase() !== keyword}
          onPress={onConfirm}
        />
      }
    >
      <Notice icon={TriangleAlert} accent="danger" title={warningTitle} message={warningMessage} />
      <AppText variant="bodyStrong">{prompt}</AppText>
      <Input
        label={prompt}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ScrollScreen>
  );
}
