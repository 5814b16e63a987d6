import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useActions } from '../../../contexts/StoreContext';
import { useIsParentMode } from '../../../hooks/storeSelectors';

export function ParentModeBanner(): ReactNode {
  const { t } = useTranslation();
  const { endParentMode } = useActions();
  if (!useIsParentMode()) return null;
  return (
    <Notice
      icon={Lock}
      accent="warning"
      title={t('parentMode.bannerTitle')}
      message={t('parentMode.bannerMessage')}
      action={{ title: t('parentMode.lock'), onPress: endParentMode }}
    />
  );
}
