import type { ReactElement } from 'react';

import { isOfflineError } from '@/api/errors';
import { useListRecapsQuery } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { TextLink } from '@/components/TextLink';
import { formatWeekRange } from '@/lib/dates/formatting';

import { RecapRow } from './RecapRow';

export function LatestRecapSection(): ReactElement {
  const {
    data: recaps,
    error,
    isFetching,
    refetch,
  } = useListRecapsQuery(undefined, { refetchOnMountOrArgChange: true });
  const latestRecap = recaps?.[0];
  const hasFailed = !recaps && !isFetching && error !== undefined;
  const icon = <IconTile icon="newspaper" />;

  function getStatusText(): string {
    if (hasFailed) {
      return isOfflineError(error) ? "You're offline. Your charts still work." : "Couldn't load your recap.";
    }
    return recaps ? 'Arrives the Monday after a week with entries.' : 'Loading your recap';
  }

  return (
    <Section color="accent" isCompact>
      {latestRecap ? (
        <RecapRow
          recap={latestRecap}
          lockedHint="See the full week with Pro"
          title={`Your recap · ${formatWeekRange(latestRecap.week_start)}`}
          leading={icon}
        />
      ) : (
        <ListRow
          title="Your weekly recap"
          subtitle={getStatusText()}
          leading={icon}
          trailing={hasFailed && <TextLink label="Retry" onPress={refetch} />}
        />
      )}
    </Section>
  );
}
