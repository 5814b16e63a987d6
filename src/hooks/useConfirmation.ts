import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/StoreContext';
import type { ConfirmationRequest } from '../services/types';

type Confirmation = Pick<ConfirmationRequest, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationRequest>;

/** The returned function shows a system dialog, destructive by default. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (confirmation) =>
    dialogs.requestConfirmation({
      cancelLabel: t('common.cancel'),
      isDestructive: true,
      ...confirmation,
    });
}
