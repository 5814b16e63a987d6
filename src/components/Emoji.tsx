import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

interface EmojiProps {
  /** Undefined for a record that is missing from an imported file. */
  value: string | undefined;
  size?: number;
}

const PLACEHOLDER_EMOJI = '❔';

export function Emoji({ value = PLACEHOLDER_EMOJI, size = 30 }: EmojiProps): ReactNode {
  const { colors } = useTheme();
  const boxSize = Math.ceil(size * 1.35);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={[
        styles.emoji,
        { color: colors.text, fontSize: size, lineHeight: boxSize, width: boxSize },
      ]}
    >
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({ emoji: { textAlign: 'center', flexShrink: 0 } });
