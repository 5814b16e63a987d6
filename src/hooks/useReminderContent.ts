import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderContent } from '../services/types';

export function useReminderContent(): ReminderContent {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      channelName: t('reminder.label'),
      title: t('reminder.notificationTitle'),
      body: t('reminder.notificationBody'),
    }),
    [t],
  );
}
