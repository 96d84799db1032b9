import type { ReactElement } from 'react';

import {
  type Community,
  type PublicProfile,
  useRemoveMemberMutation,
  useTransferAdminMutation,
  useUnblockUserMutation,
} from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { getDisplayName } from '@/lib/communities/formatting';

export type MemberSheetProps = { community: Community; profile: PublicProfile; onClose: () => void };

export function TransferAdminSheet({ community, profile, onClose }: MemberSheetProps): ReactElement {
  const [transferAdmin] = useTransferAdminMutation();
  const name = getDisplayName(profile);

  return (
    <ConfirmRequestSheet
      isVisible
      title={`Make ${name} the admin?`}
      message="They take over the join code, members and reports. You stay as a member, and only they can hand it back."
      confirmLabel="Hand over"
      isDestructive={false}
      sendRequest={() =>
        transferAdmin({ communityId: community.id, adminInput: { member_id: profile.id } }).unwrap()
      }
      successMessage={`${name} is now the admin`}
      onClose={onClose}
    />
  );
}

export function RemoveMemberSheet({ community, profile, onClose }: MemberSheetProps): ReactElement {
  const [removeMember] = useRemoveMemberMutation();
  const name = getDisplayName(profile);

  return (
    <ConfirmRequestSheet
      isVisible
      title={`Remove ${name}?`}
      message={`They lose access to ${community.name} right away and can't rejoin until you allow it. What they posted stays.`}
      confirmLabel="Remove member"
      sendRequest={() => removeMember({ communityId: community.id, memberId: profile.id }).unwrap()}
      successMessage={`${name} was removed`}
      onClose={onClose}
    />
  );
}

export function UnblockSheet({ profile, onClose }: MemberSheetProps): ReactElement {
  const [unblockUser] = useUnblockUserMutation();
  const name = getDisplayName(profile);

  return (
    <ConfirmRequestSheet
      isVisible
      title={`Unblock ${name}?`}
      message="You'll see their messages, shared calls and replies again, earlier ones included."
      confirmLabel="Unblock"
      isDestructive={false}
      sendRequest={() => unblockUser({ userId: profile.id }).unwrap()}
      successMessage={`${name} is unblocked`}
      onClose={onClose}
    />
  );
}
