import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { NewCodePad } from '../../components/parentMode/NewCodePad';
import { useActions } from '../../contexts/StoreContext';
import { spacing } from '../../theme';
import { StepIndicator } from './components/StepIndicator';

// Below this window height, the logo would push the last row of keys off the screen.
const MIN_HEIGHT_FOR_LOGO = 660;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { createParentCode } = useActions();
  const { height } = useWindowDimensions();

  const introduction = (
    <View style={styles.introduction}>
      {height >= MIN_HEIGHT_FOR_LOGO && (
        <Image
          aria-hidden
          source={require('../../../assets/splash-icon.png')}
          style={styles.logo}
        />
      )}
      <AppText variant="title" role="heading" isCentered>
        {t('onboarding.welcomeTitle')}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {t('onboarding.welcomeMessage')}
      </AppText>
    </View>
  );

  return (
    <Screen width="form" header={<StepIndicator currentStep={1} />}>
      <NewCodePad
        title={t('code.createTitle')}
        header={introduction}
        onConfirmed={createParentCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  logo: { width: 88, height: 88 },
});
