import { useAppSelector } from '@/hooks/useAppSelector';
import { selectExpiredEmail } from '@/store/session/selectors';

import { CodeEntryScreen } from './CodeEntryScreen';
import { LockoutScreen } from './LockoutScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetRequestScreen } from './ResetRequestScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** Without Welcome, an expired session opens at SignIn. */
function useIsWelcomeEnabled(): boolean {
  return useAppSelector(selectExpiredEmail) === null;
}

export const AUTH_SCREENS = {
  Welcome: { screen: WelcomeScreen, if: useIsWelcomeEnabled },
  SignIn: SignInScreen,
  Register: RegisterScreen,
  CodeEntry: CodeEntryScreen,
  Lockout: LockoutScreen,
  ResetRequest: ResetRequestScreen,
  PasswordReset: PasswordResetScreen,
};

export const ONBOARDING_SCREENS = { Onboarding: OnboardingScreen };
