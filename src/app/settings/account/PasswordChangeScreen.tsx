import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useChangePasswordMutation } from '@/api/generated';
import { AuthScreen } from '@/app/auth/AuthScreen';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_KEY_PROPS,
} from '@/app/auth/fieldProps';
import { useAuthForm } from '@/app/auth/useAuthForm';
import { FormTextField } from '@/components/forms/FormTextField';
import { useToast } from '@/hooks/useToast';
import { passwordChangeSchema } from '@/lib/auth/schemas';

export function PasswordChangeScreen(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useAuthForm({
    schema: passwordChangeSchema,
    defaultValues: { password: '', new_password: '' },
    onSubmit: async (passwordChange) => {
      await changePassword({ passwordChange }).unwrap();
      showToast('Password changed');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <AuthScreen
      icon="key"
      title="Change your password"
      description="Your other devices will be signed out. This one stays signed in."
      submitLabel="Change password"
      form={form}
    >
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        {...NEXT_KEY_PROPS}
        control={form.control}
        name="password"
        label="Current password"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="new_password"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </AuthScreen>
  );
}
