import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionEmptyState } from '../../components/CollectionEmptyState';
import { CreationButtons } from '../../components/CreationButtons';
import { Emoji } from '../../components/Emoji';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ReorderableList } from '../../components/reordering/ReorderableList';
import { useRecords } from '../../contexts/RecordsContext';
import { getMissionGroups, hasItems } from '../../domain';
import { useMissionFormatter } from '../../hooks/useMissionFormatter';
import type { ScreenProps } from '../../navigation/types';

export function MissionListScreen({ navigation }: ScreenProps<'MissionList'>): ReactNode {
  const { t } = useTranslation();
  const formatMission = useMissionFormatter();
  const records = useRecords();
  const groups = useMemo(() => getMissionGroups(records), [records]);

  return (
    <Screen
      header={<BackHeader title={t('collections.missions')} />}
      footer={groups.some(hasItems) && <CreationButtons kind="mission" />}
    >
      <ReorderableList
        collectionName="missions"
        groups={groups}
        describeItem={(mission) => ({
          leading: <Emoji value={mission.emoji} />,
          title: mission.title,
          subtitle: formatMission(mission),
        })}
        onEditItem={({ id }) => navigation.navigate('MissionEditor', { id })}
        emptyState={<CollectionEmptyState name="missions" />}
      />
    </Screen>
  );
}
