import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { SupportRequestScreen } from './request/SupportRequestScreen';
import { SupportThreadScreen } from './thread/SupportThreadScreen';

export const SUPPORT_SCREENS = {
  SupportRequest: { screen: SupportRequestScreen, options: TASK_OPTIONS },
  SupportThread: SupportThreadScreen,
};
