import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../contexts/StoreContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { PARENT_CODE_LENGTH } from '../../domain';
import { useOnChange } from '../../hooks/useOnChange';
import { radii, spacing, type Theme } from '../../theme';
import { AppText } from '../AppText';
import { getColumnStyle } from '../layout/contentStyles';
import { DigitKeys } from './DigitKeys';

interface CodePadProps {
  title: string;
  hint: ReactNode;
  /** Replaces `hint` from a refused code until the next digit. */
  refusalMessage: string;
  /** Returns whether the code was accepted. */
  onSubmit(code: string): boolean | Promise<boolean>;
  isDisabled?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];

export function CodePad({
  title,
  hint,
  refusalMessage,
  onSubmit,
  isDisabled = false,
  header,
  footer,
}: CodePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { feedback, lifecycle } = useServices();
  const [code, setCode] = useState('');
  const [isRefused, setIsRefused] = useState(false);
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // A lockout has its own message, and the refusal is outdated when it ends.
  if (isRefused && isDisabled) setIsRefused(false);

  // An unconfirmed code must not wait on the pad for the next person who holds the phone.
  useOnChange(useIsFocused(), () => setCode(''));
  useEffect(() => lifecycle.subscribeToForeground(() => setCode('')), [lifecycle]);
  useOnChange(isRefused, () => {
    if (isRefused) feedback.announceText(refusalMessage);
  });

  function appendDigit(digit: string): void {
    feedback.playHaptic('selection');
    setIsRefused(false);
    setCode((current) => (current + digit).slice(0, PARENT_CODE_LENGTH.max));
  }

  async function submitCode(): Promise<void> {
    setCode('');
    if (await onSubmit(code)) return;
    setIsRefused(true);
    feedback.playHaptic('error');
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }

  return (
    <ScrollView contentContainerStyle={[getColumnStyle('form'), styles.content]}>
      {header}
      <View style={styles.prompt}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color={isRefused ? 'danger' : 'secondaryText'} isCentered>
          {isRefused ? refusalMessage : hint}
        </AppText>
        <Animated.View
          accessible
          role="img"
          aria-label={t('code.digitCount', { count: code.length })}
          style={[styles.dots, shakeStyle]}
        >
          {Array.from({ length: Math.max(PARENT_CODE_LENGTH.min, code.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < code.length && styles.filledDot]} />
          ))}
        </Animated.View>
      </View>
      <DigitKeys
        isDisabled={isDisabled}
        canSubmit={code.length >= PARENT_CODE_LENGTH.min}
        onDigit={appendDigit}
        onDelete={() => setCode((current) => current.slice(0, -1))}
        onSubmit={() => void submitCode()}
      />
      {footer}
    </ScrollView>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
    prompt: { alignItems: 'center', gap: spacing.xxs },
    dots: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
    dot: {
      width: 20,
      height: 20,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    filledDot: { backgroundColor: colors.primary },
  });
}
