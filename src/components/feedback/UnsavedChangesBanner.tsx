import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActions } from '../../contexts/StoreContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import { useHasUnsavedChanges } from '../../hooks/storeSelectors';
import { radii, spacing, type Theme } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

export function UnsavedChangesBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { saveChanges } = useActions();
  if (!useHasUnsavedChanges()) return null;

  return (
    <View style={styles.banner}>
      <Icon glyph={TriangleAlert} color="warning" />
      <View accessible style={styles.text}>
        <AppText variant="captionStrong" color="warning">
          {t('unsaved.title')}
        </AppText>
        <AppText variant="footnote" color="warning">
          {t('unsaved.message')}
        </AppText>
      </View>
      <Button isCompact variant="plain" title={t('common.retry')} onPress={saveChanges} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginBottom: spacing.xs,
      paddingLeft: spacing.sm,
      paddingRight: spacing.xxs,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.warning,
      backgroundColor: colors.warningTint,
    },
    text: { flex: 1, paddingVertical: spacing.xs },
  });
}
