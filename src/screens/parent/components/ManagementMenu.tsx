import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Folder from 'lucide-react-native/icons/folder';
import Gift from 'lucide-react-native/icons/gift';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuRow } from '../../../components/Menu';

const ENTRIES = [
  { icon: ClipboardList, titleKey: 'collections.missions', routeName: 'MissionList' },
  { icon: Gift, titleKey: 'collections.wishes', routeName: 'WishList' },
  { icon: Folder, titleKey: 'collections.folders', routeName: 'FolderList' },
  { icon: Users, titleKey: 'collections.members', routeName: 'MemberList' },
  { icon: Settings, titleKey: 'settings.link', routeName: 'Settings' },
] as const;

export const ManagementMenu = memo(function ManagementMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Menu title={t('queue.manage')}>
      {ENTRIES.map(({ icon, titleKey, routeName }) => (
        <MenuRow
          key={routeName}
          icon={icon}
          title={t(titleKey)}
          // Distinct from the tab that has the same title.
          label={`${t('queue.manage')}: ${t(titleKey)}`}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Menu>
  );
});
