import { type ComponentType, type ReactElement, useState } from 'react';

import type { Community, Member, PublicProfile } from '@/api/generated';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { getDisplayName } from '@/lib/communities/formatting';

import { type MemberSheetProps, RemoveMemberSheet, TransferAdminSheet, UnblockSheet } from './MemberSheets';

type MemberActionsProps = {
  community: Community;
  /** The member whose menu is open. */
  member: Member | null;
  onClose: () => void;
};

type MemberAction = Omit<SheetAction, 'onPress'> & { Sheet: ComponentType<MemberSheetProps> };
type Confirmation = Pick<MemberAction, 'Sheet'> & { profile: PublicProfile };

const BLOCK_ACTION: MemberAction = {
  label: 'Block',
  icon: 'ban-outline',
  isDestructive: true,
  Sheet: BlockSheet,
};
const UNBLOCK_ACTION: MemberAction = { label: 'Unblock', icon: 'eye-outline', Sheet: UnblockSheet };
const ADMIN_ACTIONS: MemberAction[] = [
  { label: 'Make admin', icon: 'key-outline', Sheet: TransferAdminSheet },
  {
    label: 'Remove from community',
    icon: 'person-remove-outline',
    isDestructive: true,
    Sheet: RemoveMemberSheet,
  },
];

/** The menu of a member, and the confirmation that each action leads to. */
export function MemberActions({ community, member, onClose }: MemberActionsProps): ReactElement {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const actions = [
    ...(community.is_admin ? ADMIN_ACTIONS : []),
    member?.is_blocked ? UNBLOCK_ACTION : BLOCK_ACTION,
  ];

  return (
    <>
      {member && (
        <ActionSheet
          isVisible
          title={getDisplayName(member.profile)}
          actions={actions.map(({ Sheet, ...action }) => ({
            ...action,
            onPress: () => setConfirmation({ Sheet, profile: member.profile }),
          }))}
          onClose={onClose}
        />
      )}
      {confirmation && (
        <confirmation.Sheet
          community={community}
          profile={confirmation.profile}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
