import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ANALYTICS_SCREENS } from '@/app/analytics/screens';
import { AUTH_SCREENS, LOCKOUT_SCREENS, ONBOARDING_SCREENS } from '@/app/auth/screens';
import { CALLS_SCREENS } from '@/app/calls/screens';
import { CHECK_IN_SCREENS } from '@/app/checkIn/screens';
import { COMMUNITIES_SCREENS } from '@/app/communities/screens';
import { COMPANION_SCREENS } from '@/app/companion/screens';
import { CRISIS_SCREENS } from '@/app/crisis/screens';
import { FOLLOW_UP_SCREENS } from '@/app/followUps/screens';
import { JOURNAL_SCREENS } from '@/app/journal/screens';
import { LEGAL_SCREENS } from '@/app/legal/screens';
import { LOG_CALL_SCREENS } from '@/app/logCall/screens';
import { PAYWALL_SCREENS } from '@/app/paywall/screens';
import { RECAP_SCREENS } from '@/app/recaps/screens';
import { SETTINGS_SCREENS } from '@/app/settings/screens';
import { SHARING_SCREENS } from '@/app/sharing/screens';
import { SHIFTS_SCREENS } from '@/app/shifts/screens';
import { SKILLS_SCREENS } from '@/app/skills/screens';
import { STARTUP_SCREENS } from '@/app/startup/screens';
import { SUPPORT_SCREENS } from '@/app/support/screens';
import { WELLNESS_SCREENS } from '@/app/wellness/screens';

import { createGroupCondition } from './screenGroups';
import { Tabs } from './Tabs';

/** The first screen whose conditions hold is the initial route, so the unconditional group is last. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    Startup: { screens: STARTUP_SCREENS },
    SignedOut: { if: createGroupCondition('SignedOut'), screens: AUTH_SCREENS },
    Onboarding: { if: createGroupCondition('Onboarding'), screens: ONBOARDING_SCREENS },
    SignedIn: {
      if: createGroupCondition('SignedIn'),
      screens: {
        Tabs,
        ...ANALYTICS_SCREENS,
        ...CALLS_SCREENS,
        ...CHECK_IN_SCREENS,
        ...COMMUNITIES_SCREENS,
        ...COMPANION_SCREENS,
        ...FOLLOW_UP_SCREENS,
        ...JOURNAL_SCREENS,
        ...LOG_CALL_SCREENS,
        ...PAYWALL_SCREENS,
        ...RECAP_SCREENS,
        ...SETTINGS_SCREENS,
        ...SHARING_SCREENS,
        ...SHIFTS_SCREENS,
        ...SKILLS_SCREENS,
        ...SUPPORT_SCREENS,
        ...WELLNESS_SCREENS,
      },
    },
    Public: { screens: { ...CRISIS_SCREENS, ...LEGAL_SCREENS, ...LOCKOUT_SCREENS } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStackType {}
}
