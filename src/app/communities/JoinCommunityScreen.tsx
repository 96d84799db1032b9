import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { toRequestError } from '@/api/errors';
import { useJoinCommunityMutation } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { FormTextField } from '@/components/forms/FormTextField';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/layout/Screen';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/typography';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { joinCodeSchema } from '@/lib/communities/schemas';

export function JoinCommunityScreen(): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useTimeFormat();
  const [joinCommunity] = useJoinCommunityMutation();
  const form = useForm({ resolver: zodResolver(joinCodeSchema), defaultValues: { join_code: '' } });

  const submitForm = form.handleSubmit(async (joinCodeInput) => {
    const { data: community, error } = await joinCommunity({ joinCodeInput });
    if (!community) {
      const { message, retry_at: retryAt } = toRequestError(error);
      form.setError('join_code', {
        message: retryAt ? `Too many tries. Try again after ${formatTime(retryAt)}.` : message,
      });
    } else if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Community', { communityId: community.id }));
    }
  });

  return (
    <Screen
      title="Join by code"
      leading="close"
      tint="crew"
      footer={<Button label="Join community" isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ConnectionBanner message="Joining a community needs a connection." />
      <Heading
        title="What's the code?"
        description="The community's admin has it. You can paste the whole invite."
      />
      <FormTextField
        control={form.control}
        name="join_code"
        label="Join code"
        placeholder="XXXX-XXXX"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        style={styles.code}
      />
      <Banner
        icon="shield-checkmark"
        color="wellness"
        title="What members will see"
        message="Your display name and role. Never your email, calls, check-ins or journal."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.bold, fontSize: TYPOGRAPHY.heading.fontSize, letterSpacing: 3 },
});
