import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useActions, useAppState, useServices } from '../../contexts/StoreContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import type { Milestone } from '../../domain';
import { spacing, type Theme } from '../../theme';
import { AppText } from '../AppText';
import { Emoji } from '../Emoji';
import { Confetti } from './Confetti';

const CELEBRATION_DURATION_MS = 2000;

function Celebration({ milestone }: { milestone: Milestone }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { feedback } = useServices();
  const { dismissMilestone } = useActions();
  const isAnimated = !useReducedMotion();
  const progress = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.06, 0.88, 1], [0, 1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.1, 0.16, 1], [0.6, 1.08, 1, 1]) }],
  }));
  const isGoal = milestone.kind === 'goalReached';
  const text = isGoal
    ? t('celebration.goalReached', { title: milestone.goal.title })
    : t('celebration.dayCompleted', { name: milestone.member.name });

  useEffect(() => {
    feedback.announceText(text);
    progress.set(0);
    progress.set(withTiming(1, { duration: CELEBRATION_DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(dismissMilestone, CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissMilestone, feedback, progress, text]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isAnimated && <Confetti progress={progress} />}
      <Animated.View style={[styles.card, isAnimated && cardStyle]}>
        <Emoji value={isGoal ? '🎉' : milestone.member.emoji} size={56} />
        <AppText variant="heading" isCentered>
          {text}
        </AppText>
      </Animated.View>
    </View>
  );
}

export function CelebrationOverlay(): ReactNode {
  const milestone = useAppState((state) => state.milestone);
  return milestone && <Celebration milestone={milestone} />;
}

function createStyles({ card, colors }: Theme) {
  return StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    card: {
      ...card,
      maxWidth: 280,
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.xl,
      borderWidth: 3,
      borderColor: colors.primary,
    },
  });
}
