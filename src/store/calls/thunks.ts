import { randomUUID } from 'expo-crypto';

import { type CallDraft, convertDraftToCall, createCallDraft, createEditDraft } from '@/lib/calls/callDraft';
import { callDraftRemoved, selectCallDraftById } from '@/store/callDrafts/slice';
import { selectCallById, selectShifts } from '@/store/records/selectors';
import { deleteRecord, saveRecord } from '@/store/records/thunks';
import { selectEditBase } from '@/store/sync/selectors';
import { textDraftRemoved } from '@/store/textDrafts/slice';
import type { AppThunk } from '@/store/types';

/** Returns the stored draft with draftId, or a copy of the call with that id, or a new draft. Stores nothing. */
export function openCallDraft(draftId = ''): AppThunk<CallDraft> {
  return (_dispatch, getState) => {
    const call = selectCallById(getState(), draftId);
    return (
      selectCallDraftById(getState(), draftId) ??
      (call
        ? createEditDraft(call, selectEditBase(getState(), 'calls', call))
        : createCallDraft(randomUUID, new Date()))
    );
  };
}

/** Removes the draft only after the call has committed, so a failed write loses nothing. */
export function saveCallDraft(draft: CallDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const call = convertDraftToCall(draft, selectShifts(getState()), selectCallById(getState(), draft.id));
    await dispatch(saveRecord('calls', call, { baseUpdatedAt: draft.baseUpdatedAt }));
    dispatch(callDraftRemoved(draft.id));
  };
}

/** Also removes the call's drafts, which no screen could open afterwards. */
export function deleteCall(callId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(deleteRecord('calls', callId));
    dispatch(callDraftRemoved(callId));
    dispatch(textDraftRemoved(`reflection:${callId}`));
    dispatch(textDraftRemoved(`checkInNote:${callId}`));
    dispatch(textDraftRemoved(`shareComment:${callId}`));
  };
}
