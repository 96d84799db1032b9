import type { ColorName } from './colors';
import type { IconName } from './icons';

export type TabName = 'Home' | 'Calls' | 'Wellness' | 'Shifts' | 'Crew';

type TabAppearance = { color: ColorName; icon: IconName; selectedIcon: IconName };

export const TABS: Record<TabName, TabAppearance> = {
  Home: { color: 'home', icon: 'home-outline', selectedIcon: 'home' },
  Calls: { color: 'calls', icon: 'pulse-outline', selectedIcon: 'pulse' },
  Wellness: { color: 'wellness', icon: 'leaf-outline', selectedIcon: 'leaf' },
  Shifts: { color: 'shifts', icon: 'calendar-outline', selectedIcon: 'calendar' },
  Crew: { color: 'crew', icon: 'people-outline', selectedIcon: 'people' },
};
