import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CallsScreen } from '@/app/calls/CallsScreen';
import { CrewScreen } from '@/app/crew/CrewScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { ShiftsScreen } from '@/app/shifts/ShiftsScreen';
import { WellnessScreen } from '@/app/wellness/WellnessScreen';

import { NotificationTapHandler } from './NotificationTapHandler';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <NotificationTapHandler>{children}</NotificationTapHandler>,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Calls: CallsScreen,
    Wellness: WellnessScreen,
    Shifts: ShiftsScreen,
    Crew: CrewScreen,
  },
});
