import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions, useAppState } from '../../contexts/StoreContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes, spacing, type Theme } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { getColumnStyle } from '../layout/contentStyles';
import { SpringPressable } from '../SpringPressable';
import { formatToast } from './formatToast';

interface ToastViewProps {
  /** Where a toast with Undo appears. Any other toast is at the bottom. */
  undoEdge?: 'top' | 'bottom';
  insets?: Record<'top' | 'bottom', number>;
}

/** Shows the store's toast over its parent view. */
export function ToastView({ undoEdge = 'bottom', insets }: ToastViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { dismissToast, undoLastAction } = useActions();
  const toast = useAppState((state) => state.toast);
  if (!toast) return null;

  const edge = toast.undo ? undoEdge : 'bottom';
  const { title, detail } = formatToast(t, toast.message);
  return (
    <View
      style={[
        getColumnStyle('form'),
        styles.container,
        { [edge]: (insets?.[edge] ?? 0) + spacing.sm },
      ]}
    >
      <View style={styles.toast}>
        <View accessible role="alert" style={styles.text}>
          {detail === undefined ? (
            // Bounded, so that the toast of a tick fits in TOAST_CLEARANCE.
            <AppText
              variant="caption"
              color="inverseText"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          ) : (
            <>
              <AppText variant="captionStrong" color="inverseText">
                {title}
              </AppText>
              <AppText variant="caption" color="inverseText">
                {detail}
              </AppText>
            </>
          )}
        </View>
        {toast.undo ? (
          <SpringPressable label={t('common.undo')} onPress={undoLastAction} style={styles.undo}>
            <AppText variant="captionStrong" color="inversePrimary">
              {t('common.undo')}
            </AppText>
          </SpringPressable>
        ) : (
          <IconButton
            icon={X}
            color="inverseText"
            fill="inverseSurface"
            label={t('common.dismiss')}
            onPress={dismissToast}
          />
        )}
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { position: 'absolute', pointerEvents: 'box-none' },
    toast: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingRight: spacing.xxs,
      borderRadius: radii.md,
      backgroundColor: colors.inverseSurface,
    },
    text: { flex: 1, paddingVertical: 10 },
    undo: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  });
}
