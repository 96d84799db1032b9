import type { UnknownAction } from '@reduxjs/toolkit';

import type { RecordType } from '@/api/generated';

import { localRowsCommitted, syncedRowsCommitted } from './actions';
import { mergeNewestFirst } from './mergeNewestFirst';
import type { RecordRow, RecordsByType } from './types';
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

function applyRows(state: RecordsState, rows: RecordRow[]): RecordsState {
  function updateList<Type extends RecordType>(
    recordType: Type,
    getTimestamp: (record: RecordsByType[Type]) => string,
  ): readonly RecordsByType[Type][] {
    const changedRows = rows.filter((row) => row.recordType === recordType);
    if (changedRows.length === 0) {
      return state[recordType];
    }
    const changesById = new Map(changedRows.map((row) => [row.id, row.record as RecordsByType[Type] | null]));
    const unchangedRecords = state[recordType].filter((record) => !changesById.has(record.id));
    const savedRecords = [...changesById.values()].filter((record) => record !== null);
    return mergeNewestFirst(unchangedRecords, savedRecords, getTimestamp);
  }

  return {
    calls: updateList('calls', (call) => call.occurred_at),
    check_ins: updateList('check_ins', (checkIn) => checkIn.created_at),
    journal_entries: updateList('journal_entries', (entry) => entry.created_at),
    shifts: updateList('shifts', (shift) => shift.starts_at),
    skill_entries: updateList('skill_entries', (entry) => entry.performed_at),
  };
}

/** A plain reducer, because createSlice would make Immer traverse and freeze the whole logbook. */
export function recordsReducer(state = INITIAL_STATE, action: UnknownAction): RecordsState {
  if (accountOpened.match(action)) {
    return applyRows(INITIAL_STATE, action.payload.rows);
  }
  if (localRowsCommitted.match(action) || syncedRowsCommitted.match(action)) {
    return applyRows(state, action.payload);
  }
  return state;
}
