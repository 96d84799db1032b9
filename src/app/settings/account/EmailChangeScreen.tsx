import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartEmailChangeMutation } from '@/api/generated';
import { AuthScreen } from '@/app/auth/AuthScreen';
import { CredentialFields } from '@/app/auth/CredentialFields';
import { CURRENT_PASSWORD_FIELD_PROPS, NEW_EMAIL_FIELD_PROPS } from '@/app/auth/fieldProps';
import { useAuthForm } from '@/app/auth/useAuthForm';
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
      <CredentialFields
        form={form}
        emailProps={{ ...NEW_EMAIL_FIELD_PROPS, label: 'New email' }}
        passwordProps={CURRENT_PASSWORD_FIELD_PROPS}
      />
    </AuthScreen>
  );
}
