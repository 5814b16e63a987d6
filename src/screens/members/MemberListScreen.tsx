import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CollectionEmptyState } from '../../components/CollectionEmptyState';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ReorderableList } from '../../components/reordering/ReorderableList';
import { useRecords } from '../../contexts/RecordsContext';
import { getMembers, hasItems } from '../../domain';
import type { ScreenProps } from '../../navigation/types';
import { DeletedMembers } from './components/DeletedMembers';

export function MemberListScreen({ navigation }: ScreenProps<'MemberList'>): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const groups = useMemo(() => [{ items: getMembers(records) }], [records]);
  const addButton = (
    <Button
      icon={Plus}
      title={t('members.new')}
      onPress={() => navigation.navigate('MemberEditor', {})}
    />
  );

  return (
    <Screen
      header={<BackHeader title={t('collections.members')} />}
      footer={groups.some(hasItems) && addButton}
    >
      <ReorderableList
        collectionName="members"
        groups={groups}
        describeItem={(member) => ({
          leading: <Avatar member={member} />,
          title: member.name,
          subtitle: t(`members.roles.${member.role}`),
        })}
        onEditItem={({ id }) => navigation.navigate('MemberEditor', { id })}
        emptyState={<CollectionEmptyState name="members" />}
        footer={<DeletedMembers />}
      />
    </Screen>
  );
}
