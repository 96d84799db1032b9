import type { AuthenticationResult } from '@/services/deviceAuthentication';

const ERROR_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  failed: "Your phone couldn't confirm it's you. Wait a moment, then try again.",
  noPasscode: "App lock needs a passcode. Set one in your phone's settings first.",
};

export function getAuthenticationError(result: AuthenticationResult | undefined): string | undefined {
  return result && ERROR_MESSAGES[result];
}
