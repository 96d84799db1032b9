import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `noPasscode` means that the device has no screen lock, so it cannot authenticate anyone. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export type DeviceAuthenticationService = {
  /** Shows the system's biometric prompt, which falls back to the device passcode. Never rejects. */
  authenticateOwner: (promptMessage: string) => Promise<AuthenticationResult>;
};

const CANCELLATION_ERRORS = new Set(['user_cancel', 'system_cancel', 'app_cancel']);

export const deviceAuthentication: DeviceAuthenticationService = {
  async authenticateOwner(promptMessage) {
    try {
      // isEnrolledAsync covers only biometrics, and is false on a device that has just a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
        return 'noPasscode';
      }
      const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (result.success) {
        return 'success';
      }
      return CANCELLATION_ERRORS.has(result.error) ? 'cancelled' : 'failed';
    } catch {
      return 'failed';
    }
  },
};
