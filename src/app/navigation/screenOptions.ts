import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// Neither preset is a native modal, which iOS would draw above SheetHost and ToastHost.

/** A full-screen task that slides up and has a close button. */
export const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
};

/** A route that renders a SheetPanel above the previous screen. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
