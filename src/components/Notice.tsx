import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type AccentName, getTint, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  accent?: AccentName;
  trailingIcon?: LucideIcon;
  action?: { title: string; onPress(): void };
}

export function Notice({
  icon,
  title,
  message,
  accent = 'primary',
  trailingIcon,
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${accent}Tint`], borderColor: getTint(colors[accent]) },
      ]}
    >
      <View style={styles.row}>
        <Icon glyph={icon} color={accent} size={26} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={accent}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color={accent}>
              {message}
            </AppText>
          )}
        </View>
        {trailingIcon && <Icon glyph={trailingIcon} color={accent} />}
      </View>
      {action && <Button isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.sm, borderRadius: radii.lg, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
