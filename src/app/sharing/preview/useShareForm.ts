import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  type Call,
  type CallShare,
  type Community,
  type SharePayload,
  useListCallSharesQuery,
  useListCommunitiesQuery,
  useShareCallMutation,
} from '@/api/generated';
import { type MessageDraft, useMessageDraft } from '@/hooks/drafts/useMessageDraft';
import { useToast } from '@/hooks/useToast';
import { buildSharePayload, type OmittableField } from '@/lib/sharing/buildSharePayload';

export type ShareForm = {
  /** Undefined until the list has loaded. */
  communities: Community[] | undefined;
  community: Community | undefined;
  selectCommunity: (communityId: string) => void;
  /** Whether the call already has a post in community. */
  isShared: boolean;
  /** The call's posts in communities of which the user is no longer a member. */
  formerShares: CallShare[];
  omittedFields: OmittableField[];
  toggleField: (field: OmittableField) => void;
  payload: SharePayload;
  comment: MessageDraft;
  /** Opens the post, after creating it unless isShared. */
  submitForm: () => Promise<void>;
};

export function useShareForm(call: Call, initialCommunityId: string | undefined): ShareForm {
  const navigation = useNavigation();
  const showToast = useToast();
  const [shareCall] = useShareCallMutation();
  const { data: communities } = useListCommunitiesQuery();
  const { data: shares = [] } = useListCallSharesQuery(
    { callId: call.id },
    { refetchOnMountOrArgChange: true },
  );
  const [communityId, setCommunityId] = useState(initialCommunityId);
  const [omittedFields, setOmittedFields] = useState<OmittableField[]>([]);
  const comment = useMessageDraft(`shareComment:${call.id}`, { isStrict: true });
  const community = communities?.find(({ id }) => id === communityId);
  const payload = buildSharePayload(call, omittedFields);
  const existingShare = shares.find((share) => share.community_id === community?.id);

  // The default is stored, so that a refetch in another order never changes the audience.
  if (communityId === undefined && communities?.[0]) {
    setCommunityId(communities[0].id);
  }

  function toggleField(field: OmittableField): void {
    setOmittedFields((fields) =>
      fields.includes(field) ? fields.filter((other) => other !== field) : [...fields, field],
    );
  }

  function openPost(sharedCallId: string): void {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('SharedCall', { sharedCallId }));
    }
  }

  async function submitForm(): Promise<void> {
    if (existingShare) {
      openPost(existingShare.shared_call_id);
    } else if (community) {
      await comment.sendDraft(async (text) => {
        const sharedCallInput = { call_id: call.id, payload, comment: text };
        const post = await shareCall({ communityId: community.id, sharedCallInput }).unwrap();
        showToast(`Posted to ${community.name}`);
        openPost(post.id);
      });
    } else {
      showToast(communities ? 'Choose a community first.' : "Your communities haven't loaded yet.", 'error');
    }
  }

  return {
    communities,
    community,
    selectCommunity: setCommunityId,
    isShared: existingShare !== undefined,
    formerShares: shares.filter((share) => communities?.every(({ id }) => id !== share.community_id)),
    omittedFields,
    toggleField,
    payload,
    comment,
    submitForm,
  };
}
