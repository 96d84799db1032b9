import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CallsScreen } from '@/app/calls/CallsScreen';
import { HomeScreen } from '@/app/home/HomeScreen';

import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Calls: CallsScreen,
  },
});
