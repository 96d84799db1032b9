// Each thunk resolves after its rows commit. When the write fails, it rejects and changes nothing.

import type { RecordType } from '@/api/generated';

import { localRowsCommitted } from './actions';
import { calculateNextVersion, getRecordKey } from './rows';
import type { RecordInput, RecordRow, RecordsByType } from './types';
import type { AppThunk } from '../types';

interface SaveOptions {
  /** For an edit draft: what selectEditBase returned when the draft opened. */
  baseUpdatedAt?: string | null;
}

interface LocalChange<Type extends RecordType> extends SaveOptions {
  id: string;
  /** Null deletes the record. */
  input: RecordInput<Type> | null;
}

function commitChanges<Type extends RecordType>(
  recordType: Type,
  changes: LocalChange<Type>[],
): AppThunk<Promise<RecordRow[]>> {
  return async (dispatch, _getState, { account }) => {
    if (account === null) {
      throw new Error(`Cannot write recordType=${recordType}: no account is open`);
    }
    return account.database.runExclusive(async (tables) => {
      const previousRows = await tables.readRows(changes.map(({ id }) => ({ recordType, id })));
      const now = new Date();
      const rows = changes.map(({ id, input, baseUpdatedAt }): RecordRow => {
        const previousRow = previousRows.get(getRecordKey({ recordType, id }));
        const version = calculateNextVersion(previousRow, now, baseUpdatedAt);
        const record = input && ({ ...input, updated_at: version.updatedAt } as RecordsByType[Type]);
        return { recordType, id, record, ...version };
      });
      await tables.writeRows(rows);
      dispatch(localRowsCommitted(rows));
      return rows;
    });
  };
}

/** Creates or replaces a record, and resolves with the stored version. */
export function saveRecord<Type extends RecordType>(
  recordType: Type,
  input: RecordInput<Type>,
  options: SaveOptions = {},
): AppThunk<Promise<RecordsByType[Type]>> {
  return async (dispatch) => {
    const [row] = await dispatch(commitChanges(recordType, [{ id: input.id, input, ...options }]));
    return row?.record as RecordsByType[Type];
  };
}

/** Creates or replaces all of the records, or none. */
export function saveRecords<Type extends RecordType>(
  recordType: Type,
  inputs: readonly RecordInput<Type>[],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const changes = inputs.map((input) => ({ id: input.id, input }));
    await dispatch(commitChanges(recordType, changes));
  };
}

/** Deletes all of the records, or none. */
export function deleteRecords(recordType: RecordType, ids: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const changes = ids.map((id) => ({ id, input: null }));
    await dispatch(commitChanges(recordType, changes));
  };
}

export function deleteRecord(recordType: RecordType, id: string): AppThunk<Promise<void>> {
  return deleteRecords(recordType, [id]);
}
