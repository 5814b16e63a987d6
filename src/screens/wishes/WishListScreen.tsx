import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionEmptyState } from '../../components/CollectionEmptyState';
import { CreationButtons } from '../../components/CreationButtons';
import { Emoji } from '../../components/Emoji';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ReorderableList } from '../../components/reordering/ReorderableList';
import { useRecords } from '../../contexts/RecordsContext';
import { getWishGroups, hasItems } from '../../domain';
import type { ScreenProps } from '../../navigation/types';

export function WishListScreen({ navigation }: ScreenProps<'WishList'>): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const groups = useMemo(() => getWishGroups(records), [records]);

  return (
    <Screen
      header={<BackHeader title={t('collections.wishes')} />}
      footer={groups.some(hasItems) && <CreationButtons kind="wish" />}
    >
      <ReorderableList
        collectionName="wishes"
        groups={groups}
        describeItem={({ emoji, title, cost }) => ({
          leading: <Emoji value={emoji} />,
          title,
          subtitle: t('common.points', { count: cost }),
        })}
        onEditItem={({ id }) => navigation.navigate('WishEditor', { id })}
        emptyState={<CollectionEmptyState name="wishes" />}
      />
    </Screen>
  );
}
