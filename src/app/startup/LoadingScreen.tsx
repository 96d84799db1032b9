import type { ReactElement } from 'react';

import { Centered } from '@/components/Centered';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';

export function LoadingScreen(): ReactElement {
  return (
    <Screen>
      <Centered>
        <LoadingState label="Opening your logbook" />
      </Centered>
    </Screen>
  );
}
