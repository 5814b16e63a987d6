import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../contexts/StoreContext';
import type { Completion, Mission } from '../../domain';
import { statusColors } from '../../theme';
import { ActivityRow, type Correction } from './ActivityRow';

interface CompletionRowProps {
  memberName: string;
  mission?: Mission;
  /** Undefined while the mission is open. */
  completion?: Completion;
  controls?: ReactNode;
}

function useCorrections(completion: Completion | undefined): Correction[] {
  const { decideCompletions, deleteCompletion } = useActions();
  if (!completion) return [];

  const corrections: Correction[] = [];
  if (completion.status !== 'validated') {
    corrections.push({
      kind: 'approve',
      apply: () => decideCompletions([completion], 'validated'),
    });
  }
  if (completion.status !== 'rejected') {
    corrections.push({ kind: 'reject', apply: () => decideCompletions([completion], 'rejected') });
  }
  return [...corrections, { kind: 'remove', apply: () => deleteCompletion(completion) }];
}

export function CompletionRow({
  memberName,
  mission,
  completion,
  controls,
}: CompletionRowProps): ReactNode {
  const { t } = useTranslation();
  const corrections = useCorrections(completion);

  function getStatusText(status: Completion['status']): string {
    // "Try again" is offered only beside a control that does it.
    return status === 'rejected' && controls ? t('status.retry') : t(`status.${status}`);
  }

  return (
    <ActivityRow
      emoji={mission?.emoji}
      title={mission?.title ?? t('missions.unknown')}
      memberName={memberName}
      amount={`+${(completion ?? mission)?.points}`}
      status={
        completion && {
          text: getStatusText(completion.status),
          color: statusColors[completion.status],
        }
      }
      corrections={corrections}
      controls={controls}
    />
  );
}
