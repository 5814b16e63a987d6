import FolderIcon from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ReorderableList } from '../../components/reordering/ReorderableList';
import { useRecords } from '../../contexts/RecordsContext';
import { type Folder, getFolders } from '../../domain';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function FolderListScreen({ navigation }: ScreenProps<'FolderList'>): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const [kind, setKind] = useState<Folder['kind']>('mission');
  const groups = useMemo(() => [{ items: getFolders(records, kind) }], [records, kind]);

  const header = (
    <View style={styles.header}>
      <BackHeader title={t('collections.folders')} />
      <ChipGroup>
        <Chip
          role="radio"
          title={t('collections.missions')}
          isSelected={kind === 'mission'}
          onPress={() => setKind('mission')}
        />
        <Chip
          role="radio"
          title={t('collections.wishes')}
          isSelected={kind === 'wish'}
          onPress={() => setKind('wish')}
        />
      </ChipGroup>
    </View>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={Plus}
          title={t('folders.new')}
          onPress={() => navigation.navigate('FolderEditor', { kind })}
        />
      }
    >
      <ReorderableList
        collectionName="folders"
        groups={groups}
        describeItem={({ name }) => ({
          leading: <IconCircle icon={FolderIcon} size={42} />,
          title: name,
        })}
        onEditItem={({ id }) => navigation.navigate('FolderEditor', { id, kind })}
        emptyState={
          <EmptyState
            icon={FolderIcon}
            title={t('folders.emptyTitle')}
            message={t('folders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
