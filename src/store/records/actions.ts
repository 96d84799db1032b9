import { createAction } from '@reduxjs/toolkit';

import type { RecordRow } from './types';

/** The user's saves or deletions have committed to the device database. */
export const localRowsCommitted = createAction<RecordRow[]>('records/localRowsCommitted');

/** The acknowledged and pulled rows of a sync response have committed to the device database. */
export const syncedRowsCommitted = createAction<RecordRow[]>('records/syncedRowsCommitted');
