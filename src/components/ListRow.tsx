import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useThemedStyles } from '../contexts/ThemeContext';
import { radii, sizes, spacing, type Theme } from '../theme';
import { getWrappingFillStyle } from './layout/wrappingFill';
import { RowText } from './RowText';
import { SpringPressable } from './SpringPressable';

export interface ListRowProps {
  leading: ReactNode;
  title: string;
  /** Text, or nested `AppText` elements. */
  subtitle?: ReactNode;
  /** Shown after the text, inside the pressable area. */
  indicator?: ReactNode;
  /** Makes everything except `controls` one control. */
  pressableProps?: ComponentProps<typeof SpringPressable>;
  controls?: ReactNode;
  /** Shown below the row, inside its card. */
  children?: ReactNode;
}

const LEADING_WIDTH = 52;
const MIN_TEXT_WIDTH = 88;

export function ListRow({
  leading,
  title,
  subtitle,
  indicator,
  pressableProps,
  controls,
  children,
}: ListRowProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  // With large text, `controls` wrap below instead of squeezing the title.
  const contentStyle = [
    styles.content,
    getWrappingFillStyle(LEADING_WIDTH + MIN_TEXT_WIDTH * fontScale),
  ];
  const content = (
    <>
      {leading}
      <RowText title={title} subtitle={subtitle} />
      {indicator}
    </>
  );

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        {pressableProps ? (
          <SpringPressable {...pressableProps} style={contentStyle}>
            {content}
          </SpringPressable>
        ) : (
          <View accessible style={contentStyle}>
            {content}
          </View>
        )}
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: { ...card, borderRadius: radii.md, paddingHorizontal: spacing.sm },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.xs,
    },
    content: {
      minHeight: sizes.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: 6,
    },
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
    },
    footer: { paddingBottom: spacing.sm },
  });
}
