import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes, spacing, type Theme } from '../../theme';
import { Card } from '../Card';
import { Emoji } from '../Emoji';
import { SpringPressable } from '../SpringPressable';
import { Field } from './Field';
import { FormInput } from './FormInput';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface EmojiTextFieldProps extends Pick<TextFieldProps, 'name' | 'placeholder'> {
  emojis: readonly string[];
}

/** Edits the form's `emoji` field beside its text field `name`. */
export function EmojiTextField({ name, placeholder, emojis }: EmojiTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { value, error, setValue } = useFormField<string>('emoji');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (error && !isPickerOpen) setIsPickerOpen(true);

  const pickerButton = (
    <SpringPressable
      label={t('forms.changeEmoji', { emoji: value })}
      aria-expanded={isPickerOpen}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
      style={[styles.pickerButton, isPickerOpen && styles.selected]}
    >
      <Emoji value={value} />
    </SpringPressable>
  );

  return (
    <>
      <TextField
        name={name}
        label={t(`forms.${name}WithEmoji`)}
        placeholder={placeholder}
        leading={pickerButton}
      />
      {isPickerOpen && (
        <Card style={styles.picker}>
          <View style={styles.grid}>
            {emojis.map((emoji) => (
              <SpringPressable
                key={emoji}
                role="radio"
                label={emoji}
                aria-checked={emoji === value}
                onPress={() => {
                  setValue(emoji);
                  setIsPickerOpen(false);
                }}
                style={[styles.cell, emoji === value && styles.selected]}
              >
                <Emoji value={emoji} size={28} />
              </SpringPressable>
            ))}
          </View>
          <Field label={t('forms.anyEmoji')} error={error}>
            <FormInput
              name="emoji"
              label={t('forms.anyEmoji')}
              autoCorrect={false}
              selectTextOnFocus
            />
          </Field>
        </Card>
      )}
    </>
  );
}

function createStyles({ colors }: Theme) {
  const square = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
  } as const;
  return StyleSheet.create({
    pickerButton: {
      ...square,
      width: 64,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    picker: { padding: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
    cell: {
      ...square,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
}
