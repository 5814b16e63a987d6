import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { SectionHeader } from './SectionHeader';
import { SpringPressable } from './SpringPressable';

interface MenuProps {
  title: string;
  children: ReactNode;
}

interface MenuRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  subtitle?: string;
  /** Defaults to the title and the subtitle. */
  label?: string;
  onPress?(): void;
  /** A control for a row that has no `onPress`. */
  control?: ReactNode;
}

export function Menu({ title, children }: MenuProps): ReactNode {
  return (
    <View style={styles.menu}>
      <SectionHeader title={title} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

export function MenuRow({
  icon,
  iconColor,
  title,
  subtitle,
  label = subtitle ? `${title}, ${subtitle}` : title,
  onPress,
  control,
}: MenuRowProps): ReactNode {
  const content = (
    <>
      <Icon glyph={icon} color={iconColor} />
      <RowText title={title} subtitle={subtitle} />
      {onPress ? <Icon glyph={ChevronRight} color="secondaryText" size={18} /> : control}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable label={label} onPress={onPress} style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  menu: { gap: spacing.xs },
  card: { paddingVertical: 6, gap: 0 },
  row: {
    minHeight: sizes.touchTarget + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
