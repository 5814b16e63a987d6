import { useTranslation } from 'react-i18next';

import type { GoalOverview } from '../domain';

/** The returned function gives a screen reader everything that a goal's card shows. */
export function useGoalLabel(): (overview: GoalOverview) => string {
  const { t } = useTranslation();
  return ({ goal: { title, target, type }, points, percent, isReached }) =>
    [
      t('goals.summaryLabel', { title, points, target }),
      isReached ? t('goals.reached') : t('goals.percent', { percent }),
      t(`goals.types.${type}`),
    ].join(', ');
}
