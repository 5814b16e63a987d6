import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FolderGroup } from '../domain';
import { spacing } from '../theme';
import { SectionHeader } from './SectionHeader';

interface FolderSectionsProps<Item> {
  groups: readonly FolderGroup<Item>[];
  renderItems(items: Item[]): ReactNode;
}

export function FolderSections<Item>({
  groups,
  renderItems,
}: FolderSectionsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const hasFolders = groups.some(({ folder }) => folder);
  return groups.map(({ folder, items }) => (
    <View key={folder?.id ?? ''} style={styles.section}>
      {hasFolders && <SectionHeader title={folder?.name ?? t('folders.noFolder')} />}
      {renderItems(items)}
    </View>
  ));
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
