import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useActions } from '../../../contexts/StoreContext';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { radii, spacing, type Theme } from '../../../theme';

export function ParentModeBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { endParentMode } = useActions();
  return (
    <View style={styles.banner}>
      <AppText variant="captionStrong" color="warning" isCentered>
        {t('parentMode.banner')}
      </AppText>
      <Button isCompact icon={Lock} title={t('parentMode.lock')} onPress={endParentMode} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      gap: spacing.xs,
      padding: spacing.xs,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.warning,
      backgroundColor: colors.warningTint,
    },
  });
}
