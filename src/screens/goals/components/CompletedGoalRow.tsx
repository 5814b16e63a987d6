import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../contexts/LocaleContext';
import { useRecords } from '../../../contexts/RecordsContext';
import { getGoalProgress, getTimestampDay, type Goal } from '../../../domain';
import { useToday } from '../../../hooks/storeSelectors';

interface CompletedGoalRowProps {
  goal: Goal;
  onEdit(): void;
}

export function CompletedGoalRow({ goal, onEdit }: CompletedGoalRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = useToday();
  const { points } = getGoalProgress(useRecords(), goal);
  const details = [t(`goals.types.${goal.type}`), t('common.points', { count: points })];
  if (goal.doneAt) details.push(formatDate(getTimestampDay(goal.doneAt), today));
  const subtitle = details.join(' · ');

  return (
    <ListRow
      leading={<IconCircle icon={Check} accent="success" size={44} />}
      title={goal.title}
      subtitle={subtitle}
      pressableProps={{
        label: t('common.editItem', { title: goal.title }),
        accessibilityHint: subtitle,
        onPress: onEdit,
      }}
    />
  );
}
