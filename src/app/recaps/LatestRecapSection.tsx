import type { ReactElement } from 'react';

import { isOfflineError } from '@/api/errors';
import { useListRecapsQuery } from '@/api/generated';
import { TextLink } from '@/components/controls/TextLink';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { joinDetails } from '@/lib/calls/formatting';
import { formatWeekRange } from '@/lib/dates/formatting';
import { summarizeRecap } from '@/lib/recaps/formatting';

import { useOpenRecap } from './useOpenRecap';

export function LatestRecapSection(): ReactElement {
  const isPro = useIsPro();
  const openRecap = useOpenRecap();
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
        <ListRow
          title={`Your recap · ${formatWeekRange(latestRecap.week_start)}`}
          subtitle={joinDetails([summarizeRecap(latestRecap), !isPro && 'See the full week with Pro'])}
          leading={icon}
          trailing={isPro ? undefined : <Icon name="lock-closed" size={16} color="accent" />}
          onPress={() => openRecap(latestRecap.id)}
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
