import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useIsPro } from '@/hooks/useIsPro';

/** Renders nothing for a free user, so that Home carries no upsell. */
export function HomeCompanionSection(): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useIsPro();

  if (!isPro) {
    return null;
  }
  return (
    <Section color="accent" isCompact>
      <ListRow
        title="Want to talk one through?"
        subtitle="Your companion is here when you ask."
        leading={<IconTile icon="sparkles" color="accent" />}
        onPress={() => navigation.navigate('Companion')}
      />
    </Section>
  );
}
