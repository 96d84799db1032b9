import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { useIsPro } from '@/hooks/billing/useIsPro';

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
