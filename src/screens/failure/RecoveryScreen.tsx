import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ToastView } from '../../components/feedback/ToastView';
import { getContentStyle } from '../../components/layout/contentStyles';
import { useActions } from '../../contexts/StoreContext';
import { useThemedStyles } from '../../contexts/ThemeContext';
import type { Theme } from '../../theme';

/** Replaces the navigator after a render error, so it cannot use `Screen`. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { exportBackup } = useActions();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.screen}>
        <ScrollView contentContainerStyle={getContentStyle('form')}>
          <EmptyState icon={LifeBuoy} title={t('recovery.title')} message={t('recovery.message')}>
            <Button title={t('recovery.restart')} onPress={onRetry} />
            <Button variant="plain" title={t('data.export')} onPress={exportBackup} />
          </EmptyState>
        </ScrollView>
        <ToastView />
      </View>
    </SafeAreaView>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
}
