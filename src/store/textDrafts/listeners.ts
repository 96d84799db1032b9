import { randomUUID } from 'expo-crypto';

import { createReviewedText } from '@/lib/flagReview/flags';

import {
  selectTextDraft,
  selectTextDraftIds,
  type TextDraft,
  textDraftChanged,
  textDraftRemoved,
} from './slice';
import { selectCallCheckIn } from '../calls/selectors';
import { messageDequeued } from '../companion/slice';
import { selectCallById, selectCheckInById } from '../records/selectors';
import { accountOpened } from '../session/actions';
import { selectIsFirstDownload } from '../sync/selectors';
import type { AppStartListening, AppThunk, RootState } from '../types';

/** The kinds of draft that only the screen of a saved record can open, unless their id is `general`. */
const RECORD_DRAFT_KINDS = ['reflection', 'checkInNote', 'shareComment', 'message:companion'] as const;

function isDraftReachable(state: RootState, kind: (typeof RECORD_DRAFT_KINDS)[number], id: string): boolean {
  if (id === 'general' || selectCheckInById(state, id)) {
    return true;
  }
  // A call that has a check-in opens the draft of that check-in instead.
  const isSuperseded = kind === 'checkInNote' && selectCallCheckIn(state, id) !== undefined;
  return selectCallById(state, id) !== undefined && !isSuperseded;
}

/** A call_id makes the editor scan the text as a call's, also when no record has that id. */
function buildJournalDraftAction(draft: TextDraft, callId: string): ReturnType<typeof textDraftChanged> {
  const entryHeader = {
    id: randomUUID(),
    prompt_id: null,
    call_id: callId,
    is_conflict_copy: false,
    created_at: new Date().toISOString(),
  };
  return textDraftChanged({ key: `journal:${entryHeader.id}`, draft: { ...draft, entryHeader } });
}

function convertOrphanedDrafts(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    for (const kind of RECORD_DRAFT_KINDS) {
      for (const id of selectTextDraftIds(state, kind)) {
        const draft = selectTextDraft(state, `${kind}:${id}`);
        if (draft && !isDraftReachable(state, kind, id)) {
          // A draft is blank when the user has cleared the record's saved text.
          if (draft.text.trim() !== '') {
            dispatch(buildJournalDraftAction(draft, id));
          }
          dispatch(textDraftRemoved(`${kind}:${id}`));
        }
      }
    }
  };
}

function convertOrphanedCompanionMessages(): AppThunk {
  return (dispatch, getState) => {
    for (const { id, call_id, intent, text } of getState().companion.outbox) {
      if (call_id !== null && selectCallById(getState(), call_id) === undefined) {
        // The text of every other intent is a fixed shortcut.
        if (intent === 'chat') {
          dispatch(buildJournalDraftAction({ ...createReviewedText(text), baseText: '' }, call_id));
        }
        dispatch(messageDequeued(id));
      }
    }
  };
}

export function addTextDraftListeners(startListening: AppStartListening): void {
  // Unsaved text becomes a journal draft when another device has deleted its record, or a reset has lost it.
  // This runs at start-up, when no editor has it open.
  startListening({
    predicate: (action, state) => accountOpened.match(action) && !selectIsFirstDownload(state),
    effect: (_action, { dispatch }) => {
      dispatch(convertOrphanedDrafts());
      dispatch(convertOrphanedCompanionMessages());
    },
  });
}
