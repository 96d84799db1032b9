import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { RecapPreview } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useIsPro } from '@/hooks/useIsPro';
import { usePaidFeature } from '@/hooks/usePaidFeature';
import { joinDetails } from '@/lib/calls/formatting';
import { summarizeRecap } from '@/lib/recaps/formatting';

type RecapRowProps = {
  recap: RecapPreview;
  title: string;
  leading?: ReactElement;
  /** Follows the teaser that a free user sees. */
  lockedHint?: string;
};

export function RecapRow({ recap, lockedHint, ...rowProps }: RecapRowProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const openPaidFeature = usePaidFeature();

  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([summarizeRecap(recap), !isPro && lockedHint])}
      trailing={isPro ? undefined : <Icon name="lock-closed" size={16} color="accent" />}
      onPress={() => openPaidFeature(() => navigation.navigate('Recap', { recapId: recap.id }))}
    />
  );
}
