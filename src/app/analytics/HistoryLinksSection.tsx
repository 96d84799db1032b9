import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useHasEarlyAccess } from '@/hooks/useHasEarlyAccess';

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
