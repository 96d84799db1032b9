import { type ReactElement, useState } from 'react';

import { type CallShare, useDeleteSharedCallMutation } from '@/api/generated';
import { Banner } from '@/components/feedback/Banner';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';

type FormerCommunityPostProps = { share: CallShare };

/** Lets the author withdraw a post that they can no longer open, after leaving or being removed. */
export function FormerCommunityPost({ share }: FormerCommunityPostProps): ReactElement {
  const [deleteSharedCall] = useDeleteSharedCallMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        icon="people"
        color="warning"
        title={`Still shared in ${share.community_name}`}
        message="You're no longer a member there."
        action={{ label: 'Withdraw post', onPress: () => setIsConfirming(true) }}
      />
      <ConfirmRequestSheet
        isVisible={isConfirming}
        title="Withdraw this post?"
        message={`Your post in ${share.community_name} and its replies will be erased for everyone.`}
        confirmLabel="Withdraw"
        sendRequest={() => deleteSharedCall({ sharedCallId: share.shared_call_id }).unwrap()}
        successMessage="Post withdrawn"
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
