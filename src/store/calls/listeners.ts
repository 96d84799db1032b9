import { randomUUID } from 'expo-crypto';

import { accountOpened } from '../session/actions';
import { selectTextDraft, textDraftChanged, type TextDraftKey, textDraftRemoved } from '../textDrafts/slice';
import type { AppStartListening, AppThunk } from '../types';

function convertToJournalDraft(draftKey: TextDraftKey, callId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectTextDraft(getState(), draftKey);
    if (draft === undefined) {
      return;
    }
    const entryHeader = {
      id: randomUUID(),
      prompt_id: null,
      call_id: callId,
      is_conflict_copy: false,
      created_at: new Date().toISOString(),
    };
    dispatch(textDraftChanged({ key: `journal:${entryHeader.id}`, draft: { ...draft, entryHeader } }));
    dispatch(textDraftRemoved(draftKey));
  };
}

export function addCallListeners(startListening: AppStartListening): void {
  // No screen can open the text drafts of a call that another device deleted, so they become journal drafts.
  // This runs at start-up, when no editor has them open.
  startListening({
    actionCreator: accountOpened,
    effect: ({ payload }, { dispatch }) => {
      for (const id of payload.deletedCallIds) {
        dispatch(convertToJournalDraft(`reflection:${id}`, id));
        dispatch(convertToJournalDraft(`checkInNote:${id}`, id));
      }
    },
  });
}
