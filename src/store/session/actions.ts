import { createAction } from '@reduxjs/toolkit';

import type { ExpiredAccount } from './expiredAccounts';
import type { StoredLogbook } from '../database/RecordTables';

/** All of the account's local data has loaded. The persisted slices are already restored. */
export const accountOpened = createAction<StoredLogbook>('session/accountOpened');

export type CloseReason = 'signedOut' | 'expired';

/** Resets every slice. After `expired`, the account's data stays on the device for the next sign-in. */
export const accountClosed = createAction<{ reason: CloseReason; expiredAccount: ExpiredAccount | null }>(
  'session/accountClosed',
);
