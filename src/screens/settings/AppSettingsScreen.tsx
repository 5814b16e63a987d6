import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { Menu, MenuRow } from '../../components/Menu';
import { useServices } from '../../contexts/StoreContext';
import type { ScreenProps } from '../../navigation/types';
import { ReminderSettings } from './components/ReminderSettings';

export function AppSettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { application } = useServices();
  return (
    <ScrollScreen width="form" header={<BackHeader title={t('settings.title')} />}>
      <ReminderSettings />
      <Menu title={t('settings.deviceSection')}>
        <MenuRow
          icon={ArrowLeftRight}
          title={t('data.title')}
          subtitle={t('data.summary')}
          onPress={() => navigation.navigate('Data')}
        />
        <MenuRow
          icon={KeyRound}
          title={t('code.change')}
          onPress={() => navigation.navigate('ChangeCode')}
        />
      </Menu>
      <Menu title={t('settings.about')}>
        <MenuRow
          icon={Info}
          title={t('settings.version', { version: application.getVersion() })}
          subtitle={t('settings.privacy')}
        />
      </Menu>
    </ScrollScreen>
  );
}
