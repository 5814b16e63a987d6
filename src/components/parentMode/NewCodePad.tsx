import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/StoreContext';
import { PARENT_CODE_LENGTH } from '../../domain';
import { CodePad } from './CodePad';

interface NewCodePadProps {
  title: string;
  header?: ReactNode;
  /** Called once the same code has been entered twice. */
  onConfirmed(code: string): void;
}

export function NewCodePad({ title, header, onConfirmed }: NewCodePadProps): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const [firstEntry, setFirstEntry] = useState<string>();

  function submitEntry(code: string): boolean {
    if (firstEntry === undefined) {
      setFirstEntry(code);
      feedback.announceText(t('code.repeatTitle'));
      return true;
    }
    if (code === firstEntry) onConfirmed(code);
    else setFirstEntry(undefined);
    return code === firstEntry;
  }

  return (
    <CodePad
      header={header}
      title={firstEntry ? t('code.repeatTitle') : title}
      hint={firstEntry ? t('code.repeatHint') : t('code.lengthHint', { ...PARENT_CODE_LENGTH })}
      refusalMessage={t('code.mismatch')}
      onSubmit={submitEntry}
    />
  );
}
