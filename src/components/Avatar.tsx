import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../domain';
import { getTint, radii } from '../theme';
import { Emoji } from './Emoji';

interface AvatarProps {
  member: Pick<Member, 'emoji' | 'color'>;
  size?: number;
}

export function Avatar({ member: { emoji, color }, size = 42 }: AvatarProps): ReactNode {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderColor: color, backgroundColor: getTint(color) },
      ]}
    >
      <Emoji value={emoji} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
  },
});
