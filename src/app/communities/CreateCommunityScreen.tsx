import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { type CommunityInput, useCreateCommunityMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { FieldError } from '@/components/FieldError';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { communitySchema } from '@/lib/communities/schemas';

import { CommunityFields } from './CommunityFields';

export function CreateCommunityScreen(): ReactElement {
  const navigation = useNavigation();
  const [createCommunity, { error }] = useCreateCommunityMutation();
  const form = useForm<CommunityInput>({
    resolver: zodResolver(communitySchema),
    defaultValues: { name: '', kind: 'crew' },
  });

  const submitForm = form.handleSubmit(async (communityInput) => {
    const { data: community } = await createCommunity({ communityInput });
    if (community && navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Community', { communityId: community.id, tab: 'members' }));
    }
  });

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
      <Heading
        title="A place for your people"
        description="You'll be the admin. Only people with your code can join."
      />
      <CommunityFields control={form.control} />
    </Screen>
  );
}
