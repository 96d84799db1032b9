import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CRISIS_SCREENS } from '@/app/crisis/screens';

import { LockScreen } from './LockScreen';

/** Separate from RootStack, so that Crisis Resources opens without uncovering or changing the app's routes. */
export const LockNavigator = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Lock: LockScreen, ...CRISIS_SCREENS },
}).getComponent();
