import { useState } from 'react';

import type { WizardStep } from '@/constants/wizardSteps';
import { useNow } from '@/hooks/dates/useNow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { CallDraft, CallFields } from '@/lib/calls/callDraft';
import { callDraftChanged, selectHasCallDraft } from '@/store/callDrafts/slice';
import { openCallDraft } from '@/store/calls/thunks';

type CallDraftControls = {
  draft: CallDraft;
  isStored: boolean;
  changeFields: (changes: Partial<CallFields>) => void;
  changeStep: (step: WizardStep) => void;
};

function applyChanges(draft: CallDraft, changes: Partial<CallFields>): CallDraft {
  return { ...draft, fields: { ...draft.fields, ...changes } };
}

/**
 * Stores the draft from the first change of a field onward, so browsing the steps leaves no empty draft.
 * Until then a new call's occurred_at follows the clock, because a blank wizard can stay open for hours.
 */
export function useCallDraft(draftId: string | undefined): CallDraftControls {
  const dispatch = useAppDispatch();
  const now = useNow();
  const [draft, setDraft] = useState(() => dispatch(openCallDraft(draftId)));
  const [isBlank, setIsBlank] = useState(draft.id !== draftId);
  const isStored = useAppSelector((state) => selectHasCallDraft(state, draft.id));

  function changeFields(changes: Partial<CallFields>): void {
    const occurredAt = isBlank ? new Date().toISOString() : draft.fields.occurred_at;
    const changedDraft = applyChanges(draft, { occurred_at: occurredAt, ...changes });
    setIsBlank(false);
    setDraft(changedDraft);
    dispatch(callDraftChanged(changedDraft));
  }

  function changeStep(step: WizardStep): void {
    const changedDraft = { ...draft, step };
    setDraft(changedDraft);
    if (isStored) {
      dispatch(callDraftChanged(changedDraft));
    }
  }

  return {
    draft: isBlank ? applyChanges(draft, { occurred_at: now.toISOString() }) : draft,
    isStored,
    changeFields,
    changeStep,
  };
}
