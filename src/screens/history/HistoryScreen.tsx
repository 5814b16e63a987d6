import Coins from 'lucide-react-native/icons/coins';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { MissingMemberScreen } from '../../components/MissingMemberScreen';
import { Notice } from '../../components/Notice';
import { SectionedList } from '../../components/SectionedList';
import { SectionHeader } from '../../components/SectionHeader';
import { useRecords } from '../../contexts/RecordsContext';
import { getHistory, getPointTotals } from '../../domain';
import { useMember } from '../../hooks/storeSelectors';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { HistoryRow } from './components/HistoryRow';

const PAGE_ENTRY_COUNT = 100;

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactNode {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const { formatRelativeDay } = useDayFormatter();
  const records = useRecords();
  const member = useMember(memberId);
  const [minEntryCount, setMinEntryCount] = useState(PAGE_ENTRY_COUNT);
  const page = useMemo(
    () => getHistory(records, memberId, minEntryCount),
    [records, memberId, minEntryCount],
  );
  if (!member) return <MissingMemberScreen />;

  const { earned, spent, balance } = getPointTotals(records, memberId);
  const summary = (
    <Notice
      icon={Coins}
      title={t('common.points', { count: balance })}
      message={t('history.totals', { earned, spent })}
    />
  );

  return (
    <Screen header={<BackHeader title={t('history.title', { name: member.name })} />}>
      <SectionedList
        sections={page.days.map(({ day, entries }) => ({ key: day, data: entries }))}
        keyExtractor={({ record }) => record.id}
        renderHeader={({ key }) => <SectionHeader title={formatRelativeDay(key)} />}
        renderRow={(entry) => <HistoryRow memberName={member.name} {...entry} />}
        onEndReached={() => page.hasMore && setMinEntryCount(page.entryCount + PAGE_ENTRY_COUNT)}
        ListHeaderComponent={page.entryCount > 0 ? summary : null}
        ListHeaderComponentStyle={styles.summary}
        ListEmptyComponent={
          <EmptyState
            icon={History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button title={t('history.emptyAction')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: spacing.sm } });
