import type { ReactElement } from 'react';

import { useAllowRemovedMemberMutation, useListRemovedMembersQuery } from '@/api/generated';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { getDisplayName } from '@/lib/communities/formatting';

import { ProfileRequestRow } from '../ProfileRequestRow';

type RemovedMembersSectionProps = { communityId: string };

export function RemovedMembersSection({ communityId }: RemovedMembersSectionProps): ReactElement | null {
  const { data: profiles = [] } = useListRemovedMembersQuery({ communityId });
  const [allowRemovedMember] = useAllowRemovedMemberMutation();

  if (profiles.length === 0) {
    return null;
  }
  return (
    <Section color="textSecondary" icon="person-remove" title="Removed" detail="Can't rejoin" isCompact>
      <DividedList>
        {profiles.map((profile) => (
          <ProfileRequestRow
            key={profile.id}
            profile={profile}
            buttonLabel="Allow back"
            sendRequest={() => allowRemovedMember({ communityId, memberId: profile.id }).unwrap()}
            successMessage={`${getDisplayName(profile)} can join again with the code`}
          />
        ))}
      </DividedList>
    </Section>
  );
}
