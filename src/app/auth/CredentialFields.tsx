import type { ReactElement } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import type { TextFieldProps } from '@/components/forms/TextField';

import { NEXT_KEY_PROPS } from './fieldProps';
import type { AuthForm } from './useAuthForm';

type CredentialFieldsProps = {
  form: AuthForm<{ email: string; password: string }>;
  emailProps: Partial<TextFieldProps>;
  passwordProps: Partial<TextFieldProps>;
};

export function CredentialFields({ form, emailProps, passwordProps }: CredentialFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        onSubmitEditing={() => form.setFocus('password')}
        {...NEXT_KEY_PROPS}
        {...emailProps}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...passwordProps}
      />
    </>
  );
}
