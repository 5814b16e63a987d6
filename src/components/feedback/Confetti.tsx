import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { confettiColors } from '../../theme';

interface ConfettiProps {
  /** Runs from 0 to 1. */
  progress: SharedValue<number>;
}

const PARTICLE_COUNT = 36;
// The golden angle spreads particles evenly with no random source.
const ANGLE_STEP_RADIANS = 2.4;
const FALL_DISTANCE = 260;

function Particle({ index, progress }: ConfettiProps & { index: number }): ReactNode {
  const angle = index * ANGLE_STEP_RADIANS;
  const radius = 110 + index * 4;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = radius * (1 - (1 - time) ** 5);
    return {
      opacity: interpolate(time, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * distance },
        { translateY: Math.sin(angle) * distance + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + time * 9}rad` },
      ],
    };
  });
  const backgroundColor = confettiColors[index % confettiColors.length];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** Bursts from the center of its parent view. */
export function Confetti({ progress }: ConfettiProps): ReactNode {
  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <Particle key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  particle: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: 10,
    height: 16,
    borderRadius: 4,
  },
});
