import { createSelector } from '@reduxjs/toolkit';

import type { Call, CheckIn, JournalEntry, Shift, SkillEntry } from '@/api/generated';

import type { AnyRecord } from './types';
import type { RootState } from '../types';

// Each list is sorted newest first and keeps its reference until a record of its type changes.
export const selectCalls = (state: RootState): readonly Call[] => state.records.calls;
export const selectCheckIns = (state: RootState): readonly CheckIn[] => state.records.check_ins;
export const selectJournalEntries = (state: RootState): readonly JournalEntry[] =>
  state.records.journal_entries;
export const selectShifts = (state: RootState): readonly Shift[] => state.records.shifts;
export const selectSkillEntries = (state: RootState): readonly SkillEntry[] => state.records.skill_entries;

function createByIdSelector<Item extends AnyRecord>(
  selectRecords: (state: RootState) => readonly Item[],
): (state: RootState, id: string | null | undefined) => Item | undefined {
  const selectRecordsById = createSelector([selectRecords], (records) => {
    const recordsById = new Map<string, Item>();
    records.forEach((record) => recordsById.set(record.id, record));
    return recordsById;
  });
  return (state, id) => (id ? selectRecordsById(state).get(id) : undefined);
}

export const selectCallById = createByIdSelector(selectCalls);
export const selectCheckInById = createByIdSelector(selectCheckIns);
export const selectJournalEntryById = createByIdSelector(selectJournalEntries);
export const selectShiftById = createByIdSelector(selectShifts);
export const selectSkillEntryById = createByIdSelector(selectSkillEntries);
