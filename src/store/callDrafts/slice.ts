import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CallDraft } from '@/lib/calls/callDraft';
import type { RootState } from '@/store/types';

type CallDraftsState = { draftsById: Record<string, CallDraft> };

const initialState: CallDraftsState = { draftsById: {} };

/** Drafts hold unscanned text, so they are persisted on the device and never synced. */
export const callDraftsSlice = createSlice({
  name: 'callDrafts',
  initialState,
  reducers: {
    callDraftChanged(state, { payload: draft }: PayloadAction<CallDraft>) {
      state.draftsById[draft.id] = draft;
    },
    callDraftRemoved(state, { payload: draftId }: PayloadAction<string>) {
      delete state.draftsById[draftId];
    },
  },
});

export const { callDraftChanged, callDraftRemoved } = callDraftsSlice.actions;

export function selectCallDraftById(state: RootState, draftId: string): CallDraft | undefined {
  return state.callDrafts.draftsById[draftId];
}

export function selectHasCallDraft(state: RootState, draftId: string): boolean {
  return draftId in state.callDrafts.draftsById;
}

/** Most recently started first. */
export const selectCallDrafts: (state: RootState) => readonly CallDraft[] = createSelector(
  (state: RootState) => state.callDrafts.draftsById,
  (draftsById) => Object.values(draftsById).reverse(),
);

export function selectCallDraftCount(state: RootState): number {
  return selectCallDrafts(state).length;
}
