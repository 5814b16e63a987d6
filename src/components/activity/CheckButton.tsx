import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import type { Completion } from '../../domain';
import { useOnChange } from '../../hooks/useOnChange';
import { type ColorName, motion, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';

type CheckStatus = Completion['status'] | 'open';

interface CheckButtonProps {
  status: CheckStatus;
  title: string;
  points: number;
  onPress(): void;
}

interface Appearance {
  fill: ColorName;
  border: ColorName;
  icon?: { glyph: LucideIcon; color: ColorName };
}

const APPEARANCES: Record<CheckStatus, Appearance> = {
  open: { fill: 'surface', border: 'primary' },
  pending: { fill: 'warningTint', border: 'warning', icon: { glyph: Hourglass, color: 'warning' } },
  validated: { fill: 'success', border: 'success', icon: { glyph: Check, color: 'onPrimary' } },
  rejected: {
    fill: 'primaryTint',
    border: 'primaryTint',
    icon: { glyph: RotateCcw, color: 'primary' },
  },
};

const TRANSITION_DURATION_MS = 800;

export function CheckButton({ status, title, points, onPress }: CheckButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, border, icon } = APPEARANCES[status];
  const scale = useSharedValue(1);
  const progress = useSharedValue(1);

  useOnChange(status, () => {
    scale.set(0.6);
    scale.set(withSpring(1, motion.spring));
    progress.set(0);
    progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  });
  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { rotate: `${status === 'pending' ? (progress.get() - 1) * 180 : 0}deg` },
    ],
  }));
  const pointsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [{ translateY: -24 * progress.get() }],
  }));

  return (
    <SpringPressable
      label={t(`checkButton.${status}`, { title })}
      disabled={status === 'pending' || status === 'validated'}
      hitSlop={spacing.xs}
      onPress={onPress}
    >
      <Animated.View
        style={[
          styles.circle,
          { backgroundColor: colors[fill], borderColor: colors[border] },
          circleStyle,
        ]}
      >
        {icon && <Icon {...icon} size={24} />}
      </Animated.View>
      {status === 'validated' && (
        <Animated.View aria-hidden style={[styles.points, pointsStyle]}>
          <AppText variant="heading" color="success" allowFontScaling={false} isCentered>
            +{points}
          </AppText>
        </Animated.View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
  },
  points: { position: 'absolute', top: -20, left: 0, right: 0, pointerEvents: 'none' },
});
