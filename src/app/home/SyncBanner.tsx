import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Inset } from '@/components/layout/Inset';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectSyncSummary } from '@/store/sync/selectors';

/** Explains why entries are not being backed up. Renders nothing while sync works. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const { status, rejectedCount } = useAppSelector(selectSyncSummary);

  if (status === 'offline') {
    return (
      <Inset>
        <OfflineBanner />
      </Inset>
    );
  }
  if (status === 'failed') {
    return (
      <Inset>
        <Banner
          icon="cloud-outline"
          color="warning"
          title="Backup is delayed"
          message="Everything you log is saved on this phone, and Tailboard keeps trying."
          action={{ label: isRefreshing ? 'Trying…' : 'Try now', onPress: onRefresh }}
        />
      </Inset>
    );
  }
  return rejectedCount > 0 ? (
    <Inset>
      <Banner
        icon="alert-circle"
        color="danger"
        title={`${formatCount(rejectedCount, 'entry', 'entries')} couldn't be backed up`}
        message="Nothing is lost. A correction is needed first."
        action={{ label: 'See what to correct', onPress: () => navigation.navigate('SyncStatus') }}
      />
    </Inset>
  ) : null;
}
