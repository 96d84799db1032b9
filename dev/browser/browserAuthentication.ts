import type { DeviceAuthenticationService } from '@/services/deviceAuthentication';

/** A confirmation dialog stands in for the biometric prompt. */
export const browserAuthentication: DeviceAuthenticationService = {
  authenticateOwner: async (promptMessage) => (confirm(promptMessage) ? 'success' : 'cancelled'),
};
