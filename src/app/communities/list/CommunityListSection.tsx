import type { ReactElement } from 'react';

import type { Community } from '@/api/generated';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';

import { CommunityRow } from './CommunityRow';

type CommunityListSectionProps = { communities: readonly Community[] };

export function CommunityListSection({ communities }: CommunityListSectionProps): ReactElement {
  if (communities.length === 0) {
    return (
      <Section>
        <EmptyState
          icon="people-outline"
          title="No communities yet"
          message="Join with a code from your crew, class or agency, or create one and invite them."
        />
      </Section>
    );
  }
  return (
    <Section icon="chatbubbles" title="Your communities" isCompact>
      <DividedList>
        {communities.map((community) => (
          <CommunityRow key={community.id} community={community} />
        ))}
      </DividedList>
    </Section>
  );
}
