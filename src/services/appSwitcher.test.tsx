import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAppSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it('hides the preview with the function that the platform implements', async () => {
  const expectedFunction = Platform.select({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync,
  });

  await deviceAppSwitcher.hidePreview();

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
