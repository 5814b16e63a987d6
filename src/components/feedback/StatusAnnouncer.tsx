import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useServices } from '../../contexts/StoreContext';
import { useHasUnsavedChanges } from '../../hooks/storeSelectors';
import { formatToast } from './formatToast';

/** Announces each toast and failed save once, however many screens go on to show it. */
export function StatusAnnouncer(): null {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const message = useAppState((state) => state.toast?.message);
  const hasUnsavedChanges = useHasUnsavedChanges();

  useEffect(() => {
    if (hasUnsavedChanges) feedback.announceText(t('unsaved.title'));
  }, [feedback, hasUnsavedChanges, t]);

  useEffect(() => {
    if (!message) return;
    const { title, detail } = formatToast(t, message);
    feedback.announceText(detail ? `${title} ${detail}` : title);
  }, [feedback, message, t]);
  return null;
}
