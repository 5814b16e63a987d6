import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionEmptyState } from '../../components/CollectionEmptyState';
import { GoalProgressCard } from '../../components/GoalProgressCard';
import { Grid } from '../../components/Grid';
import { IconButton } from '../../components/IconButton';
import { RootHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { SpringPressable } from '../../components/SpringPressable';
import { useLocale } from '../../contexts/LocaleContext';
import { useRecords } from '../../contexts/RecordsContext';
import { useAppState } from '../../contexts/StoreContext';
import { getActiveGoalOverviews, getMemberOverviews } from '../../domain';
import { useToday } from '../../hooks/storeSelectors';
import { useGoalLabel } from '../../hooks/useGoalLabel';
import { useTabNavigation } from '../../hooks/useTabNavigation';
import type { AppState } from '../../store/types';
import { MemberTile } from './components/MemberTile';
import { SetupChecklist } from './components/SetupChecklist';

function selectDayPeriod({ localHour }: AppState): 'morning' | 'afternoon' | 'evening' {
  if (localHour >= 18 || localHour < 4) return 'evening';
  return localHour < 12 ? 'morning' : 'afternoon';
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const navigation = useNavigation();
  const openTab = useTabNavigation();
  const getGoalLabel = useGoalLabel();
  const records = useRecords();
  const today = useToday();
  const dayPeriod = useAppState(selectDayPeriod);
  const members = useMemo(() => getMemberOverviews(records, today), [records, today]);
  const [firstGoal] = useMemo(() => getActiveGoalOverviews(records, today), [records, today]);

  const header = (
    <RootHeader
      title={t(`members.greetings.${dayPeriod}`)}
      subtitle={formatDay(today, today)}
      accessory={
        <IconButton
          icon={Plus}
          label={t('members.addLabel')}
          onPress={() => navigation.navigate('MemberEditor', {})}
        />
      }
    />
  );

  if (members.length === 0) {
    return (
      <ScrollScreen width="grid" header={header}>
        <CollectionEmptyState name="members" />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen width="grid" header={header}>
      {firstGoal && (
        <SpringPressable label={getGoalLabel(firstGoal)} onPress={() => openTab('Goals')}>
          <GoalProgressCard overview={firstGoal} />
        </SpringPressable>
      )}
      <Grid minColumnWidth={120} maxColumnCount={4}>
        {members.map((overview) => (
          <MemberTile key={overview.member.id} {...overview} />
        ))}
      </Grid>
      <SetupChecklist />
      <SpringPressable label={t('review.title')} onPress={() => navigation.navigate('DailyReview')}>
        <Notice
          icon={MoonStar}
          title={t('review.title')}
          message={t('review.invitation')}
          trailingIcon={ChevronRight}
        />
      </SpringPressable>
    </ScrollScreen>
  );
}
