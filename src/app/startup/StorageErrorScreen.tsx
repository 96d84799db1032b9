import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { restoreSession } from '@/store/session/thunks';

export function StorageErrorScreen(): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <Screen tint="warning" footer={<Button label="Retry" onPress={() => dispatch(restoreSession())} />}>
      <Centered>
        <EmptyState
          icon="file-tray-full-outline"
          title="Your logbook didn't open"
          message="This phone's storage couldn't be read. Nothing was changed or erased. If Retry doesn't help, free up some space and restart the phone."
        />
      </Centered>
    </Screen>
  );
}
