import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { CallDetailScreen } from './CallDetailScreen';
import { ReflectionScreen } from './ReflectionScreen';

export const CALLS_SCREENS = {
  CallDetail: CallDetailScreen,
  Reflection: { screen: ReflectionScreen, options: TASK_OPTIONS },
};
