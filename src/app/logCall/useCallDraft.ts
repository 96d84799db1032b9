import { useState } from 'react';

import type { WizardStep } from '@/constants/wizardSteps';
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

/** Stores the draft from the first change of a field onward, so browsing the steps leaves no empty draft. */
export function useCallDraft(draftId: string | undefined): CallDraftControls {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(() => dispatch(openCallDraft(draftId)));
  const isStored = useAppSelector((state) => selectHasCallDraft(state, draft.id));

  function changeFields(changes: Partial<CallFields>): void {
    const changedDraft = { ...draft, fields: { ...draft.fields, ...changes } };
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

  return { draft, isStored, changeFields, changeStep };
}
