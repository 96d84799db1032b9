import type { ReactElement } from 'react';

import { Banner } from './Banner';

type OfflineBannerProps = { message?: string };

export function OfflineBanner({
  message = 'Everything you log is saved on this phone.',
}: OfflineBannerProps): ReactElement {
  return (
    <Banner icon="cloud-offline-outline" color="textSecondary" title="You're offline" message={message} />
  );
}
