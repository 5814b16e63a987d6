import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { NumberField } from '../../components/forms/NumberField';
import { RecordEditor } from '../../components/forms/RecordEditor';
import { TextField } from '../../components/forms/TextField';
import { useLocale } from '../../contexts/LocaleContext';
import { useRecords } from '../../contexts/RecordsContext';
import { useActions } from '../../contexts/StoreContext';
import {
  findById,
  getTimestampDay,
  type GoalFields,
  goalFormSchema,
  TARGET_RANGE,
} from '../../domain';
import { useToday } from '../../hooks/storeSelectors';
import type { ScreenProps } from '../../navigation/types';
import { GoalStatusButton } from './components/GoalStatusButton';

const NEW_GOAL: GoalFields = { title: '', target: 200, type: 'family' };

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { saveGoal } = useActions();
  const today = useToday();
  const goal = findById(useRecords().goals, route.params.id);
  const { title, target, type } = goal ?? NEW_GOAL;

  return (
    <RecordEditor
      collectionName="goals"
      record={goal}
      schema={goalFormSchema}
      defaultValues={{ title, target: String(target), type }}
      onSave={saveGoal}
    >
      <TextField name="title" placeholder={t('goals.titlePlaceholder')} />
      <NumberField name="target" range={TARGET_RANGE} step={50} />
      <ChoiceField
        name="type"
        label={t('forms.goalType')}
        options={['family', 'adults']}
        getOptionTitle={(option) => t(`goals.types.${option}`)}
      />
      <AppText variant="caption" color="secondaryText">
        {goal
          ? t('goals.countsSince', { date: formatDate(getTimestampDay(goal.startedAt), today) })
          : t('goals.countsToday')}
      </AppText>
      {goal && <GoalStatusButton goal={goal} />}
    </RecordEditor>
  );
}
