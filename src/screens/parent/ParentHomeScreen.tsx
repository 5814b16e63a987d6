import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { RootHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { SectionedList } from '../../components/SectionedList';
import { SectionHeader } from '../../components/SectionHeader';
import { useActions } from '../../contexts/StoreContext';
import type { PendingItem, PendingSection } from '../../domain';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { spacing } from '../../theme';
import { BackupReminder } from './components/BackupReminder';
import { ManagementMenu } from './components/ManagementMenu';
import { PendingRow } from './components/PendingRow';
import { useStableQueue } from './useStableQueue';

// Older days are collapsed, so that a long queue does not bury the wish requests and the menu.
const INITIAL_DAY_COUNT = 4;

export function ParentHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDayFormatter();
  const { decideCompletions, decideRedemption } = useActions();
  const { sections, pendingIds, freezeLayout } = useStableQueue();
  const [dayLimit, setDayLimit] = useState(INITIAL_DAY_COUNT);
  const visibleSections = sections.filter(
    ({ day }, index) => day === undefined || index < dayLimit,
  );
  const hiddenDayCount = sections.length - visibleSections.length;

  function decideItem({ kind, record }: PendingItem, isApproved: boolean): void {
    freezeLayout();
    if (kind === 'completion') decideCompletions([record], isApproved ? 'validated' : 'rejected');
    else decideRedemption(record, isApproved ? 'granted' : 'rejected');
  }

  function renderHeader({ day, items }: PendingSection): ReactElement {
    if (day === undefined) return <SectionHeader title={t('collections.redemptions')} />;

    const title = formatRelativeDay(day);
    const completions = items.map(({ record }) => record).filter(({ id }) => pendingIds.has(id));
    const approveAllButton = (
      <Button
        isCompact
        variant="plain"
        title={t('queue.approveAll')}
        label={t('queue.approveAllLabel', { day: title })}
        isDisabled={completions.length === 0}
        onPress={() => {
          freezeLayout();
          decideCompletions(completions, 'validated');
        }}
      />
    );
    return <SectionHeader title={title} action={approveAllButton} />;
  }

  const listFooter = (
    <View style={styles.footer}>
      {sections.length === 0 && (
        <Notice
          icon={CircleCheck}
          accent="success"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      )}
      {hiddenDayCount > 0 && (
        <Button
          isCompact
          variant="tinted"
          title={t('queue.showOlder', { count: hiddenDayCount })}
          onPress={() => setDayLimit(Infinity)}
        />
      )}
      <BackupReminder />
      <ManagementMenu />
    </View>
  );
  const subtitle =
    pendingIds.size > 0
      ? t('queue.waiting', { count: pendingIds.size })
      : t('queue.nothingWaiting');

  return (
    <Screen header={<RootHeader title={t('tabs.parents')} subtitle={subtitle} />}>
      <SectionedList<PendingItem, PendingSection>
        sections={visibleSections.map((section) => ({
          ...section,
          key: section.day ?? 'redemptions',
          data: section.items,
        }))}
        keyExtractor={({ record }) => record.id}
        renderHeader={renderHeader}
        renderRow={(item) => (
          <PendingRow
            item={item}
            isDecided={!pendingIds.has(item.record.id)}
            onDecide={(isApproved) => decideItem(item, isApproved)}
          />
        )}
        ListFooterComponent={listFooter}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, paddingTop: spacing.xxs } });
