import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';

export function MissingCallScreen(): ReactElement {
  return (
    <Screen title="Call" leading="back" tint="calls">
      <Centered>
        <EmptyState
          icon="document-outline"
          title="This call isn't in your logbook"
          message="It was deleted, or it hasn't reached this phone yet. Go back to see your other calls."
        />
      </Centered>
    </Screen>
  );
}
