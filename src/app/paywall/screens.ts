import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { PaywallScreen } from './PaywallScreen';

export const PAYWALL_SCREENS = { Paywall: { screen: PaywallScreen, options: TASK_OPTIONS } };
