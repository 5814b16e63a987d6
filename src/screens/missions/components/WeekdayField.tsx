import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { useFormField } from '../../../components/forms/useFormField';
import { useLocale } from '../../../contexts/LocaleContext';
import { getOrderedWeekdays, toggleItem } from '../../../domain';

export function WeekdayField(): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useLocale();
  const { value, error, setValue } = useFormField<number[]>('weekdays');
  return (
    <Field label={t('forms.weekdays')} error={error}>
      <View style={styles.row}>
        {getOrderedWeekdays(firstWeekday).map((weekday) => (
          <Chip
            key={weekday}
            isColumn
            role="checkbox"
            title={formatWeekday(weekday, 'narrow')}
            label={formatWeekday(weekday, 'long')}
            isSelected={value.includes(weekday)}
            onPress={() => setValue(toggleItem(value, weekday).sort())}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 3 } });
