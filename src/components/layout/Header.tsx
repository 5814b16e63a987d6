import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ParentModeTimer } from '../parentMode/ParentModeTimer';
import { getWrappingFillStyle } from './wrappingFill';

interface HeaderProps {
  title: string;
  /** Shown at the end, after the parent mode timer. */
  accessory?: ReactNode;
}

interface HeaderLayoutProps {
  leading?: ReactNode;
  accessory?: ReactNode;
  children: ReactNode;
}

const MIN_TITLE_WIDTH = 72;
// The header does not scroll, so its text must leave room for the content.
const MAX_FONT_SCALE = 1.4;

function HeaderLayout({ leading, accessory, children }: HeaderLayoutProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.title, getWrappingFillStyle(MIN_TITLE_WIDTH * fontScale)]}>
        {children}
      </View>
      <View style={styles.accessories}>
        <ParentModeTimer />
        {accessory}
      </View>
    </View>
  );
}

/** The header of a screen with no back button. */
export function RootHeader({
  title,
  subtitle,
  accessory,
}: HeaderProps & { subtitle: string }): ReactNode {
  return (
    <HeaderLayout accessory={accessory}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {subtitle}
      </AppText>
    </HeaderLayout>
  );
}

export function BackHeader({
  title,
  accessory,
  onBack,
}: HeaderProps & { onBack?(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ArrowLeft}
      color="text"
      label={t('common.back')}
      onPress={onBack ?? navigation.goBack}
    />
  );
  return (
    <HeaderLayout leading={backButton} accessory={accessory}>
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </AppText>
    </HeaderLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingVertical: spacing.sm,
  },
  title: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  accessories: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
