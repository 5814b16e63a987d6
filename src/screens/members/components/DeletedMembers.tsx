import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRecords } from '../../../contexts/RecordsContext';
import { useActions } from '../../../contexts/StoreContext';
import { spacing } from '../../../theme';

export function DeletedMembers(): ReactNode {
  const { t } = useTranslation();
  const { restoreMember } = useActions();
  const members = useRecords().members.filter(({ deleted }) => deleted);
  if (members.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('members.deletedTitle')} />
      {members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar member={member} />}
          title={member.name}
          controls={
            <Button
              isCompact
              variant="tinted"
              title={t('members.restore')}
              label={t('members.restoreLabel', { name: member.name })}
              onPress={() => restoreMember(member.id)}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingTop: spacing.xs } });
