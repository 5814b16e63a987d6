import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemedStyles } from '../../contexts/ThemeContext';
import { spacing, type Theme } from '../../theme';
import { ToastArea } from '../feedback/ToastArea';
import { UnsavedChangesBanner } from '../feedback/UnsavedChangesBanner';
import { type ContentWidth, getColumnStyle, getContentStyle } from './contentStyles';

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays above the keyboard and below the toast. */
  footer?: ReactNode;
  /** A modal layer that covers everything except the toast. */
  overlay?: ReactNode;
  width?: ContentWidth;
  children: ReactNode;
}

/** The frame of every screen. Its child does its own scrolling. */
export function Screen({
  header,
  footer,
  overlay,
  width = 'list',
  children,
}: ScreenLayoutProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const columnStyle = getColumnStyle(width);
  const insetStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // Android is edge to edge, so it needs the padding behavior too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View aria-hidden={Boolean(overlay)} style={[styles.fill, insetStyle]}>
        <View style={columnStyle}>
          {header}
          <UnsavedChangesBanner />
        </View>
        <ToastArea showsToast={isFocused && !overlay}>{children}</ToastArea>
        {footer && <View style={[columnStyle, styles.footer]}>{footer}</View>}
      </View>
      {overlay && (
        <View style={StyleSheet.absoluteFill}>
          <ToastArea showsToast={isFocused} insets={insets}>
            {overlay}
          </ToastArea>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function ScrollScreen({
  children,
  width = 'list',
  ...screenProps
}: ScreenLayoutProps): ReactNode {
  return (
    <Screen width={width} {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={getContentStyle(width)}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    footer: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  });
}
