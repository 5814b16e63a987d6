import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useAppState } from '../../contexts/StoreContext';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import type { Deadline } from '../../store/time';
import { Badge } from '../Badge';
import { SpringPressable } from '../SpringPressable';

function Countdown({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const { endParentMode } = useActions();
  const seconds = useRemainingSeconds(deadline);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <SpringPressable label={t('parentMode.timerLabel', { time })} onPress={endParentMode}>
      <Badge isLarge icon={LockOpen} text={time} />
    </SpringPressable>
  );
}

export function ParentModeTimer(): ReactNode {
  const deadline = useAppState((state) => state.parentModeExpiresAt);
  return deadline && <Countdown deadline={deadline} />;
}
