import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useTabNavigation } from '../../../hooks/useTabNavigation';

// Below this window width, three icons with their titles do not fit on one line.
const MIN_INLINE_WIDTH = 390;

export function MemberLinks({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const isStacked = useWindowDimensions().width < MIN_INLINE_WIDTH;
  const linkProps = { isCompact: true, isStacked, variant: 'tinted' } as const;
  return (
    <ButtonRow>
      <Button
        {...linkProps}
        icon={CalendarDays}
        title={t('calendar.link')}
        onPress={() => navigation.navigate('Calendar', { memberId })}
      />
      <Button
        {...linkProps}
        icon={Gift}
        title={t('collections.wishes')}
        onPress={() => openTab('Wishes')}
      />
      <Button
        {...linkProps}
        icon={History}
        title={t('history.link')}
        onPress={() => navigation.navigate('History', { memberId })}
      />
    </ButtonRow>
  );
}
