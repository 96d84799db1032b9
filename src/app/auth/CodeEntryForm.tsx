import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { CodeField } from '@/components/forms/CodeField';
import { CODE_LENGTH } from '@/lib/auth/codes';
import { codeEntrySchema } from '@/lib/auth/schemas';

import { AuthScreen } from './AuthScreen';
import { CodeSentMessage } from './CodeSentMessage';
import { ResendPrompt } from './ResendPrompt';
import { useAuthForm } from './useAuthForm';

type CodeEntryFormProps = {
  challengeId: string;
  email: string;
  submitLabel: string;
  /** Rejects with the request's error when the server refuses the code. */
  onSubmit: (code: string) => Promise<void>;
};

export function CodeEntryForm({
  challengeId,
  email,
  submitLabel,
  onSubmit,
}: CodeEntryFormProps): ReactElement {
  const form = useAuthForm({
    schema: codeEntrySchema,
    defaultValues: { code: '' },
    // A code that is still being retyped is not an error.
    reValidateMode: 'onSubmit',
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <AuthScreen
      icon="mail-unread"
      title="Check your email"
      description={<CodeSentMessage introduction={`We sent a ${CODE_LENGTH}-digit code to`} email={email} />}
      submitLabel={submitLabel}
      form={form}
    >
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChange={(code) => {
              form.clearErrors();
              field.onChange(code);
            }}
            onComplete={form.submitForm}
          />
        )}
      />
      <ResendPrompt challengeId={challengeId} onSent={form.resetForm} />
    </AuthScreen>
  );
}
