import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';

import { useUpdateProfileMutation } from '@/api/generated';
import { Banner } from '@/components/feedback/Banner';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { profileSchema } from '@/lib/auth/schemas';
import { updateUser } from '@/store/session/thunks';

import { AuthScreen } from './AuthScreen';
import { ProfileFields } from './ProfileFields';
import { SignOutButton } from './SignOutButton';
import { useAuthForm } from './useAuthForm';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [calendar] = useCalendars();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useAuthForm({
    schema: profileSchema,
    defaultValues: { display_name: '', tz: calendar.timeZone ?? undefined },
    onSubmit: async (profileUpdate) => {
      const user = await updateProfile({ profileUpdate }).unwrap();
      await dispatch(updateUser(user));
    },
  });

  return (
    <AuthScreen
      title="Make it yours"
      description="Three things, and you can change them later."
      actions={<SignOutButton />}
      submitLabel="Open my logbook"
      form={form}
    >
      <ProfileFields control={form.control} />
      <Banner
        icon="information-circle"
        color="accent"
        title="Not a patient care report"
        message="Tailboard is your personal logbook, not a medical record. Keep charting with your agency, and leave patient identifiers out."
      />
    </AuthScreen>
  );
}
