import { isAnyOf } from '@reduxjs/toolkit';

import { accountClosed, accountOpened } from '../session/actions';
import type { AppStartListening } from '../types';

export function addFileListeners(startListening: AppStartListening): void {
  // accountOpened covers the files of a process that was terminated before it deleted them.
  startListening({
    matcher: isAnyOf(accountOpened, accountClosed),
    effect: (_action, { extra }) => extra.services.files.deleteTemporaryFiles(),
  });
}
