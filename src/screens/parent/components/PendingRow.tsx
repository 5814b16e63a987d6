import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { PendingItem } from '../../../domain';

interface PendingRowProps {
  item: PendingItem;
  isDecided: boolean;
  onDecide(isApproved: boolean): void;
}

export function PendingRow({ item, isDecided, onDecide }: PendingRowProps): ReactNode {
  const { t } = useTranslation();
  const { kind, record, member, subject } = item;
  const isCompletion = kind === 'completion';
  const title = subject?.title ?? t(isCompletion ? 'missions.unknown' : 'wishes.unknown');
  const amount = isCompletion ? `+${record.points}` : t('common.points', { count: record.cost });
  const labelValues = { title, name: member.name };

  const controls = (
    <>
      <IconButton
        icon={X}
        color="danger"
        fill={isDecided ? 'border' : 'dangerTint'}
        label={t('corrections.rejectLabel', labelValues)}
        isDisabled={isDecided}
        onPress={() => onDecide(false)}
      />
      <IconButton
        icon={Check}
        color="onPrimary"
        fill={isDecided ? 'border' : 'success'}
        label={t('corrections.approveLabel', labelValues)}
        isDisabled={isDecided}
        onPress={() => onDecide(true)}
      />
    </>
  );

  return (
    <View style={isDecided && styles.decided}>
      <ListRow
        leading={<Avatar member={member} />}
        title={title}
        subtitle={`${member.name} · ${amount}`}
        controls={controls}
      >
        {item.kind === 'redemption' && item.missingPointCount > 0 && (
          <AppText variant="caption" color="warning">
            {t('queue.uncovered', { name: member.name, count: item.missingPointCount })}
          </AppText>
        )}
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({ decided: { opacity: 0.3 } });
