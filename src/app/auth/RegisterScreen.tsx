import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartRegistrationMutation } from '@/api/generated';
import { ConsentNotice } from '@/app/legal/ConsentNotice';
import { FormTextField } from '@/components/FormTextField';
import { registrationSchema } from '@/lib/auth/schemas';

import { AuthScreen } from './AuthScreen';
import { NEW_EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS, NEXT_KEY_PROPS } from './fieldProps';
import { useAuthForm } from './useAuthForm';

export function RegisterScreen(): ReactElement {
  const navigation = useNavigation();
  const [startRegistration] = useStartRegistrationMutation();
  const form = useAuthForm({
    schema: registrationSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (registration) => {
      const challenge = await startRegistration({ registration }).unwrap();
      navigation.navigate('CodeEntry', {
        challengeId: challenge.challenge_id,
        email: registration.email,
        isRegistration: true,
      });
    },
  });

  return (
    <AuthScreen
      icon="person-add"
      title="Create your account"
      description="It belongs to you, not to your agency or school."
      submitLabel="Continue"
      form={form}
    >
      <FormTextField
        {...NEW_EMAIL_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="email"
        label="Email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <ConsentNotice />
    </AuthScreen>
  );
}
