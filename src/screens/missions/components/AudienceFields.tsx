import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/Chip';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { Field } from '../../../components/forms/Field';
import { useFormField } from '../../../components/forms/useFormField';
import { useRecords } from '../../../contexts/RecordsContext';
import { getMembers, type Mission, toggleItem } from '../../../domain';
import { useOnChange } from '../../../hooks/useOnChange';

export function AudienceFields(): ReactNode {
  const { t } = useTranslation();
  const { clearErrors } = useFormContext();
  const members = getMembers(useRecords());
  const audience = useFormField<Mission['audience']>('audience').value;
  const { value: memberIds, error, setValue } = useFormField<string[]>('memberIds');
  useOnChange(audience, () => clearErrors('memberIds'));

  return (
    <>
      <ChoiceField
        name="audience"
        label={t('forms.audience')}
        options={['children', 'adults', 'members']}
        getOptionTitle={(option) => t(`missions.audiences.${option}`)}
      />
      {audience === 'members' && (
        <Field label={t('collections.members')} error={error}>
          <ChipGroup>
            {members.map(({ id, name, emoji }) => (
              <Chip
                key={id}
                role="checkbox"
                emoji={emoji}
                title={name}
                isSelected={memberIds.includes(id)}
                onPress={() => setValue(toggleItem(memberIds, id).sort())}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </>
  );
}
