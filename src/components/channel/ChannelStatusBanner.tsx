import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsOffline } from '@/store/connectivity/slice';
import { selectSocketStatus } from '@/store/socket/slice';

type ChannelStatusBannerProps = { hasCatchUpFailed: boolean; onRetry: () => void };

/** Explains why the messages on screen may be out of date. Renders nothing while they are live. */
export function ChannelStatusBanner({
  hasCatchUpFailed,
  onRetry,
}: ChannelStatusBannerProps): ReactElement | null {
  const socketStatus = useAppSelector(selectSocketStatus);
  const isOffline = useAppSelector(selectIsOffline);

  if (socketStatus === 'failed' || (socketStatus === 'connecting' && isOffline)) {
    return <OfflineBanner message="Anything you type stays here until you can send it." />;
  }
  if (hasCatchUpFailed) {
    return (
      <Banner
        icon="alert-circle-outline"
        color="warning"
        title="Couldn't check for new messages"
        action={{ label: 'Check again', onPress: onRetry }}
      />
    );
  }
  return null;
}
