import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MissionRow } from '../../components/activity/MissionRow';
import { Button } from '../../components/Button';
import { CreationButtons } from '../../components/CreationButtons';
import { EmptyState } from '../../components/EmptyState';
import { FolderSections } from '../../components/FolderSections';
import { BackHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { MissingMemberScreen } from '../../components/MissingMemberScreen';
import { useRecords } from '../../contexts/RecordsContext';
import { getDayMissionGroups, getMemberOverview } from '../../domain';
import { useIsParentMode, useMember, useToday } from '../../hooks/storeSelectors';
import type { ScreenProps } from '../../navigation/types';
import { MemberBanner } from './components/MemberBanner';
import { MemberLinks } from './components/MemberLinks';
import { ParentModeBanner } from './components/ParentModeBanner';

export function MemberTodayScreen({ navigation, route }: ScreenProps<'MemberToday'>): ReactNode {
  const { memberId } = route.params;
  const { t } = useTranslation();
  const records = useRecords();
  const isParentMode = useIsParentMode();
  const today = useToday();
  const member = useMember(memberId);
  const groups = useMemo(
    () => (member ? getDayMissionGroups(records, member, today) : []),
    [records, member, today],
  );
  if (!member) return <MissingMemberScreen />;

  // In the footer, so that no row moves when parent mode ends.
  const footer = isParentMode && member.role === 'child' && <ParentModeBanner />;
  return (
    <ScrollScreen header={<BackHeader title={t('common.today')} />} footer={footer}>
      <MemberBanner overview={getMemberOverview(records, member, today)} />
      <MemberLinks memberId={memberId} />
      <FolderSections
        groups={groups}
        renderItems={(items) =>
          items.map((item) => <MissionRow key={item.missionId} member={member} {...item} />)
        }
      />
      {groups.length === 0 && (
        <EmptyState icon={Sun} title={t('today.emptyTitle')} message={t('today.emptyMessage')}>
          <CreationButtons kind="mission" />
        </EmptyState>
      )}
      <Button
        isCompact
        variant="plain"
        icon={Sparkles}
        title={t('extraMission.title')}
        onPress={() => navigation.navigate('ExtraMission', { memberId })}
      />
    </ScrollScreen>
  );
}
