import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useRecords } from '../../../contexts/RecordsContext';
import { useActions } from '../../../contexts/StoreContext';
import { getGoalProgress, type Goal } from '../../../domain';
import { useConfirmation } from '../../../hooks/useConfirmation';

/** Completes an active goal or reopens a completed one, then leaves the editor. */
export function GoalStatusButton({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { completeGoal, reopenGoal } = useActions();
  const { points, isReached } = getGoalProgress(useRecords(), goal);
  const { isDirty } = useFormState();
  const isActive = goal.status === 'active';

  function confirmEarlyCompletion(): Promise<boolean> {
    return requestConfirmation({
      title: t('goals.earlyCompletionTitle'),
      message: t('goals.earlyCompletionMessage', { points, target: goal.target }),
      confirmLabel: t('goals.complete'),
      isDestructive: false,
    });
  }

  async function toggleStatus(): Promise<void> {
    // A second tap while the editor closes would toggle the status back.
    if (!navigation.isFocused()) return;
    if (isActive && !isReached && !(await confirmEarlyCompletion())) return;
    if (isActive ? completeGoal(goal.id) : reopenGoal(goal.id)) navigation.goBack();
  }

  return (
    <Button
      variant="tinted"
      title={t(isActive ? 'goals.complete' : 'goals.reopen')}
      isDisabled={isDirty}
      onPress={toggleStatus}
    />
  );
}
