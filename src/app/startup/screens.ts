import { createGroupCondition } from '@/app/navigation/screenGroups';

import { LoadingScreen } from './LoadingScreen';
import { MissingKeyScreen } from './MissingKeyScreen';
import { StorageErrorScreen } from './StorageErrorScreen';

export const STARTUP_SCREENS = {
  Loading: { screen: LoadingScreen, if: createGroupCondition('Loading') },
  StorageError: { screen: StorageErrorScreen, if: createGroupCondition('StorageError') },
  MissingKey: { screen: MissingKeyScreen, if: createGroupCondition('MissingKey') },
};
