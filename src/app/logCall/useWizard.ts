import { StackActions, useNavigation } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { WIZARD_STEPS, type WizardStep } from '@/constants/wizardSteps';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useNow } from '@/hooks/dates/useNow';
import { type FlagReview, useFlagReview } from '@/hooks/drafts/useFlagReview';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { type CallDraft, type CallFields, isEditDraft } from '@/lib/calls/callDraft';
import {
  type CallErrors,
  findFirstInvalidStep,
  getStepError,
  validateCallFields,
} from '@/lib/calls/validation';
import { playErrorHaptic } from '@/services/haptics';
import { saveCallDraft } from '@/store/calls/thunks';
import { selectRecordSyncStatus } from '@/store/sync/selectors';

import { useCallDraft } from './useCallDraft';

export type Wizard = {
  draft: CallDraft;
  stepIndex: number;
  isStored: boolean;
  errors: CallErrors;
  /** How often an error has stopped the user on this step. Missing values are reported only after that. */
  blockedCount: number;
  review: FlagReview;
  isSaving: boolean;
  changeFields: (changes: Partial<CallFields>) => void;
  /** Opens step even if the current one is incomplete. Only invalid vitals prevent a forward jump. */
  jumpToStep: (step: WizardStep) => void;
  /** Opens step, by default the next one, if the current one is valid. */
  advanceToStep: (step?: WizardStep) => void;
  openPreviousStep: () => void;
  scrollToEnd: () => void;
  saveCall: () => Promise<void>;
};

export type WizardProps = { wizard: Wizard };

export function useWizard(draftId: string | undefined, scrollRef: RefObject<ScrollView | null>): Wizard {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { isWriting, runWrite } = useLocalWrite();
  const { draft, isStored, changeFields, changeStep } = useCallDraft(draftId);
  const isRejected = useAppSelector(
    (state) => selectRecordSyncStatus(state, 'calls', draft.id) === 'rejected',
  );
  const [blockedCount, setBlockedCount] = useState(0);
  const review = useFlagReview(draft.fields.notes, (notes) => changeFields({ notes }), {
    isAlwaysOpen: draft.step === 'review',
  });
  const errors = validateCallFields(draft.fields, useNow());
  const stepIndex = WIZARD_STEPS.indexOf(draft.step);

  function scrollToTop(): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openStep(step: WizardStep): void {
    Keyboard.dismiss();
    scrollToTop();
    setBlockedCount(0);
    changeStep(step);
  }

  function reportErrors(): void {
    playErrorHaptic();
    setBlockedCount((count) => count + 1);
  }

  function advanceToStep(step = WIZARD_STEPS[stepIndex + 1] ?? 'review'): void {
    if (getStepError(errors, draft.step)) {
      reportErrors();
    } else {
      openStep(step);
    }
  }

  function jumpToStep(step: WizardStep): void {
    if (draft.step === 'vitals' && WIZARD_STEPS.indexOf(step) > stepIndex) {
      advanceToStep(step);
    } else {
      openStep(step);
    }
  }

  function closeAfterSave(): void {
    showToast('Call saved');
    if (isEditDraft(draft)) {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace('CheckIn', { callId: draft.id, isAfterSave: true }));
    }
  }

  async function saveCall(): Promise<void> {
    const invalidStep = findFirstInvalidStep(errors);
    if (invalidStep) {
      openStep(invalidStep);
      reportErrors();
    } else if (!review.checkText()) {
      scrollToTop();
    } else if (!isStored && !isRejected) {
      // Writing an unchanged call would advance updated_at and overwrite a newer edit from another device.
      navigation.goBack();
    } else if (await runWrite(() => dispatch(saveCallDraft(draft)))) {
      closeAfterSave();
    }
  }

  return {
    draft,
    stepIndex,
    isStored,
    errors,
    blockedCount,
    review,
    isSaving: isWriting,
    changeFields,
    jumpToStep,
    advanceToStep,
    openPreviousStep: () => openStep(WIZARD_STEPS[stepIndex - 1] ?? 'dispatch'),
    scrollToEnd: () => scrollRef.current?.scrollToEnd(),
    saveCall,
  };
}
