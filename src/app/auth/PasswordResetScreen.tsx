import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCompletePasswordResetMutation } from '@/api/generated';
import { Banner } from '@/components/feedback/Banner';
import { FormTextField } from '@/components/forms/FormTextField';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { passwordResetSchema } from '@/lib/auth/schemas';
import { completeSignIn } from '@/store/session/thunks';

import { AuthScreen } from './AuthScreen';
import { CodeSentMessage } from './CodeSentMessage';
import { NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps';
import { getDeviceName } from './getDeviceName';
import { ResendPrompt } from './ResendPrompt';
import { useAuthForm } from './useAuthForm';

type PasswordResetScreenProps = StaticScreenProps<{ challengeId: string; email: string }>;

export function PasswordResetScreen({ route }: PasswordResetScreenProps): ReactElement {
  const { challengeId, email } = route.params;
  const dispatch = useAppDispatch();
  const [completePasswordReset] = useCompletePasswordResetMutation();
  const form = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', new_password: '' },
    onSubmit: async (values) => {
      const session = await completePasswordReset({
        passwordReset: { ...values, challenge_id: challengeId, device_name: getDeviceName() },
      }).unwrap();
      await dispatch(completeSignIn(session));
    },
  });

  return (
    <AuthScreen
      icon="mail-unread"
      title="Choose a new password"
      description={
        <CodeSentMessage introduction="If the address has an account, we sent a code to" email={email} />
      }
      submitLabel="Save and sign in"
      form={form}
    >
      <FormTextField
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="code"
        label="Reset code"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <ResendPrompt challengeId={challengeId} />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="new_password"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Banner
        icon="phone-portrait-outline"
        color="textSecondary"
        title="Your other devices will be signed out"
      />
    </AuthScreen>
  );
}
