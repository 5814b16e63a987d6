import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SpringPressable } from '../../../components/SpringPressable';
import type { GoalOverview } from '../../../domain';
import { useGoalLabel } from '../../../hooks/useGoalLabel';
import { spacing } from '../../../theme';
import { GoalThermometer } from './GoalThermometer';

interface ActiveGoalCardProps {
  overview: GoalOverview;
  onEdit(): void;
  onComplete(): void;
}

export function ActiveGoalCard({ overview, onEdit, onComplete }: ActiveGoalCardProps): ReactNode {
  const { t } = useTranslation();
  const getGoalLabel = useGoalLabel();
  const { goal, points, percent, isReached } = overview;
  const { title, target } = goal;
  return (
    <Card style={styles.card}>
      <SpringPressable
        label={getGoalLabel(overview)}
        accessibilityHint={t('goals.edit')}
        onPress={onEdit}
        style={styles.row}
      >
        <GoalThermometer percent={percent} />
        <View style={styles.details}>
          <Badge text={t(`goals.types.${goal.type}`)} />
          <AppText variant="heading">{title}</AppText>
          <AppText variant="display">{t('goals.percent', { percent })}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('goals.progress', { points, count: target })}
          </AppText>
          {isReached ? (
            <Badge icon={Sparkles} accent="success" text={t('goals.reached')} />
          ) : (
            <AppText variant="captionStrong">
              {t('goals.remaining', { points: target - points })}
            </AppText>
          )}
        </View>
      </SpringPressable>
      {isReached && (
        <Button
          isCompact
          title={t('goals.complete')}
          label={t('goals.completeLabel', { title })}
          onPress={onComplete}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
