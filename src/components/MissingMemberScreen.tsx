import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { BackHeader } from './layout/Header';
import { ScrollScreen } from './layout/Screen';

/** Replaces a member's screen after an import deleted that member. */
export function MissingMemberScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BackHeader title={t('collections.members')} />}>
      <EmptyState
        icon={Users}
        title={t('members.missingTitle')}
        message={t('members.missingMessage')}
      />
    </ScrollScreen>
  );
}
