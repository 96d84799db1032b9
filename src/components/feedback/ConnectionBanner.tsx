import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsOffline } from '@/store/connectivity/slice';

import { OfflineBanner } from './OfflineBanner';

type ConnectionBannerProps = { message: string };

/** Renders nothing while the device is online. */
export function ConnectionBanner({ message }: ConnectionBannerProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? <OfflineBanner message={message} /> : null;
}
