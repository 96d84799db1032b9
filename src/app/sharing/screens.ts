import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { SharedCallScreen } from './post/SharedCallScreen';
import { SharePreviewScreen } from './preview/SharePreviewScreen';

export const SHARING_SCREENS = {
  SharePreview: { screen: SharePreviewScreen, options: TASK_OPTIONS },
  SharedCall: SharedCallScreen,
};
