import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { BlockedUsersScreen } from './BlockedUsersScreen';
import { CommunityScreen } from './CommunityScreen';
import { CreateCommunityScreen } from './CreateCommunityScreen';
import { JoinCommunityScreen } from './JoinCommunityScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { CommunitySettingsScreen } from './settings/CommunitySettingsScreen';

export const COMMUNITIES_SCREENS = {
  Community: CommunityScreen,
  CommunitySettings: CommunitySettingsScreen,
  CommunityReports: ReportsScreen,
  CreateCommunity: { screen: CreateCommunityScreen, options: TASK_OPTIONS },
  JoinCommunity: { screen: JoinCommunityScreen, options: TASK_OPTIONS },
  BlockedUsers: BlockedUsersScreen,
};
