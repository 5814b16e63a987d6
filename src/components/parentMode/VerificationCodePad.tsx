import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useAppState, useServices } from '../../contexts/StoreContext';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { LOCKOUT_DURATION_MS } from '../../store/parentModeSlice';
import type { Deadline } from '../../store/time';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CodePad } from './CodePad';

interface VerificationCodePadProps {
  title?: string;
  onAccepted?(code: string): void;
  /** Without it, the "Forgot code" button is hidden. */
  onForgotCode?(): void;
}

function LockoutMessage({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const count = useRemainingSeconds(deadline);
  return (
    <AppText variant="captionStrong" color="warning">
      {t('code.lockedOut', { count })}
    </AppText>
  );
}

/** Starts parent mode when the correct code is entered. */
export function VerificationCodePad({
  title,
  onAccepted,
  onForgotCode,
}: VerificationCodePadProps): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { checkLockout, submitParentCode } = useActions();
  const lockoutExpiresAt = useAppState((state) => state.lockoutExpiresAt);

  async function verifyCode(code: string): Promise<boolean> {
    const isAccepted = await submitParentCode(code);
    if (isAccepted) onAccepted?.(code);
    else if (checkLockout())
      feedback.announceText(t('code.lockedOut', { count: LOCKOUT_DURATION_MS / 1000 }));
    return isAccepted;
  }

  return (
    <CodePad
      title={title ?? t('code.enterTitle')}
      hint={lockoutExpiresAt ? <LockoutMessage deadline={lockoutExpiresAt} /> : t('code.enterHint')}
      refusalMessage={t('code.incorrect')}
      isDisabled={lockoutExpiresAt !== undefined}
      onSubmit={verifyCode}
      footer={
        onForgotCode && (
          <Button isCompact variant="plain" title={t('reset.title')} onPress={onForgotCode} />
        )
      }
    />
  );
}
