import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member, MemberFields } from '../../domain';
import { getContrastingColor, memberColors, radii, sizes } from '../../theme';
import { ChipGroup } from '../Chip';
import { SpringPressable } from '../SpringPressable';
import { ChoiceField } from './ChoiceField';
import { memberEmojis } from './emojiSets';
import { EmojiTextField } from './EmojiTextField';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** Picks an emoji and a color that none of `members` has, while one is left. */
export function getNewMemberValues(members: readonly Member[]): MemberFields {
  const emoji = memberEmojis.find((candidate) =>
    members.every((member) => member.emoji !== candidate),
  );
  const color = memberColors.find(({ value }) => members.every((member) => member.color !== value));
  return {
    name: '',
    role: 'child',
    emoji: emoji ?? memberEmojis[0],
    color: (color ?? memberColors[0]).value,
  };
}

function ColorField(): ReactNode {
  const { t } = useTranslation();
  const field = useFormField<string>('color');
  const selectedColor = field.value.toUpperCase();
  return (
    <Field label={t('forms.color')}>
      <ChipGroup>
        {memberColors.map(({ name, value }) => (
          <SpringPressable
            key={name}
            role="radio"
            label={t(`colors.${name}`)}
            aria-checked={value === selectedColor}
            onPress={() => field.setValue(value)}
            style={[styles.swatch, { backgroundColor: value }]}
          >
            {value === selectedColor && <Check color={getContrastingColor(value)} />}
          </SpringPressable>
        ))}
      </ChipGroup>
    </Field>
  );
}

export function MemberFormFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmojiTextField
        name="name"
        placeholder={t('members.namePlaceholder')}
        emojis={memberEmojis}
      />
      <ChoiceField
        name="role"
        label={t('forms.role')}
        options={['child', 'adult']}
        getOptionTitle={(role) => t(`members.roles.${role}`)}
      />
      <ColorField />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    // Five to a row at any width.
    flexBasis: '17%',
    flexGrow: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
