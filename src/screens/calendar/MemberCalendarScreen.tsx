import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { MissingMemberScreen } from '../../components/MissingMemberScreen';
import { useRecords } from '../../contexts/RecordsContext';
import { getStreaks } from '../../domain';
import { useIsParentMode, useMember, useToday } from '../../hooks/storeSelectors';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { DaySheet } from './components/DaySheet';
import { MonthGrid } from './components/MonthGrid';
import { StreakTile } from './components/StreakTile';

export function MemberCalendarScreen({ route }: ScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const isParentMode = useIsParentMode();
  const today = useToday();
  const member = useMember(route.params.memberId);
  const [selectedDay, setSelectedDay] = useState<string>();
  if (!member) return <MissingMemberScreen />;

  const { currentStreakDays, bestStreakDays } = getStreaks(records, member.id, today);
  const daySheet = selectedDay !== undefined && (
    <DaySheet member={member} day={selectedDay} onClose={() => setSelectedDay(undefined)} />
  );

  return (
    <ScrollScreen
      width="form"
      header={
        <BackHeader
          title={t('calendar.title', { name: member.name })}
          accessory={!isParentMode && <Avatar member={member} />}
        />
      }
      overlay={daySheet}
    >
      <View style={styles.streaks}>
        <StreakTile icon={Flame} title={t('calendar.currentStreak')} dayCount={currentStreakDays} />
        <StreakTile icon={Sparkles} title={t('calendar.bestStreak')} dayCount={bestStreakDays} />
      </View>
      <MonthGrid member={member} onSelectDay={setSelectedDay} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('calendar.hint')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ streaks: { flexDirection: 'row', gap: spacing.md } });
