import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Folder } from '../domain';

export type TabRoutes = {
  Members: undefined;
  Wishes: undefined;
  Goals: undefined;
  Parents: undefined;
};

/** An editor creates a record when `id` is absent. */
type EditorParams = { id?: string };

export type StackRoutes = {
  LoadFailure: undefined;
  Welcome: undefined;
  FirstMember: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MemberToday: { memberId: string };
  Calendar: { memberId: string };
  History: { memberId: string };
  DailyReview: undefined;
  ForgotCode: undefined;
  MemberList: undefined;
  MemberEditor: EditorParams;
  MissionList: undefined;
  MissionEditor: EditorParams;
  ExtraMission: { memberId: string };
  WishList: undefined;
  WishEditor: EditorParams;
  FolderList: undefined;
  FolderEditor: EditorParams & { kind: Folder['kind'] };
  GoalEditor: EditorParams;
  Templates: { kind: Folder['kind'] };
  Settings: undefined;
  ChangeCode: undefined;
  Data: undefined;
  Import: { uri: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
