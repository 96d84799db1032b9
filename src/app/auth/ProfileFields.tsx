import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import type { z } from 'zod';

import { FormTextField } from '@/components/forms/FormTextField';
import { PickerField } from '@/components/forms/PickerField';
import { TimeZoneField } from '@/components/forms/TimeZoneField';
import { ROLE_LABELS, ROLES } from '@/constants/roles';
import type { profileSchema } from '@/lib/auth/schemas';

type ProfileFieldsProps = { control: Control<z.infer<typeof profileSchema>> };

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

export function ProfileFields({ control }: ProfileFieldsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        label="Name"
        hint="Shown in communities you join, and to a peer supporter unless you stay anonymous."
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field, fieldState }) => (
          <PickerField
            label="Role"
            placeholder="Choose a role"
            options={ROLE_OPTIONS}
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="tz"
        render={({ field, fieldState }) => (
          <TimeZoneField
            label="Time zone"
            hint="Sets when your weekly recap arrives."
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
