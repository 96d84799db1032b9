import { createSelector } from '@reduxjs/toolkit';

import type { Call, CheckIn, JournalEntry, RecordType, Shift, SkillEntry } from '@/api/generated';

import type { AnyRecord } from './types';
import type { RootState } from '../types';

// Each list is sorted newest first and keeps its reference until a record of its type changes.
export const selectCalls = (state: RootState): readonly Call[] => state.records.calls;
export const selectCheckIns = (state: RootState): readonly CheckIn[] => state.records.check_ins;
export const selectJournalEntries = (state: RootState): readonly JournalEntry[] =>
  state.records.journal_entries;
export const selectShifts = (state: RootState): readonly Shift[] => state.records.shifts;
export const selectSkillEntries = (state: RootState): readonly SkillEntry[] => state.records.skill_entries;

type OptionalId = string | null | undefined;

function createByIdSelector<Item extends AnyRecord>(
  selectRecords: (state: RootState) => readonly Item[],
): (state: RootState, id: OptionalId) => Item | undefined {
  // One memoized scan for each id costs less than rebuilding an index of every record after each save.
  return createSelector([selectRecords, (_state: RootState, id: OptionalId) => id], (records, id) =>
    id ? records.find((record) => record.id === id) : undefined,
  );
}

export const selectCallById = createByIdSelector(selectCalls);
export const selectCheckInById = createByIdSelector(selectCheckIns);
export const selectJournalEntryById = createByIdSelector(selectJournalEntries);
export const selectShiftById = createByIdSelector(selectShifts);
export const selectSkillEntryById = createByIdSelector(selectSkillEntries);

export function selectRecordCount(state: RootState, recordType: RecordType): number {
  return state.records[recordType].length;
}

/** The time under which the record is listed. */
export function selectRecordTimestamp(
  state: RootState,
  recordType: RecordType,
  id: string,
): string | undefined {
  switch (recordType) {
    case 'calls':
      return selectCallById(state, id)?.occurred_at;
    case 'check_ins':
      return selectCheckInById(state, id)?.created_at;
    case 'journal_entries':
      return selectJournalEntryById(state, id)?.created_at;
    case 'shifts':
      return selectShiftById(state, id)?.starts_at;
    case 'skill_entries':
      return selectSkillEntryById(state, id)?.performed_at;
  }
}
