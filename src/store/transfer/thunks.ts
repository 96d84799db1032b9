import { getErrorMessage } from '@/api/errors';
import type { ImportResult } from '@/api/generated';
import { downloadExport, transferApi } from '@/api/transfer';
import { toDayKey } from '@/lib/dates/dayKeys';
import type { PickedFile, SharedFile } from '@/services/files';

import { selectIsContentHidden } from '../appLock/slice';
import { selectIsOffline } from '../connectivity/slice';
import { selectToken, selectUnsyncedCounts } from '../session/selectors';
import { syncNow } from '../sync/thunks';
import type { AppThunk } from '../types';

/** `errorMessage` is written for the user. */
type TransferOutcome = { errorMessage?: string };

/** Both fields are absent when the user cancelled the picker. */
export type RestoreOutcome = TransferOutcome & { result?: ImportResult };

/** Equals the server's limit, which it can report only after the upload has started. */
const MAX_IMPORT_MEGABYTES = 64;

/** `incomplete` means that this device still has records or drafts that the server lacks. */
export function syncBeforeExport(): AppThunk<Promise<'complete' | 'incomplete' | 'offline'>> {
  return async (dispatch, getState) => {
    await dispatch(syncNow());
    if (selectIsOffline(getState())) {
      return 'offline';
    }
    const { recordCount, draftCount } = selectUnsyncedCounts(getState());
    return recordCount + draftCount === 0 ? 'complete' : 'incomplete';
  };
}

export function shareExport(controller: AbortController): AppThunk<Promise<TransferOutcome>> {
  return async (_dispatch, getState, { services }) => {
    const token = selectToken(getState());
    if (token === null || controller.signal.aborted) {
      return {};
    }
    let content: SharedFile['content'];
    try {
      content = await downloadExport(services, token, controller);
    } catch (error) {
      return { errorMessage: getErrorMessage(error) };
    }
    // The system would draw the share sheet above the lock screen.
    if (selectIsContentHidden(getState())) {
      return { errorMessage: 'Tailboard locked before the file was ready. Export again and keep it open.' };
    }
    try {
      const name = `tailboard-export-${toDayKey(new Date())}.json`;
      await services.files.shareFile({ name, mimeType: 'application/json', content });
      return {};
    } catch {
      return { errorMessage: "Couldn't create the file. Check this phone's free space and try again." };
    }
  };
}

function importFile(file: Blob): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch) => {
    if (file.size > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
      return { errorMessage: `That file is too large to restore. The limit is ${MAX_IMPORT_MEGABYTES} MB.` };
    }
    const { data, error } = await dispatch(
      transferApi.endpoints.uploadImport.initiate({ file }, { track: false }),
    );
    if (error) {
      return { errorMessage: getErrorMessage(error) };
    }
    await dispatch(syncNow());
    return { result: data };
  };
}

export function restoreFromPickedFile(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    let file: PickedFile | null = null;
    try {
      file = await services.files.pickFile();
      return file ? await dispatch(importFile(file.content)) : {};
    } catch {
      return { errorMessage: "Couldn't open that file. If it's in cloud storage, download it first." };
    } finally {
      file?.deleteTemporaryCopy();
    }
  };
}
