import type { ReactElement, ReactNode } from 'react';

import type { PublicProfile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import { ROLE_LABELS } from '@/constants/roles';
import { joinDetails } from '@/lib/calls/formatting';
import { getDisplayName } from '@/lib/communities/formatting';

type ProfileRowProps = {
  profile: PublicProfile;
  /** Follows the role. */
  detail?: string | null;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ProfileRow({ profile, detail = null, ...rowProps }: ProfileRowProps): ReactElement {
  const name = getDisplayName(profile);

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={joinDetails([profile.role && ROLE_LABELS[profile.role], detail])}
      numberOfLines={2}
      leading={<Avatar id={profile.id} name={name} />}
    />
  );
}
