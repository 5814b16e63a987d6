import Coins from 'lucide-react-native/icons/coins';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { CollectionEmptyState } from '../../components/CollectionEmptyState';
import { FolderSections } from '../../components/FolderSections';
import { Grid } from '../../components/Grid';
import { RootHeader } from '../../components/layout/Header';
import { ScrollScreen } from '../../components/layout/Screen';
import { useLocale } from '../../contexts/LocaleContext';
import { useRecords } from '../../contexts/RecordsContext';
import { useAppState } from '../../contexts/StoreContext';
import { findLiveById, getBalance, getMembers, getWishAvailabilityGroups } from '../../domain';
import { MemberPicker } from './components/MemberPicker';
import { WishTile } from './components/WishTile';

export function WishesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const records = useRecords();
  const selectedMemberId = useAppState((state) => state.settings?.selectedMemberId);
  const members = useMemo(() => getMembers(records), [records]);
  const member = findLiveById(records.members, selectedMemberId) ?? members[0];
  const headerProps = { title: t('collections.wishes'), subtitle: t('wishes.subtitle') };

  if (!member) {
    return (
      <ScrollScreen width="grid" header={<RootHeader {...headerProps} />}>
        <CollectionEmptyState name="members" />
      </ScrollScreen>
    );
  }

  const balance = getBalance(records, member.id);
  const groups = getWishAvailabilityGroups(records, member.id);
  const balanceBadge = (
    <View
      accessible
      role="img"
      aria-label={t('wishes.balanceLabel', { name: member.name, count: balance })}
    >
      <Badge isLarge icon={Coins} text={formatNumber(balance)} />
    </View>
  );

  return (
    <ScrollScreen width="grid" header={<RootHeader {...headerProps} accessory={balanceBadge} />}>
      <MemberPicker members={members} selectedMember={member} />
      <FolderSections
        groups={groups}
        renderItems={(items) => (
          <Grid minColumnWidth={120} maxColumnCount={4}>
            {items.map((item) => (
              <WishTile key={item.wish.id} memberId={member.id} {...item} />
            ))}
          </Grid>
        )}
      />
      {groups.length === 0 && <CollectionEmptyState name="wishes" />}
    </ScrollScreen>
  );
}
