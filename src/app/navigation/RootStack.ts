import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CRISIS_SCREENS } from '@/app/crisis/screens';

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Public: { screens: CRISIS_SCREENS },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStackType {}
}
