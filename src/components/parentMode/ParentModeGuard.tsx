import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsParentMode } from '../../hooks/storeSelectors';
import { BackHeader, RootHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { VerificationCodePad } from './VerificationCodePad';

interface ParentModeGuardProps {
  /** The code pad of a tab, or of a stack's first screen, has no back button. */
  isRoot?: boolean;
  children: ReactNode;
}

/** Covers its screen with the code pad outside parent mode. */
export function ParentModeGuard({ isRoot = false, children }: ParentModeGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isParentMode = useIsParentMode();
  // Once mounted, the screen stays mounted under the pad, so that it keeps its draft.
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isParentMode);
  if (isParentMode && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (isFocused && !isParentMode) Keyboard.dismiss();
  }, [isFocused, isParentMode]);

  const header = isRoot ? (
    <RootHeader title={t('tabs.parents')} subtitle={t('parentMode.lockedSubtitle')} />
  ) : (
    <BackHeader title={t('tabs.parents')} />
  );

  return (
    <View style={styles.fill}>
      <View aria-hidden={!isParentMode} style={[styles.fill, !isParentMode && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {!isParentMode && (
        <View style={StyleSheet.absoluteFill}>
          <Screen header={header}>
            <VerificationCodePad onForgotCode={() => navigation.navigate('ForgotCode')} />
          </Screen>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
