import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartEmailChangeMutation } from '@/api/generated';
import { AuthScreen } from '@/app/auth/AuthScreen';
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_EMAIL_FIELD_PROPS, NEXT_KEY_PROPS } from '@/app/auth/fieldProps';
import { useAuthForm } from '@/app/auth/useAuthForm';
import { FormTextField } from '@/components/FormTextField';
import { useAppSelector } from '@/hooks/useAppSelector';
import { createEmailChangeSchema } from '@/lib/auth/schemas';
import { selectUser } from '@/store/session/selectors';

export function EmailChangeScreen(): ReactElement {
  const navigation = useNavigation();
  const currentEmail = useAppSelector(selectUser)?.email ?? '';
  const [startEmailChange] = useStartEmailChangeMutation();
  const form = useAuthForm({
    schema: createEmailChangeSchema(currentEmail),
    defaultValues: { email: '', password: '' },
    onSubmit: async (emailChangeRequest) => {
      const challenge = await startEmailChange({ emailChangeRequest }).unwrap();
      navigation.navigate('EmailChangeCode', {
        challengeId: challenge.challenge_id,
        email: emailChangeRequest.email,
      });
    },
  });

  return (
    <AuthScreen
      icon="mail"
      title="Change your email"
      description={`The new address gets a code, and ${currentEmail} gets a notice.`}
      submitLabel="Send code"
      form={form}
    >
      <FormTextField
        {...NEW_EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        label="New email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}
