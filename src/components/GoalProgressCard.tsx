import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GoalOverview } from '../domain';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

/** A goal's progress with today's gain. */
export function GoalProgressCard({ overview }: { overview: GoalOverview }): ReactNode {
  const { t } = useTranslation();
  const { goal, points, percent, isReached, todayPoints } = overview;
  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="heading">{goal.title}</AppText>
        {isReached ? (
          <Badge accent="success" text={t('goals.reached')} />
        ) : (
          <Badge text={t(`goals.types.${goal.type}`)} />
        )}
      </View>
      <ProgressBar percent={percent} />
      <View style={styles.row}>
        <AppText variant="caption" color="secondaryText">
          {t('goals.progress', { points, count: goal.target })}
        </AppText>
        {todayPoints > 0 && (
          <AppText variant="captionStrong" color="success">
            {t('goals.todayGain', { points: todayPoints })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
  },
});
