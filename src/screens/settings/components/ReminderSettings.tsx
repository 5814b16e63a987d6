import DateTimePicker from '@react-native-community/datetimepicker';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Switch } from 'react-native';

import { Menu, MenuRow } from '../../../components/Menu';
import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../contexts/LocaleContext';
import { useActions, useAppState, useServices } from '../../../contexts/StoreContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { getLocalTimeOfDay } from '../../../domain';
import { useReminderContent } from '../../../hooks/useReminderContent';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, uses24HourClock } = useLocale();
  const { reminders } = useServices();
  const { setReminderEnabled, setReminderTime } = useActions();
  const content = useReminderContent();
  const settings = useAppState((state) => state.settings);
  const isPermissionDenied = useAppState((state) => state.isReminderPermissionDenied);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!settings) return null;

  function selectTime(date: Date): void {
    // Android's picker is a dialog that reports once; the iOS wheel reports each change.
    if (Platform.OS === 'android') setIsPickerOpen(false);
    void setReminderTime(
      getLocalTimeOfDay({ epochMs: date.getTime(), utcOffsetMinutes: 0 }),
      content,
    );
  }

  const toggle = (
    <Switch
      aria-label={t('reminder.label')}
      value={settings.reminderOn}
      onValueChange={(isEnabled) => setReminderEnabled(isEnabled, content)}
      trackColor={{ true: colors.primary, false: colors.disabled }}
    />
  );

  return (
    <>
      <Menu title={t('reminder.title')}>
        <MenuRow
          icon={Bell}
          title={t('reminder.label')}
          subtitle={t('reminder.description')}
          control={toggle}
        />
        <MenuRow
          icon={Clock}
          title={t('reminder.time')}
          subtitle={formatTime(settings.reminderTime)}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
        {isPickerOpen && (
          <DateTimePicker
            mode="time"
            display="spinner"
            aria-label={t('reminder.time')}
            is24Hour={uses24HourClock}
            // UTC on both sides, because Hermes's Date can keep a previous time zone.
            timeZoneName="UTC"
            value={new Date(`2024-01-01T${settings.reminderTime}:00Z`)}
            onValueChange={(_event, date) => selectTime(date)}
            onDismiss={() => setIsPickerOpen(false)}
          />
        )}
      </Menu>
      {isPermissionDenied && (
        <Notice
          icon={BellOff}
          accent="warning"
          title={t('reminder.deniedTitle')}
          message={t('reminder.deniedMessage')}
          action={{
            title: t('reminder.openSystemSettings'),
            onPress: () => reminders.openSystemSettings(),
          }}
        />
      )}
    </>
  );
}
