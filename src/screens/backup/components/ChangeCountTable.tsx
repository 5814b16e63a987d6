import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { getWrappingFillStyle } from '../../../components/layout/wrappingFill';
import { useLocale } from '../../../contexts/LocaleContext';
import {
  type ChangeCounts,
  COLLECTION_NAMES,
  hasChanges,
  type MergeCounts,
  sumCounts,
} from '../../../domain';
import { spacing } from '../../../theme';

const COLUMN_WIDTH = 80;

export function ChangeCountTable({ counts }: { counts: MergeCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { width: COLUMN_WIDTH * fontScale }];

  function renderRow(
    title: string,
    { addedCount, updatedCount }: ChangeCounts,
    isTotal = false,
  ): ReactNode {
    return (
      <View
        key={title}
        accessible
        aria-label={t('import.countsLabel', { title, addedCount, updatedCount })}
        style={styles.row}
      >
        <AppText
          variant={isTotal ? 'captionStrong' : 'caption'}
          style={getWrappingFillStyle(COLUMN_WIDTH * fontScale)}
        >
          {title}
        </AppText>
        <View style={styles.columns}>
          <AppText variant="captionStrong" style={columnStyle}>
            {formatNumber(addedCount)}
          </AppText>
          <AppText variant="captionStrong" style={columnStyle}>
            {formatNumber(updatedCount)}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.columns}>
        {[t('import.added'), t('import.updated')].map((heading) => (
          <AppText key={heading} variant="overline" color="secondaryText" style={columnStyle}>
            {heading}
          </AppText>
        ))}
      </View>
      {COLLECTION_NAMES.filter((name) => hasChanges(counts[name])).map((name) =>
        renderRow(t(`collections.${name}`), counts[name]),
      )}
      {renderRow(t('import.total'), sumCounts(counts), true)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  columns: { maxWidth: '100%', flexDirection: 'row', justifyContent: 'flex-end' },
  column: { textAlign: 'right' },
});
