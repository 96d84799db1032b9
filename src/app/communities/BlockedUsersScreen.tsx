import type { ReactElement } from 'react';

import { type PublicProfile, useListBlockedUsersQuery, useUnblockUserMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Card } from '@/components/layout/Card';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { DividedList } from '@/components/lists/DividedList';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { getDisplayName } from '@/lib/communities/formatting';

import { ProfileRequestRow } from './ProfileRequestRow';

export function BlockedUsersScreen(): ReactElement {
  const blockedUsersQuery = useListBlockedUsersQuery();
  const refresh = useQueryRefresh(blockedUsersQuery);

  return (
    <Screen title="Blocked users" leading="back" tint="crew" refresh={refresh}>
      <QueryBoundary query={blockedUsersQuery} subject="blocked users">
        {(profiles) => <BlockedUserList profiles={profiles} />}
      </QueryBoundary>
    </Screen>
  );
}

function BlockedUserList({ profiles }: { profiles: PublicProfile[] }): ReactElement {
  const [unblockUser] = useUnblockUserMutation();

  if (profiles.length === 0) {
    return (
      <Centered>
        <EmptyState
          icon="ban-outline"
          title="Nobody is blocked"
          message="To block someone, tap one of their messages, or their name under Members."
        />
      </Centered>
    );
  }
  return (
    <>
      <ConnectionBanner message="Unblocking needs a connection." />
      <AppText variant="callout" color="textSecondary">
        Their messages, shared calls and replies are hidden from you in every community. Nobody is told.
      </AppText>
      <Card isCompact>
        <DividedList>
          {profiles.map((profile) => (
            <ProfileRequestRow
              key={profile.id}
              profile={profile}
              buttonLabel="Unblock"
              sendRequest={() => unblockUser({ userId: profile.id }).unwrap()}
              successMessage={`${getDisplayName(profile)} is unblocked`}
            />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
