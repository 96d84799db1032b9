// Each thunk resolves after its rows commit. When the write fails, it rejects and changes nothing.

import type { RecordType } from '@/api/generated';
import { GENERATED_RECORD_VERSION } from '@/constants/recordTypes';

import { localRowsCommitted } from './actions';
import { buildConflictCopy, type DraftBase } from './conflictCopy';
import { calculateNextVersion, getRecordKey } from './rows';
import type { AnyRecord, RecordInput, RecordReference, RecordRow, RecordsByType } from './types';
import type { RecordTables } from '../database/RecordTables';
import type { AppThunk } from '../types';

interface LocalChange extends RecordReference {
  /** Null deletes the record. */
  input: RecordInput<RecordType> | null;
}

function buildChange(recordType: RecordType, input: RecordInput<RecordType>): LocalChange {
  return { recordType, id: input.id, input };
}

/** `listChanges` runs under the database lock, so no pull can commit between its reads and the write. */
function commitChanges(
  listChanges: (tables: RecordTables) => LocalChange[] | Promise<LocalChange[]>,
  versionTime?: Date,
): AppThunk<Promise<RecordRow[]>> {
  return async (dispatch, _getState, { account }) => {
    if (account === null) {
      throw new Error('Cannot write records: no account is open');
    }
    return account.database.runExclusive(async (tables) => {
      const changes = await listChanges(tables);
      const previousRows = await tables.readRows(changes);
      const time = versionTime ?? new Date();
      const rows = changes.map(({ input, ...reference }): RecordRow => {
        const version = calculateNextVersion(previousRows.get(getRecordKey(reference)), time);
        const record = input && ({ ...input, updated_at: version.updatedAt } as AnyRecord);
        return { ...reference, record, ...version };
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
): AppThunk<Promise<RecordsByType[Type]>> {
  return async (dispatch) => {
    const [row] = await dispatch(saveRecords(recordType, [input]));
    return row?.record as RecordsByType[Type];
  };
}

/** Creates or replaces all of the records, or none. */
export function saveRecords<Type extends RecordType>(
  recordType: Type,
  inputs: readonly RecordInput<Type>[],
): AppThunk<Promise<RecordRow[]>> {
  return commitChanges(() => inputs.map((input) => buildChange(recordType, input)));
}

/**
 * Saves records that another device can generate with the same ids, and resolves with their number. Each gets
 * the lowest possible version, so it loses to every edit and deletion that this device has not pulled yet.
 */
export function saveGeneratedRecords<Type extends RecordType>(
  recordType: Type,
  listInputs: (deletedIds: ReadonlySet<string>) => RecordInput<Type>[],
): AppThunk<Promise<number>> {
  async function listChanges(tables: RecordTables): Promise<LocalChange[]> {
    return listInputs(await tables.readDeletedIds(recordType)).map((input) => buildChange(recordType, input));
  }

  return async (dispatch) => {
    const rows = await dispatch(commitChanges(listChanges, new Date(GENERATED_RECORD_VERSION)));
    return rows.length;
  };
}

/**
 * Saves the result of `applyEdit`, which receives the record's latest version, or undefined if it has none.
 * With `draftBase`, a text that changed while the draft was open is kept as a conflict copy.
 */
export function editRecord<Type extends RecordType>(
  recordType: Type,
  id: string,
  applyEdit: (storedRecord: RecordsByType[Type] | undefined) => RecordInput<Type>,
  draftBase?: DraftBase,
): AppThunk<Promise<void>> {
  async function listChanges(tables: RecordTables): Promise<LocalChange[]> {
    const [row] = (await tables.readRows([{ recordType, id }])).values();
    const storedRecord = (row?.record ?? undefined) as RecordsByType[Type] | undefined;
    const input = applyEdit(storedRecord);
    const change = buildChange(recordType, input);
    const conflictCopy = storedRecord && draftBase && buildConflictCopy(storedRecord, input, draftBase);
    return conflictCopy ? [change, buildChange('journal_entries', conflictCopy)] : [change];
  }

  return async (dispatch) => {
    await dispatch(commitChanges(listChanges));
  };
}

/** Deletes all of the records, or none. */
export function deleteRecords(recordType: RecordType, ids: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(commitChanges(() => ids.map((id) => ({ recordType, id, input: null }))));
  };
}

export function deleteRecord(recordType: RecordType, id: string): AppThunk<Promise<void>> {
  return deleteRecords(recordType, [id]);
}
