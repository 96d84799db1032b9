import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';

export function NoSupportersBanner(): ReactElement {
  return (
    <Banner
      icon="moon"
      color="warning"
      title="No supporter is available right now"
      message="You can still send a request. It waits until someone is back."
    />
  );
}
