import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow, type Correction } from '../../../components/activity/ActivityRow';
import { CompletionRow } from '../../../components/activity/CompletionRow';
import { useLocale } from '../../../contexts/LocaleContext';
import { useActions } from '../../../contexts/StoreContext';
import type { HistoryEntry, Redemption, Wish } from '../../../domain';
import { statusColors } from '../../../theme';

interface RedemptionRowProps {
  memberName: string;
  wish?: Wish;
  redemption: Redemption;
}

function RedemptionRow({ memberName, wish, redemption }: RedemptionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { decideRedemption } = useActions();
  const { status, cost } = redemption;

  const corrections: Correction[] = [];
  if (status !== 'granted') {
    corrections.push({ kind: 'approve', apply: () => decideRedemption(redemption, 'granted') });
  }
  if (status !== 'rejected') {
    corrections.push({ kind: 'reject', apply: () => decideRedemption(redemption, 'rejected') });
  }

  return (
    <ActivityRow
      emoji={wish?.emoji}
      title={wish?.title ?? t('wishes.unknown')}
      memberName={memberName}
      amount={`−${formatNumber(cost)}`}
      status={{
        text: t(status === 'rejected' ? 'status.refunded' : `status.${status}`),
        color: statusColors[status],
      }}
      corrections={corrections}
    />
  );
}

export const HistoryRow = memo(function HistoryRow({
  memberName,
  kind,
  record,
  subject,
}: HistoryEntry & { memberName: string }): ReactNode {
  return kind === 'completion' ? (
    <CompletionRow memberName={memberName} mission={subject} completion={record} />
  ) : (
    <RedemptionRow memberName={memberName} wish={subject} redemption={record} />
  );
});
