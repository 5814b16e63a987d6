import MoonStar from 'lucide-react-native/icons/moon-star';
import Shield from 'lucide-react-native/icons/shield';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GoalProgressCard } from '../../components/GoalProgressCard';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { useRecords } from '../../contexts/RecordsContext';
import { getActiveGoalOverviews, getDailyReview } from '../../domain';
import { usePendingCount, useToday } from '../../hooks/storeSelectors';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import { spacing } from '../../theme';
import { MemberActivityCard } from './components/MemberActivityCard';

export function DailyReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useTabNavigation();
  const records = useRecords();
  const today = useToday();
  const pendingCount = usePendingCount();
  const review = useMemo(() => getDailyReview(records, today), [records, today]);
  const goals = useMemo(() => getActiveGoalOverviews(records, today), [records, today]);
  const queueButton = pendingCount > 0 && (
    <Button
      icon={Shield}
      title={t('review.openQueue', { count: pendingCount })}
      onPress={() => openTab('Parents')}
    />
  );

  return (
    <ScrollScreen
      width="grid"
      header={<BackHeader title={t('review.title')} />}
      footer={queueButton}
    >
      <Card accessible style={styles.total}>
        <Icon glyph={MoonStar} color="warning" size={34} />
        <AppText variant="display" isCentered>
          {t('review.totalPoints', { count: review.points })}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('review.missionCount', { count: review.validatedCount })}
        </AppText>
      </Card>
      {goals.map((overview) => (
        <GoalProgressCard key={overview.goal.id} overview={overview} />
      ))}
      <Grid minColumnWidth={300} maxColumnCount={2}>
        {review.activities.map((activity) => (
          <MemberActivityCard key={activity.member.id} {...activity} />
        ))}
      </Grid>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.lg },
});
