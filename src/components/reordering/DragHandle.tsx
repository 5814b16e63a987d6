import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { sizes } from '../../theme';
import { Icon } from '../Icon';

interface DragHandleProps {
  title: string;
  onDragStart(): void;
  /** The screen reader's alternative to dragging. `offset` is -1 for up and 1 for down. */
  onMove(offset: number): void;
}

export function DragHandle({ title, onDragStart, onMove }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="button"
      aria-label={t('reordering.handleLabel', { title })}
      accessibilityActions={[
        { name: 'moveUp', label: t('reordering.moveUp') },
        { name: 'moveDown', label: t('reordering.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
    >
      <Pressable accessible={false} onPressIn={onDragStart} style={styles.handle}>
        <Icon glyph={GripVertical} color="secondaryText" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
