import { SHEET_OPTIONS } from '@/app/navigation/screenOptions';

import { FollowUpScreen } from './FollowUpScreen';

export const FOLLOW_UP_SCREENS = { FollowUp: { screen: FollowUpScreen, options: SHEET_OPTIONS } };
