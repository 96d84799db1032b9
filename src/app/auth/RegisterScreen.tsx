import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartRegistrationMutation } from '@/api/generated';
import { ConsentNotice } from '@/app/legal/ConsentNotice';
import { registrationSchema } from '@/lib/auth/schemas';

import { AuthScreen } from './AuthScreen';
import { CredentialFields } from './CredentialFields';
import { NEW_EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './fieldProps';
import { useAuthForm } from './useAuthForm';

export function RegisterScreen({ route }: StaticScreenProps<{ email: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const [startRegistration] = useStartRegistrationMutation();
  const form = useAuthForm({
    schema: registrationSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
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
      <CredentialFields
        form={form}
        emailProps={NEW_EMAIL_FIELD_PROPS}
        passwordProps={NEW_PASSWORD_FIELD_PROPS}
      />
      <ConsentNotice />
    </AuthScreen>
  );
}
