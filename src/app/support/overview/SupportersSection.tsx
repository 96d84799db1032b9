import type { ReactElement } from 'react';

import type { PublicProfile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { ROLE_LABELS } from '@/constants/roles';
import { getDisplayName } from '@/lib/communities/formatting';

import { NoSupportersBanner } from '../NoSupportersBanner';

type SupportersSectionProps = {
  supporters: readonly PublicProfile[];
  onSelect: (supporter: PublicProfile) => void;
};

export function SupportersSection({ supporters, onSelect }: SupportersSectionProps): ReactElement {
  const hasSupporters = supporters.length > 0;

  return (
    <Section icon="heart" title="Peer supporters" isCompact={hasSupporters}>
      {hasSupporters ? (
        <DividedList>
          {supporters.map((supporter) => (
            <ListRow
              key={supporter.id}
              title={getDisplayName(supporter)}
              subtitle={supporter.role ? ROLE_LABELS[supporter.role] : undefined}
              leading={<Avatar id={supporter.id} name={getDisplayName(supporter)} />}
              onPress={() => onSelect(supporter)}
            />
          ))}
        </DividedList>
      ) : (
        <NoSupportersBanner />
      )}
    </Section>
  );
}
