import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useServices } from '../../contexts/StoreContext';
import { formatToast } from './formatToast';

/** Separate from `ToastView`, which mounts again on each screen that the toast outlives. */
export function ToastAnnouncer(): null {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const message = useAppState((state) => state.toast?.message);

  useEffect(() => {
    if (!message) return;
    const { title, detail } = formatToast(t, message);
    feedback.announceText(detail ? `${title} ${detail}` : title);
  }, [feedback, message, t]);
  return null;
}
