import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gift from 'lucide-react-native/icons/gift';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, MenuRow } from '../../../components/Menu';
import { useRecords } from '../../../contexts/RecordsContext';
import { getSetupProgress } from '../../../domain';

export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasMission, hasWish, hasGoal } = getSetupProgress(useRecords());
  if (hasMission && hasWish && hasGoal) return null;

  const completedProps = {
    icon: CircleCheck,
    iconColor: 'success',
    subtitle: t('status.validated'),
  } as const;
  return (
    <Menu title={t('setup.title')}>
      <MenuRow
        icon={ClipboardList}
        title={t('setup.missions')}
        onPress={() => navigation.navigate('Templates', { kind: 'mission' })}
        {...(hasMission && completedProps)}
      />
      <MenuRow
        icon={Gift}
        title={t('setup.wishes')}
        onPress={() => navigation.navigate('Templates', { kind: 'wish' })}
        {...(hasWish && completedProps)}
      />
      <MenuRow
        icon={Thermometer}
        title={t('setup.goal')}
        onPress={() => navigation.navigate('GoalEditor', {})}
        {...(hasGoal && completedProps)}
      />
    </Menu>
  );
}
