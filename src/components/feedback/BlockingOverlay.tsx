import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import { ProgressView } from './ProgressView';

/** Covers `children` while an operation on all the records runs. */
export function BlockingOverlay({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const operation = useAppState((state) => state.blockingOperation);

  useEffect(() => {
    if (!operation) return undefined;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [operation]);

  // Not a Modal: iOS cannot present the share sheet while a modal is being dismissed.
  return (
    <>
      <View aria-hidden={operation !== undefined} style={styles.content}>
        {children}
      </View>
      {operation && (
        <View style={StyleSheet.absoluteFill}>
          <ProgressView message={t(`progress.${operation}`)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
