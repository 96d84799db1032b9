import type { ReactElement } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Centered>
        <LoadingState label="Opening your logbook" />
      </Centered>
    </Screen>
  );
}
