import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ParentModeGuard } from '../components/parentMode/ParentModeGuard';
import { useAppState } from '../contexts/StoreContext';
import { DataScreen } from '../screens/backup/DataScreen';
import { ForgotCodeScreen } from '../screens/backup/ForgotCodeScreen';
import { ImportScreen } from '../screens/backup/ImportScreen';
import { MemberCalendarScreen } from '../screens/calendar/MemberCalendarScreen';
import { LoadFailureScreen } from '../screens/failure/LoadFailureScreen';
import { FolderEditorScreen } from '../screens/folders/FolderEditorScreen';
import { FolderListScreen } from '../screens/folders/FolderListScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MemberEditorScreen } from '../screens/members/MemberEditorScreen';
import { MemberListScreen } from '../screens/members/MemberListScreen';
import { MemberTodayScreen } from '../screens/members/MemberTodayScreen';
import { ExtraMissionScreen } from '../screens/missions/ExtraMissionScreen';
import { MissionEditorScreen } from '../screens/missions/MissionEditorScreen';
import { MissionListScreen } from '../screens/missions/MissionListScreen';
import { FirstMemberScreen } from '../screens/onboarding/FirstMemberScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { DailyReviewScreen } from '../screens/review/DailyReviewScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import { ChangeCodeScreen } from '../screens/settings/ChangeCodeScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { WishEditorScreen } from '../screens/wishes/WishEditorScreen';
import { WishListScreen } from '../screens/wishes/WishListScreen';
import type { AppState } from '../store/types';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './types';

type Stage = 'loadFailure' | 'codeCreation' | 'onboarding' | 'main';

const Stack = createStackNavigator<StackRoutes>();

function selectStage({ loadStatus, settings, isOnboarding }: AppState): Stage {
  if (loadStatus === 'failed') return 'loadFailure';
  if (!settings) return 'codeCreation';
  return isOnboarding ? 'onboarding' : 'main';
}

function renderGuard({ children }: { children: ReactNode }): ReactElement {
  return <ParentModeGuard>{children}</ParentModeGuard>;
}

export function RootStack(): ReactNode {
  const stage = useAppState(selectStage);
  const animation = useReducedMotion() ? 'fade' : undefined;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {stage === 'loadFailure' && <Stack.Screen name="LoadFailure" component={LoadFailureScreen} />}
      {stage === 'codeCreation' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'onboarding' && (
        <Stack.Screen
          name="FirstMember"
          component={FirstMemberScreen}
          layout={({ children }) => <ParentModeGuard isRoot>{children}</ParentModeGuard>}
        />
      )}
      {stage === 'main' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="MemberToday" component={MemberTodayScreen} />
          <Stack.Screen name="Calendar" component={MemberCalendarScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="DailyReview" component={DailyReviewScreen} />
          <Stack.Group screenLayout={renderGuard}>
            <Stack.Screen name="MemberList" component={MemberListScreen} />
            <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
            <Stack.Screen name="MissionList" component={MissionListScreen} />
            <Stack.Screen name="MissionEditor" component={MissionEditorScreen} />
            <Stack.Screen name="ExtraMission" component={ExtraMissionScreen} />
            <Stack.Screen name="WishList" component={WishListScreen} />
            <Stack.Screen name="WishEditor" component={WishEditorScreen} />
            <Stack.Screen name="FolderList" component={FolderListScreen} />
            <Stack.Screen name="FolderEditor" component={FolderEditorScreen} />
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="Templates" component={TemplatesScreen} />
            <Stack.Screen name="Settings" component={AppSettingsScreen} />
            <Stack.Screen name="ChangeCode" component={ChangeCodeScreen} />
            <Stack.Screen name="Data" component={DataScreen} />
          </Stack.Group>
        </>
      )}
      {(stage === 'onboarding' || stage === 'main') && (
        // The key removes these routes from the stack when the stage changes.
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="Import" component={ImportScreen} layout={renderGuard} />
          <Stack.Screen name="ForgotCode" component={ForgotCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
