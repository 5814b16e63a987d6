import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Menu } from '../../../components/Menu';
import { useLocale } from '../../../contexts/LocaleContext';
import type { BalanceChange } from '../../../domain';
import { spacing } from '../../../theme';

export function BalanceChanges({ balances }: { balances: readonly BalanceChange[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <Menu title={t('import.balancesTitle')}>
      {balances.map(({ member, before, after }) => (
        <View key={member.id} accessible style={styles.row}>
          <Avatar member={member} />
          <AppText variant="bodyStrong" style={styles.name}>
            {member.name}
          </AppText>
          <AppText variant="captionStrong">
            {before === undefined ? t('import.newMember') : formatNumber(before)}
            {' → '}
            {after === undefined ? t('import.deletedMember') : formatNumber(after)}
          </AppText>
        </View>
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  name: { flexGrow: 1 },
});
