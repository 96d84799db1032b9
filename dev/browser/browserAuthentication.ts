import type { DeviceAuthenticationService } from '@/services/deviceAuthentication';

/**
 * A confirmation dialog stands in for the biometric prompt. To simulate a phone without a passcode, set
 * `passcode` to `none` in localStorage.
 */
export const browserAuthentication: DeviceAuthenticationService = {
  async authenticateOwner(promptMessage) {
    if (localStorage.getItem('passcode') === 'none') {
      return 'noPasscode';
    }
    return confirm(promptMessage) ? 'success' : 'cancelled';
  },
};
