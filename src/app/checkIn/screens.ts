import { SHEET_OPTIONS } from '@/app/navigation/screenOptions';

import { CheckInScreen } from './CheckInScreen';

export const CHECK_IN_SCREENS = { CheckIn: { screen: CheckInScreen, options: SHEET_OPTIONS } };
