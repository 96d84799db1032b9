import type { ReactElement } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

export function MissingKeyScreen(): ReactElement {
  return (
    <RecoveryScreen
      primaryAction="reset"
      icon="key-outline"
      title="Your logbook won't unlock"
      message="Its encryption key is missing or no longer fits, which can happen after restoring or replacing a phone. You can download everything that was backed up."
    />
  );
}
