import type { UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';

import type { RecordType } from '@/api/generated';

import { localRowsCommitted, syncedRowsCommitted } from './actions';
import { mergeNewestFirst } from './mergeNewestFirst';
import type { AnyRecord, RecordRow, RecordsByType } from './types';
import { accountOpened } from '../session/actions';

/** Each list is sorted newest first. */
type RecordsState = { readonly [Type in RecordType]: readonly RecordsByType[Type][] };

const INITIAL_STATE: RecordsState = {
  calls: [],
  check_ins: [],
  journal_entries: [],
  shifts: [],
  skill_entries: [],
};

function isDeepEqual(value: unknown, other: unknown): boolean {
  return copyWithStructuralSharing(value, other) === value;
}

/**
 * A null change deletes its record. Returns `records` itself when no content changes, so that the server's
 * acknowledgement of a save re-renders no list.
 */
function applyChanges<Item extends AnyRecord>(
  records: readonly Item[],
  changes: [id: string, record: Item | null][],
  getTimestamp: (record: Item) => string,
): readonly Item[] {
  const changesById = new Map(changes);
  const unchangedRecords: Item[] = [];
  for (const record of records) {
    if (!changesById.has(record.id)) {
      unchangedRecords.push(record);
    } else if (isDeepEqual(record, changesById.get(record.id))) {
      unchangedRecords.push(record);
      changesById.delete(record.id);
    }
  }
  const savedRecords = [...changesById.values()].filter((record) => record !== null);
  const hasChanged = savedRecords.length > 0 || unchangedRecords.length < records.length;
  return hasChanged ? mergeNewestFirst(unchangedRecords, savedRecords, getTimestamp) : records;
}

type BuildList = <Type extends RecordType>(
  recordType: Type,
  getTimestamp: (record: RecordsByType[Type]) => string,
) => readonly RecordsByType[Type][];

/** Calls `buildList` for each record type, with the getter of the timestamp that orders its list. */
function buildState(buildList: BuildList): RecordsState {
  return {
    calls: buildList('calls', (call) => call.occurred_at),
    check_ins: buildList('check_ins', (checkIn) => checkIn.created_at),
    journal_entries: buildList('journal_entries', (entry) => entry.created_at),
    shifts: buildList('shifts', (shift) => shift.starts_at),
    skill_entries: buildList('skill_entries', (entry) => entry.performed_at),
  };
}

function sortLists(unsortedLists: RecordsState): RecordsState {
  return buildState((recordType, getTimestamp) =>
    mergeNewestFirst([], unsortedLists[recordType], getTimestamp),
  );
}

function applyRows(state: RecordsState, rows: RecordRow[]): RecordsState {
  return buildState((recordType, getTimestamp) => {
    const changedRows = rows.filter((row) => row.recordType === recordType);
    if (changedRows.length === 0) {
      return state[recordType];
    }
    return applyChanges(
      state[recordType],
      changedRows.map((row) => [row.id, row.record as RecordsByType[typeof recordType] | null]),
      getTimestamp,
    );
  });
}

/** A plain reducer, because createSlice would make Immer traverse and freeze the whole logbook. */
export function recordsReducer(state = INITIAL_STATE, action: UnknownAction): RecordsState {
  if (accountOpened.match(action)) {
    return sortLists(action.payload.recordLists);
  }
  if (localRowsCommitted.match(action) || syncedRowsCommitted.match(action)) {
    return applyRows(state, action.payload);
  }
  return state;
}
