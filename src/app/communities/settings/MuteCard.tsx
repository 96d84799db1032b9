import { type ReactElement, useState } from 'react';

import { type Community, useUpdateMembershipMutation } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useServerWrite } from '@/hooks/data/useServerWrite';

type MuteCardProps = { community: Community };

export function MuteCard({ community }: MuteCardProps): ReactElement {
  const [updateMembership] = useUpdateMembershipMutation();
  const { runWrite } = useServerWrite();
  // The switch moves at once, and moves back if the request fails.
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  async function changeMuted(isMuted: boolean): Promise<void> {
    const args = { communityId: community.id, membershipInput: { is_muted: isMuted } };
    setRequestedValue(isMuted);
    if (!(await runWrite(() => updateMembership(args).unwrap()))) {
      setRequestedValue(null);
    }
  }

  return (
    <Card isCompact>
      <SwitchRow
        title="Mute"
        subtitle="No alerts or tab badge"
        leading={<IconTile icon="notifications-off-outline" />}
        value={requestedValue ?? community.is_muted}
        onChange={changeMuted}
      />
    </Card>
  );
}
