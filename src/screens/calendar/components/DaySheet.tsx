import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissionRow } from '../../../components/activity/MissionRow';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { getColumnStyle, TOAST_CLEARANCE } from '../../../components/layout/contentStyles';
import { useLocale } from '../../../contexts/LocaleContext';
import { useRecords } from '../../../contexts/RecordsContext';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { getDayMissionGroups, type Member } from '../../../domain';
import { useIsParentMode, useToday } from '../../../hooks/storeSelectors';
import { useBackButton } from '../../../hooks/useBackButton';
import { radii, spacing, type Theme } from '../../../theme';

interface DaySheetProps {
  member: Member;
  day: string;
  onClose(): void;
}

// By default these views hide their children from screen readers, under an English label.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} {...NOT_ACCESSIBLE} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

export function DaySheet({ member, day, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { formatDay } = useLocale();
  const today = useToday();
  const isParentMode = useIsParentMode();
  const missions = getDayMissionGroups(useRecords(), member, day).flatMap(({ items }) => items);
  const sheetRef = useRef<BottomSheet>(null);

  // The library does not handle Android's back button.
  useBackButton(() => sheetRef.current?.close());

  function getHint(): string {
    if (missions.length === 0) return t('calendar.noMissions');
    if (isParentMode) return t('parentMode.banner');
    return day < today ? t('calendar.backdateHint') : t('calendar.todayHint');
  }

  return (
    // The default handle and background have English-only accessibility labels.
    <BottomSheet
      ref={sheetRef}
      {...NOT_ACCESSIBLE}
      enablePanDownToClose
      topInset={insets.top + spacing.xxl}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={null}
      onClose={onClose}
      style={styles.sheet}
    >
      <BottomSheetScrollView>
        <View
          style={[
            getColumnStyle('list'),
            styles.content,
            { paddingBottom: TOAST_CLEARANCE + insets.bottom },
          ]}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText variant="heading" role="heading">
              {formatDay(day, today)}
            </AppText>
            <IconButton
              icon={X}
              color="text"
              label={t('common.close')}
              onPress={() => sheetRef.current?.close()}
            />
          </View>
          <AppText variant="caption" color="secondaryText">
            {getHint()}
          </AppText>
          {missions.map((item) => (
            <MissionRow key={item.missionId} member={member} day={day} {...item} />
          ))}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    sheet: {
      overflow: 'hidden',
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: colors.background,
    },
    content: { gap: spacing.xs, paddingTop: 10 },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      borderRadius: radii.full,
      backgroundColor: colors.border,
    },
  });
}
