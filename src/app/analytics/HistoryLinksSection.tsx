import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { useHasEarlyAccess } from '@/hooks/billing/useHasEarlyAccess';

export function HistoryLinksSection(): ReactElement {
  const navigation = useNavigation();
  const hasEarlyAccess = useHasEarlyAccess();

  return (
    <Section color="accent" isCompact>
      <DividedList>
        <ListRow
          title="All weekly recaps"
          leading={<IconTile icon="albums" />}
          onPress={() => navigation.navigate('RecapHistory')}
        />
        {hasEarlyAccess && (
          <ListRow
            title="Your year"
            subtitle="Calls per day and career totals"
            leading={<IconTile icon="calendar" />}
            onPress={() => navigation.navigate('YearView')}
          />
        )}
      </DividedList>
    </Section>
  );
}
