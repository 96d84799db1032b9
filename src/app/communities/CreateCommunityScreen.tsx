import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { type CommunityCreation, type CommunityInput, useCreateCommunityMutation } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { FieldError } from '@/components/forms/FieldError';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/layout/Screen';
import { useIdempotentRequest } from '@/hooks/useIdempotentRequest';
import { communitySchema } from '@/lib/communities/schemas';

import { CommunityFields } from './CommunityFields';

export function CreateCommunityScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [createCommunity, { data: community, error }] = useCreateCommunityMutation();
  const form = useForm<CommunityInput>({
    resolver: zodResolver(communitySchema),
    defaultValues: { name: '', kind: 'crew' },
  });
  const submitCommunity = useIdempotentRequest((communityCreation: CommunityCreation) =>
    createCommunity({ communityCreation }).unwrap(),
  );

  // The mutation's `error` reports a failure.
  const submitForm = form.handleSubmit((values) => submitCommunity(values).catch(() => undefined));

  function openJoinCode(): void {
    navigation.dispatch(StackActions.replace('Community', { communityId: community?.id, tab: 'members' }));
  }

  return (
    <Screen
      title="New community"
      leading="close"
      tint="crew"
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button label="Create community" isLoading={form.formState.isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ConnectionBanner message="Creating a community needs a connection." />
      <Heading title="A place for your people" description="You'll be the admin, and get a code to share." />
      <CommunityFields control={form.control} />
      <FormExitGuard
        isDirty={Boolean(form.formState.dirtyFields.name)}
        isComplete={community !== undefined && isFocused}
        onComplete={openJoinCode}
      />
    </Screen>
  );
}
