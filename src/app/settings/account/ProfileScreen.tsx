import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { AuthScreen } from '@/app/auth/AuthScreen';
import { ProfileFields } from '@/app/auth/ProfileFields';
import { useAuthForm } from '@/app/auth/useAuthForm';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { profileSchema } from '@/lib/auth/schemas';
import { saveProfile } from '@/store/profile/thunks';
import { selectUser } from '@/store/session/selectors';

export function ProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const [isSaved, setIsSaved] = useState(false);
  const form = useAuthForm({
    schema: profileSchema,
    defaultValues: { display_name: user?.display_name ?? '', role: user?.role ?? undefined, tz: user?.tz },
    onSubmit: async (profileUpdate) => {
      await dispatch(saveProfile(profileUpdate));
      showToast('Profile saved');
      setIsSaved(true);
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  return (
    <AuthScreen
      icon="person"
      title="Your profile"
      description="Communities you join see your name and role."
      submitLabel="Save"
      form={form}
    >
      <ProfileFields control={form.control} />
      <FormExitGuard isDirty={isDirty} isComplete={isSaved} />
    </AuthScreen>
  );
}
