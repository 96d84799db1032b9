import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Acts natively, because the system can take its snapshot before JavaScript has rendered a cover. */
export type AppSwitcherService = {
  hidePreview: () => Promise<void>;
  showPreview: () => Promise<void>;
};

const MAX_BLUR_INTENSITY = 1;

const iosAppSwitcher: AppSwitcherService = {
  hidePreview: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  showPreview: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
};

/** Sets FLAG_SECURE, which also blocks screenshots. */
const androidAppSwitcher: AppSwitcherService = {
  hidePreview: () => ScreenCapture.preventScreenCaptureAsync(),
  showPreview: () => ScreenCapture.allowScreenCaptureAsync(),
};

export const deviceAppSwitcher = Platform.OS === 'ios' ? iosAppSwitcher : androidAppSwitcher;
