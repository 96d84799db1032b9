import type { ReactElement } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

export function StorageErrorScreen(): ReactElement {
  return (
    <RecoveryScreen
      primaryAction="retry"
      icon="file-tray-full-outline"
      title="Your logbook didn't open"
      message="This phone's storage couldn't be read. Nothing was changed or erased. If Retry doesn't help, free up some space and restart the phone."
    />
  );
}
