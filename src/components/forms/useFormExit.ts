import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../hooks/useConfirmation';

/**
 * Asks before a dirty form is left. The returned function runs `commit` and, if that succeeds,
 * closes the form without asking. Later calls do nothing, so a second tap on Save is ignored.
 */
export function useFormExit(isDirty: boolean): (commit: () => boolean) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isCommittedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isCommittedRef.current ||
      (await requestConfirmation({
        title: t('forms.discardTitle'),
        message: t('forms.discardMessage'),
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return (commit) => {
    if (isCommittedRef.current || !commit()) return;
    isCommittedRef.current = true;
    // The first member's form is the root of its stack, and the navigator replaces it.
    if (navigation.canGoBack()) navigation.goBack();
  };
}
