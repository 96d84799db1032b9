import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';

type ShareCallSectionProps = { callId: string };

export function ShareCallSection({ callId }: ShareCallSectionProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Section color="crew" isCompact>
      <ListRow
        title="Share with a community"
        subtitle="No date, time or notes. You preview it first."
        leading={<IconTile icon="people-outline" />}
        onPress={() => navigation.navigate('SharePreview', { callId })}
      />
    </Section>
  );
}
