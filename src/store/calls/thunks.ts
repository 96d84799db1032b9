import { randomUUID } from 'expo-crypto';

import type { Call } from '@/api/generated';
import { type CallDraft, convertDraftToCall, createCallDraft } from '@/lib/calls/callDraft';
import { createEditDraft, rebaseDraft } from '@/lib/calls/editDraft';

import { callDraftRemoved, selectCallDraftById } from '../callDrafts/slice';
import { getComposerDraftKey, outgoingMessagesRemoved } from '../companion/slice';
import { flushPersistedState } from '../persistence/thunks';
import type { DraftBase } from '../records/conflictCopy';
import { selectCallById, selectShifts } from '../records/selectors';
import { deleteRecord, editRecord } from '../records/thunks';
import { textDraftRemoved } from '../textDrafts/slice';
import type { AppThunk } from '../types';

/** Returns the stored draft with draftId, or a copy of the call with that id, or a new draft. Stores nothing. */
export function openCallDraft(draftId = ''): AppThunk<CallDraft> {
  return (_dispatch, getState) => {
    const call = selectCallById(getState(), draftId);
    const storedDraft = selectCallDraftById(getState(), draftId);
    if (storedDraft) {
      return rebaseDraft(storedDraft, call);
    }
    return call ? createEditDraft(call) : createCallDraft(randomUUID, new Date());
  };
}

/** Removes the draft only after the call has committed, so a failed write loses nothing. */
export function saveCallDraft(draft: CallDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const shifts = selectShifts(getState());
    await dispatch(
      editRecord(
        'calls',
        draft.id,
        (storedCall) => convertDraftToCall(rebaseDraft(draft, storedCall), shifts, storedCall),
        { field: 'notes', text: draft.baseFields?.notes.text ?? '' },
      ),
    );
    dispatch(callDraftRemoved(draft.id));
    // Writes are throttled, so the stored draft can still hold text that was redacted a moment ago.
    await dispatch(flushPersistedState());
  };
}

/** Applies changes to the latest version of call. Restores call if another device has deleted it. */
export function changeCall(
  call: Call,
  changes: Partial<Call>,
  draftBase?: DraftBase,
): AppThunk<Promise<void>> {
  return editRecord('calls', call.id, (storedCall = call) => ({ ...storedCall, ...changes }), draftBase);
}

/** Also removes the call's drafts and unsent messages, which no screen could open afterwards. */
export function deleteCall(callId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(deleteRecord('calls', callId));
    dispatch(callDraftRemoved(callId));
    dispatch(textDraftRemoved(`reflection:${callId}`));
    dispatch(textDraftRemoved(`checkInNote:${callId}`));
    dispatch(textDraftRemoved(`shareComment:${callId}`));
    dispatch(textDraftRemoved(getComposerDraftKey(callId)));
    dispatch(outgoingMessagesRemoved(callId));
  };
}
