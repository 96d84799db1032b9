import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReviewedText } from '@/lib/flagReview/flags';
import type { JournalEntryHeader } from '@/lib/journal/entryHeader';
import type { RootState } from '@/store/types';

type TextDraftKind =
  | 'reflection'
  | 'checkInNote'
  | 'journal'
  | 'message'
  | 'message:companion'
  | 'shareComment'
  | 'reply'
  | 'supportRequest';

/** A kind of text, followed by the id of the record that it belongs to. */
export type TextDraftKey = `${TextDraftKind}:${string}`;

export type TextDraft = ReviewedText & {
  /** The record's text when the edit began. */
  baseText: string;
  /** Set for a journal draft only. */
  entryHeader?: JournalEntryHeader;
};

type TextDraftsState = { draftsByKey: Record<TextDraftKey, TextDraft> };

const initialState: TextDraftsState = { draftsByKey: {} };

/** Autosaved editor text. It is unscanned, so it is persisted on the device and never synced. */
export const textDraftsSlice = createSlice({
  name: 'textDrafts',
  initialState,
  reducers: {
    textDraftChanged(state, { payload }: PayloadAction<{ key: TextDraftKey; draft: TextDraft }>) {
      state.draftsByKey[payload.key] = payload.draft;
    },
    textDraftRemoved(state, { payload: key }: PayloadAction<TextDraftKey>) {
      delete state.draftsByKey[key];
    },
  },
});

export const { textDraftChanged, textDraftRemoved } = textDraftsSlice.actions;

export function selectTextDraft(state: RootState, key: TextDraftKey): TextDraft | undefined {
  return state.textDrafts.draftsByKey[key];
}

/** For list rows: the result does not change while the user types. */
export function selectHasTextDraft(state: RootState, key: TextDraftKey): boolean {
  return key in state.textDrafts.draftsByKey;
}

/** Returns the id part of each stored key of one kind. */
export function selectTextDraftIds(state: RootState, kind: TextDraftKind): string[] {
  return Object.keys(state.textDrafts.draftsByKey)
    .filter((key) => key.slice(0, key.lastIndexOf(':')) === kind)
    .map((key) => key.slice(kind.length + 1));
}

export function selectTextDraftCount(state: RootState): number {
  return Object.keys(state.textDrafts.draftsByKey).length;
}
