import type { ReactElement, ReactNode } from 'react';
import { SectionList, type SectionListProps, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { getContentStyle } from './layout/contentStyles';

interface SectionedListProps<Item, Section> extends Omit<
  SectionListProps<Item, Section>,
  'renderItem' | 'renderSectionHeader'
> {
  renderRow(item: Item): ReactElement;
  renderHeader(section: Section): ReactElement;
}

/** The virtualized list for rows that grow with a family's history. */
export function SectionedList<Item, Section>({
  renderRow,
  renderHeader,
  ...listProps
}: SectionedListProps<Item, Section>): ReactNode {
  return (
    <SectionList
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={5}
      renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
      renderSectionHeader={({ section }) => (
        <View style={styles.cell}>{renderHeader(section)}</View>
      )}
      contentContainerStyle={getContentStyle('list', 0)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingBottom: spacing.xs } });
