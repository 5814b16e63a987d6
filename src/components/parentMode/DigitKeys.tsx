import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../contexts/ThemeContext';
import { sizes, spacing, type Theme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';

interface DigitKeysProps {
  isDisabled: boolean;
  canSubmit: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
}

const DIGIT_ROWS = ['123', '456', '789'];

export function DigitKeys({
  isDisabled,
  canSubmit,
  onDigit,
  onDelete,
  onSubmit,
}: DigitKeysProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const color = isDisabled ? 'disabled' : 'text';
  const isSubmitEnabled = canSubmit && !isDisabled;

  function renderDigit(digit: string): ReactNode {
    return (
      <SpringPressable
        key={digit}
        label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={styles.key}
      >
        <AppText variant="title" color={color}>
          {digit}
        </AppText>
      </SpringPressable>
    );
  }

  return (
    <View style={styles.keys}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <SpringPressable
          label={t('code.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          style={styles.key}
        >
          <Icon glyph={Delete} color={color} size={26} />
        </SpringPressable>
        {renderDigit('0')}
        <SpringPressable
          label={t('code.submit')}
          disabled={!isSubmitEnabled}
          onPress={onSubmit}
          style={[styles.key, isSubmitEnabled && styles.submitKey]}
        >
          <Icon glyph={Check} color={isSubmitEnabled ? 'onPrimary' : 'disabled'} size={26} />
        </SpringPressable>
      </View>
    </View>
  );
}

function createStyles({ card, colors }: Theme) {
  return StyleSheet.create({
    // The keys grow into the height that the screen has left.
    keys: {
      flexGrow: 1,
      maxHeight: 340,
      width: '100%',
      maxWidth: 330,
      alignSelf: 'center',
      gap: 10,
    },
    row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
    key: {
      ...card,
      flex: 1,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    submitKey: { backgroundColor: colors.primary },
  });
}
