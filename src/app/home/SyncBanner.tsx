import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Inset } from '@/components/layout/Inset';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectIsFirstDownload, selectSyncSummary } from '@/store/sync/selectors';

/** Without it, the empty lists of an interrupted first download would read as a lost logbook. */
const FIRST_DOWNLOAD_MESSAGE =
  "Earlier entries haven't all reached this phone yet. Anything you log now is saved here.";

/** Explains why entries are not being backed up. Renders nothing while sync works. */
export function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const { status, rejectedCount } = useAppSelector(selectSyncSummary);
  const message = useAppSelector(selectIsFirstDownload) ? FIRST_DOWNLOAD_MESSAGE : undefined;

  if (status === 'offline') {
    return (
      <Inset>
        <OfflineBanner message={message} />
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
          message={message ?? 'Everything you log is saved on this phone, and Tailboard keeps trying.'}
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
