import type { ReactElement } from 'react';

import { CURRENT_PASSWORD_FIELD_PROPS } from '@/app/auth/fieldProps';
import { useAuthForm } from '@/app/auth/useAuthForm';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { accountDeletionSchema } from '@/lib/auth/schemas';
import { deleteAccount } from '@/store/session/endSession';

/** Visible while mounted, so that closing it discards the typed password. */
export function AccountDeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useAuthForm({
    schema: accountDeletionSchema,
    defaultValues: { password: '' },
    onSubmit: async (accountDeletion) => {
      const { isDeviceErased } = await dispatch(deleteAccount(accountDeletion));
      if (isDeviceErased) {
        showToast('Account deleted');
      } else {
        showToast("Account deleted. Uninstall Tailboard to erase this phone's encrypted copy.", 'error');
      }
    },
  });

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Delete your account?"
      description="Your logbook and journal go with it."
      footer={
        <>
          <FieldError message={form.formError} />
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onClose} />
            <Button
              label="Delete account"
              variant="danger"
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="done"
      />
    </Sheet>
  );
}
