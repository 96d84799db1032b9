import { useAppSelector } from '@/hooks/useAppSelector';
import { selectExpiredAccount } from '@/store/session/selectors';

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
  return useAppSelector(selectExpiredAccount) === null;
}

export const AUTH_SCREENS = {
  Welcome: { screen: WelcomeScreen, if: useIsWelcomeEnabled },
  SignIn: SignInScreen,
  Register: RegisterScreen,
  CodeEntry: CodeEntryScreen,
  ResetRequest: ResetRequestScreen,
  PasswordReset: PasswordResetScreen,
};

/** Any code check can end in a lockout, whether or not the user is signed in. */
export const LOCKOUT_SCREENS = { Lockout: LockoutScreen };

export const ONBOARDING_SCREENS = { Onboarding: OnboardingScreen };
