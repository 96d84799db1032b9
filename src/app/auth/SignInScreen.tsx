import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useStartSignInMutation } from '@/api/generated';
import { useAppSelector } from '@/hooks/useAppSelector';
import { signInSchema } from '@/lib/auth/schemas';
import { selectExpiredAccount } from '@/store/session/selectors';

import { AuthScreen } from './AuthScreen';
import { CredentialFields } from './CredentialFields';
import { EraseLogbookPrompt } from './EraseLogbookPrompt';
import { ExpiredAccountBanner } from './ExpiredAccountBanner';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from './fieldProps';
import { LinkPrompt } from './LinkPrompt';
import { useAuthForm } from './useAuthForm';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const expiredAccount = useAppSelector(selectExpiredAccount);
  const [startSignIn] = useStartSignInMutation();
  const form = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
    onSubmit: async (credentials) => {
      const challenge = await startSignIn({ credentials }).unwrap();
      navigation.navigate('CodeEntry', { challengeId: challenge.challenge_id, email: credentials.email });
    },
  });
  const email = useWatch({ control: form.control, name: 'email' });

  return (
    <AuthScreen
      icon="lock-open"
      title="Welcome back"
      description="Your password first, then an emailed code."
      submitLabel="Continue"
      form={form}
    >
      {expiredAccount && <ExpiredAccountBanner account={expiredAccount} />}
      <CredentialFields
        form={form}
        emailProps={EMAIL_FIELD_PROPS}
        passwordProps={CURRENT_PASSWORD_FIELD_PROPS}
      />
      <LinkPrompt
        prompt="Forgot it?"
        label="Reset your password"
        onPress={() => navigation.navigate('ResetRequest', { email })}
      />
      <LinkPrompt
        prompt="New here?"
        label="Create an account"
        onPress={() => navigation.navigate('Register')}
      />
      {expiredAccount && <EraseLogbookPrompt account={expiredAccount} />}
    </AuthScreen>
  );
}
