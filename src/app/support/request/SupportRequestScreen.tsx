import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  type PublicProfile,
  type SupportRequestInput,
  type SupportRequestKind,
  useCreateSupportRequestMutation,
} from '@/api/generated';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { CrisisCard } from '@/components/crisis/CrisisCard';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { TextField } from '@/components/forms/TextField';
import { Heading } from '@/components/Heading';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { REQUEST_KIND_VALUES, REQUEST_KINDS } from '@/constants/support';
import { useHasCrisisLanguage } from '@/hooks/drafts/useHasCrisisLanguage';
import { useMessageDraft } from '@/hooks/drafts/useMessageDraft';
import { useScrollToFlags } from '@/hooks/drafts/useScrollToFlags';
import { useIdempotentRequest } from '@/hooks/useIdempotentRequest';

import { SupporterPicker } from './SupporterPicker';
import { AnonymitySwitch } from '../AnonymitySwitch';

/** The params are the form's initial values. */
type SupportRequestScreenProps = StaticScreenProps<{
  kind: SupportRequestKind;
  isAnonymous: boolean;
  supporter?: PublicProfile;
}>;

const KIND_OPTIONS = REQUEST_KIND_VALUES.map((value) => ({ value, label: REQUEST_KINDS[value].optionLabel }));

export function SupportRequestScreen({ route }: SupportRequestScreenProps): ReactElement {
  const navigation = useNavigation();
  const [createRequest] = useCreateSupportRequestMutation();
  const submitRequest = useIdempotentRequest((supportRequestInput: SupportRequestInput) =>
    createRequest({ supportRequestInput }).unwrap(),
  );
  const [kind, setKind] = useState(route.params.kind);
  const [isAnonymous, setIsAnonymous] = useState(route.params.isAnonymous);
  const [supporter, setSupporter] = useState(route.params.supporter ?? null);
  const { fieldProps, buttonProps, review, sendDraft } = useMessageDraft('supportRequest:new');
  const hasCrisisLanguage = useHasCrisisLanguage(fieldProps.value);
  const scrollRef = useScrollToFlags(review);

  async function sendRequest(message: string): Promise<void> {
    const request = await submitRequest({
      kind,
      anonymous: isAnonymous,
      preferred_supporter_id: supporter?.id,
      message,
    });
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('SupportThread', { requestId: request.id }));
    }
  }

  return (
    <Screen
      title="New request"
      leading="close"
      tint="crew"
      scrollRef={scrollRef}
      footer={
        <ReviewedSaveButtons {...buttonProps} label="Send request" onPress={() => sendDraft(sendRequest)} />
      }
    >
      <FlagReviewCard review={review} />
      <ConnectionBanner message="Sending needs a connection. Your message stays on this phone until then." />
      <Heading
        title="What would help?"
        description="Supporters are peers, not an emergency service. If it can't wait, use Crisis help."
      />
      <SegmentedControl label="Kind of request" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <SupporterPicker supporter={supporter} onChange={setSupporter} />
      <Card isCompact>
        <AnonymitySwitch isAnonymous={isAnonymous} onChange={setIsAnonymous} />
      </Card>
      {hasCrisisLanguage && <CrisisCard />}
      <TextField
        {...fieldProps}
        label="First message (optional)"
        multiline
        placeholder={REQUEST_KINDS[kind].placeholder}
        hint="Only the supporter who accepts reads it. Wording can identify a person, so leave out stations and partners."
      />
    </Screen>
  );
}
