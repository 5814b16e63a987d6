import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import Shield from 'lucide-react-native/icons/shield';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ParentModeGuard } from '../components/parentMode/ParentModeGuard';
import { useTheme } from '../contexts/ThemeContext';
import { usePendingCount } from '../hooks/storeSelectors';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { ParentHomeScreen } from '../screens/parent/ParentHomeScreen';
import { WishesScreen } from '../screens/wishes/WishesScreen';
import { typography } from '../theme';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

function createTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Glyph color={color} />,
  };
}

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pendingCount = usePendingCount();
  const { fontFamily, fontSize, lineHeight } = typography.overline;
  const badgeOptions = pendingCount > 0 && {
    tabBarBadge: pendingCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : pendingCount,
    tabBarAccessibilityLabel: t('tabs.parentsWithCount', { count: pendingCount }),
  };

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontFamily, fontSize, lineHeight },
        tabBarBadgeStyle: { fontFamily, fontSize: 11, color: colors.onPrimary, end: -10 },
      }}
    >
      <Tabs.Screen
        name="Members"
        component={MembersScreen}
        options={createTabOptions(t('collections.members'), Users)}
      />
      <Tabs.Screen
        name="Wishes"
        component={WishesScreen}
        options={createTabOptions(t('collections.wishes'), Gift)}
      />
      <Tabs.Screen
        name="Goals"
        component={GoalsScreen}
        options={createTabOptions(t('collections.goals'), Thermometer)}
      />
      <Tabs.Screen
        name="Parents"
        component={ParentHomeScreen}
        layout={({ children }) => <ParentModeGuard isRoot>{children}</ParentModeGuard>}
        options={{ ...createTabOptions(t('tabs.parents'), Shield), ...badgeOptions }}
      />
    </Tabs.Navigator>
  );
}
