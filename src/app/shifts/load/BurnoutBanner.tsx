import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Inset } from '@/components/layout/Inset';
import type { BurnoutFlag } from '@/lib/shifts/burnoutFlag';
import { describeBurnoutFlag } from '@/lib/shifts/describeBurnoutFlag';

export function BurnoutBanner({ flag }: { flag: BurnoutFlag }): ReactElement {
  return (
    <Inset>
      <Banner icon="battery-half-outline" color="warning" {...describeBurnoutFlag(flag)} />
    </Inset>
  );
}
