import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { getWrappingFillStyle } from '../../../components/layout/wrappingFill';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { MemberOverview } from '../../../domain';
import { getContrastingColor, getTint, radii, spacing, type Theme } from '../../../theme';

const MIN_NAME_WIDTH = 88;
const MAX_LARGE_NAME_LENGTH = 6;

export function MemberBanner({ overview }: { overview: MemberOverview }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { member, balance, currentStreakDays } = overview;
  const color = getContrastingColor(member.color);

  return (
    <View style={[styles.banner, { backgroundColor: member.color }]}>
      <View style={styles.avatar}>
        <Emoji value={member.emoji} size={38} />
      </View>
      <View accessible style={getWrappingFillStyle(MIN_NAME_WIDTH * fontScale)}>
        <AppText
          variant={member.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
          style={{ color }}
        >
          {member.name}
        </AppText>
        <AppText variant="bodyStrong" style={{ color }}>
          {t('common.points', { count: balance })}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('members.streakLabel', { days: currentStreakDays })}
        style={[styles.streak, { backgroundColor: getTint(getContrastingColor(color)) }]}
      >
        <Flame color={color} size={20} />
        <AppText variant="captionStrong" style={{ color }}>
          {t('common.days', { count: currentStreakDays })}
        </AppText>
      </View>
    </View>
  );
}

function createStyles({ card, colors }: Theme) {
  return StyleSheet.create({
    banner: {
      ...card,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.lg,
    },
    avatar: {
      width: 66,
      height: 66,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
    streak: { alignItems: 'center', gap: 2, padding: spacing.xs, borderRadius: radii.md },
  });
}
