import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { CollectionEmptyState } from '../../components/CollectionEmptyState';
import { Grid } from '../../components/Grid';
import { IconButton } from '../../components/IconButton';
import { getContentStyle } from '../../components/layout/contentStyles';
import { RootHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import { getActiveGoalOverviews, getCompletedGoals } from '../../domain';
import { useToday } from '../../hooks/storeSelectors';
import { spacing } from '../../theme';
import { ActiveGoalCard } from './components/ActiveGoalCard';
import { CodePromptModal } from './components/CodePromptModal';
import { CompletedGoalRow } from './components/CompletedGoalRow';

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completeGoal } = useActions();
  const records = useRecords();
  const today = useToday();
  const activeGoals = useMemo(() => getActiveGoalOverviews(records, today), [records, today]);
  const completedGoals = useMemo(() => getCompletedGoals(records), [records]);
  const [goalIdAwaitingCode, setGoalIdAwaitingCode] = useState<string>();

  function openEditor(id?: string): void {
    navigation.navigate('GoalEditor', { id });
  }

  function requestCompletion(id: string): void {
    if (!completeGoal(id)) setGoalIdAwaitingCode(id);
  }

  const header = (
    <RootHeader
      title={t('collections.goals')}
      subtitle={t('goals.subtitle')}
      accessory={<IconButton icon={Plus} label={t('goals.addLabel')} onPress={openEditor} />}
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {activeGoals.length === 0 && <CollectionEmptyState name="goals" />}
      <Grid minColumnWidth={300} maxColumnCount={3}>
        {activeGoals.map((overview) => (
          <ActiveGoalCard
            key={overview.goal.id}
            overview={overview}
            onEdit={() => openEditor(overview.goal.id)}
            onComplete={() => requestCompletion(overview.goal.id)}
          />
        ))}
      </Grid>
      {completedGoals.length > 0 && <SectionHeader title={t('goals.archiveTitle')} />}
    </View>
  );

  return (
    <Screen width="grid" header={header}>
      <FlatList
        data={completedGoals}
        renderItem={({ item }) => (
          <CompletedGoalRow goal={item} onEdit={() => openEditor(item.id)} />
        )}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={
          activeGoals.length + completedGoals.length === 0 && styles.listHeader
        }
        windowSize={3}
        contentContainerStyle={getContentStyle('grid', spacing.xs)}
      />
      {goalIdAwaitingCode !== undefined && (
        <CodePromptModal
          onAccepted={() => completeGoal(goalIdAwaitingCode)}
          onClose={() => setGoalIdAwaitingCode(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { flexGrow: 1, gap: spacing.md } });
