import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Alert, Platform } from 'react-native';

import type { Plan } from '@/lib/billing/plans';
import type { BillingService, EntitlementClient } from '@/services/billing';

import { issueSandboxReceipt, TRIAL_DAY_COUNT } from './sandboxReceipt';

const PLANS: Plan[] = [
  { id: 'annual', price: '$39.99', trialDayCount: TRIAL_DAY_COUNT },
  { id: 'monthly', price: '$4.99', trialDayCount: 0 },
];

/** Like a store's purchase history, the receipt belongs to the phone and outlives a sign-out. */
const RECEIPT_KEY = 'sandboxReceipt';

/** Returns null on a phone, where the outcome is chosen in a dialog. */
function readBrowserOutcome(): string | null {
  return Platform.OS === 'web' ? (localStorage.getItem('sandboxOutcome') ?? 'succeed') : null;
}

async function getPlans(): Promise<Plan[]> {
  switch (readBrowserOutcome()) {
    case 'plans-pending':
      return new Promise(() => {});
    case 'plans-fail':
      throw new Error('The sandbox failed to load the plans: sandboxOutcome=plans-fail');
    case 'plans-empty':
      return [];
    default:
      return PLANS;
  }
}

/** Stands in for the store's payment sheet. Resolves with `succeed`, `cancel`, `fail` or `expire`. */
async function chooseOutcome(): Promise<string> {
  const browserOutcome = readBrowserOutcome();
  if (browserOutcome !== null) {
    return browserOutcome;
  }
  return new Promise((resolve) => {
    // Android shows only three buttons, so there the alert is cancelled by dismissing it.
    Alert.alert(
      'Sandbox purchase',
      'Nothing is charged.',
      [
        { text: 'Fail', onPress: () => resolve('fail') },
        { text: 'Expire in a minute', onPress: () => resolve('expire') },
        { text: 'Succeed', onPress: () => resolve('succeed') },
        { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      ],
      { cancelable: true, onDismiss: () => resolve('cancel') },
    );
  });
}

export function createSandboxBilling({ fetchEntitlement, redeemReceipt }: EntitlementClient): BillingService {
  return {
    getPlans,
    getEntitlement: fetchEntitlement,

    async purchase(planId) {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') {
        return null;
      }
      if (outcome === 'fail') {
        throw new Error(`The sandbox declined planId=${planId}`);
      }
      const hasTrial = planId === 'annual' && (await fetchEntitlement()).is_trial_available;
      const purchase = { subscriptionId: randomUUID(), planId, hasTrial, isShortLived: outcome === 'expire' };
      const receipt = issueSandboxReceipt(purchase, new Date());
      await AsyncStorage.setItem(RECEIPT_KEY, receipt);
      return redeemReceipt(receipt);
    },

    async restore() {
      const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
      return receipt === null ? fetchEntitlement() : redeemReceipt(receipt);
    },
  };
}
