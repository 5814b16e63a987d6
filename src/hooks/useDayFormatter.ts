import { useTranslation } from 'react-i18next';

import { useLocale } from '../contexts/LocaleContext';
import { useServices } from '../contexts/StoreContext';
import { getLocalDay, getLocalTimeOfDay, shiftDay } from '../domain';
import { getZonedTime } from '../store/time';
import { useToday } from './storeSelectors';

interface DayFormatter {
  /** Returns "Today", "Yesterday" or the full day. */
  formatRelativeDay(day: string): string;
  /** Returns "today at 18:42" or "on 3 January at 18:42", in the device's time zone. */
  formatInstant(timestamp: string): string;
}

export function useDayFormatter(): DayFormatter {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatDay, formatTime } = useLocale();
  const today = useToday();

  return {
    formatRelativeDay(day) {
      if (day === today) return t('common.today');
      return day === shiftDay(today, -1) ? t('common.yesterday') : formatDay(day, today);
    },
    formatInstant(timestamp) {
      const zonedTime = getZonedTime(clock, Date.parse(timestamp));
      const day = getLocalDay(zonedTime);
      const time = formatTime(getLocalTimeOfDay(zonedTime));
      return day === today
        ? t('common.todayAt', { time })
        : t('common.dateAt', { date: formatDate(day, today), time });
    },
  };
}
