import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { CrisisResourcesScreen } from './CrisisResourcesScreen';

export const CRISIS_SCREENS = {
  CrisisResources: { screen: CrisisResourcesScreen, options: TASK_OPTIONS },
};
