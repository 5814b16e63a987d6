import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { CreationButtons } from './CreationButtons';
import { EmptyState } from './EmptyState';

const ICONS = { members: Users, missions: ClipboardList, wishes: Gift, goals: Thermometer };

/** Prompts a parent to create the first record of the collection `name`. */
export function CollectionEmptyState({ name }: { name: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ICONS[name]}
      title={t(`${name}.emptyTitle`)}
      message={t(`${name}.emptyMessage`)}
    >
      {name === 'missions' || name === 'wishes' ? (
        <CreationButtons kind={name === 'missions' ? 'mission' : 'wish'} />
      ) : (
        <Button
          icon={Plus}
          title={t(`${name}.new`)}
          onPress={() =>
            navigation.navigate(name === 'members' ? 'MemberEditor' : 'GoalEditor', {})
          }
        />
      )}
    </EmptyState>
  );
}
