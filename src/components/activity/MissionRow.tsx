import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../contexts/StoreContext';
import type { DayMission, Member } from '../../domain';
import { CheckButton } from './CheckButton';
import { CompletionRow } from './CompletionRow';

interface MissionRowProps extends DayMission {
  member: Member;
  /** Defaults to the local day at the moment of the press. */
  day?: string;
}

export const MissionRow = memo(function MissionRow({
  member,
  missionId,
  mission,
  completion,
  day,
}: MissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { createCompletion } = useActions();
  return (
    <CompletionRow
      memberName={member.name}
      mission={mission}
      completion={completion}
      controls={
        <CheckButton
          status={completion?.status ?? 'open'}
          title={mission?.title ?? t('missions.unknown')}
          points={completion?.points ?? 0}
          onPress={() => createCompletion(member.id, missionId, day)}
        />
      }
    />
  );
});
