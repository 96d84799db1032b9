import Constants from 'expo-constants';

import { MAX_TEXT_LENGTHS } from '@/constants/limits';

/** Names this session in the user's list of signed-in devices. A long name must not fail the sign-in. */
export function getDeviceName(): string | null {
  return Constants.deviceName?.slice(0, MAX_TEXT_LENGTHS.label) ?? null;
}
