import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Defs, Line, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../../../contexts/ThemeContext';
import { progressGradient } from '../../../theme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

// In SVG units, with y increasing downward.
const CENTER_X = 28;
const FULL_Y = 6;
const EMPTY_Y = 126;
const BULB_Y = 144;
const TICK_PERCENTS = [25, 50, 75, 100];

function getLevelY(percent: number): number {
  return EMPTY_Y - ((EMPTY_Y - FULL_Y) * percent) / 100;
}

/** Decorative: the text beside it states the figures. */
export function GoalThermometer({ percent }: { percent: number }): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const levelY = useSharedValue(EMPTY_Y);
  const fillProps = useAnimatedProps(() => ({ y: levelY.get(), height: BULB_Y - levelY.get() }));

  // Waits for focus, so that points earned on another screen are seen to rise.
  useEffect(() => {
    if (isFocused) levelY.set(withTiming(getLevelY(percent), { duration: 700 }));
  }, [isFocused, levelY, percent]);

  return (
    <View aria-hidden>
      <Svg width={62} height={172}>
        <Defs>
          <LinearGradient
            id="level"
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={BULB_Y}
            x2={0}
            y2={FULL_Y}
          >
            <Stop offset={0} stopColor={progressGradient[0]} />
            <Stop offset={1} stopColor={progressGradient[1]} />
          </LinearGradient>
        </Defs>
        <Rect x={CENTER_X - 15} y={0} width={30} height={BULB_Y} rx={15} fill={colors.border} />
        <Circle cx={CENTER_X} cy={BULB_Y} r={26} fill={colors.border} />
        <AnimatedRect
          x={CENTER_X - 9}
          width={18}
          rx={9}
          fill="url(#level)"
          animatedProps={fillProps}
        />
        <Circle cx={CENTER_X} cy={BULB_Y} r={20} fill="url(#level)" />
        {TICK_PERCENTS.map(getLevelY).map((y) => (
          <Line
            key={y}
            x1={50}
            x2={58}
            y1={y}
            y2={y}
            stroke={colors.disabled}
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
