import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartPasswordResetMutation } from '@/api/generated';
import { FormTextField } from '@/components/forms/FormTextField';
import { resetRequestSchema } from '@/lib/auth/schemas';

import { AuthScreen } from './AuthScreen';
import { EMAIL_FIELD_PROPS } from './fieldProps';
import { useAuthForm } from './useAuthForm';

export function ResetRequestScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const navigation = useNavigation();
  const [startPasswordReset] = useStartPasswordResetMutation();
  const form = useAuthForm({
    schema: resetRequestSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      const challenge = await startPasswordReset({ passwordResetRequest: { email } }).unwrap();
      navigation.navigate('PasswordReset', { challengeId: challenge.challenge_id, email });
    },
  });

  return (
    <AuthScreen
      icon="key"
      title="Reset your password"
      description="We'll email you a code. Nothing in your logbook changes or is lost."
      submitLabel="Send code"
      form={form}
    >
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}
