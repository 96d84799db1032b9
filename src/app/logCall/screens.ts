import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { LogCallScreen } from './LogCallScreen';

export const LOG_CALL_SCREENS = { LogCall: { screen: LogCallScreen, options: TASK_OPTIONS } };
