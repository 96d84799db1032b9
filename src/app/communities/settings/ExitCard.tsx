import { type ReactElement, useState } from 'react';

import { type Community, useDeleteCommunityMutation, useLeaveCommunityMutation } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';

import { useCloseCommunity } from '../useCloseCommunity';

type ExitCardProps = { community: Community };

const LEAVE_CONTENT = {
  verb: 'Leave',
  icon: 'exit-outline',
  subtitle: 'You can rejoin with the code',
  warning: 'What you posted stays. You can still withdraw a shared call later, but not a message or reply.',
  successMessage: 'You left the community',
} as const;

const DELETE_CONTENT = {
  verb: 'Delete',
  icon: 'trash-outline',
  subtitle: 'To leave instead, choose a new admin first',
  warning:
    "Its chat, shared calls and replies are deleted for everyone. Nobody's logbook changes. This can't be undone.",
  successMessage: 'Community deleted',
} as const;

/** A member can leave. The admin cannot, but can delete the community. */
export function ExitCard({ community }: ExitCardProps): ReactElement {
  const [leaveCommunity] = useLeaveCommunityMutation();
  const [deleteCommunity] = useDeleteCommunityMutation();
  const { closeCommunity } = useCloseCommunity(community.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const content = community.is_admin ? DELETE_CONTENT : LEAVE_CONTENT;
  const exitCommunity = community.is_admin ? deleteCommunity : leaveCommunity;

  return (
    <Card isCompact>
      <ListRow
        title={`${content.verb} community`}
        titleColor="danger"
        subtitle={content.subtitle}
        leading={<IconTile icon={content.icon} color="danger" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isVisible={isConfirming}
        title={`${content.verb} ${community.name}?`}
        message={content.warning}
        confirmLabel={content.verb}
        sendRequest={() => exitCommunity({ communityId: community.id }).unwrap()}
        successMessage={content.successMessage}
        onSuccess={closeCommunity}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
