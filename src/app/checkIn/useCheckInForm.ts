import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { CheckIn } from '@/api/generated';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useNow } from '@/hooks/dates/useNow';
import { type FlagReview, useFlagReview } from '@/hooks/drafts/useFlagReview';
import { useTextDraft } from '@/hooks/drafts/useTextDraft';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { getFutureTimeError } from '@/lib/calls/validation';
import { type CheckInValues, EMPTY_CHECK_IN_VALUES, isCheckInEmpty } from '@/lib/checkIns/checkInValues';
import { parseSleepHours } from '@/lib/checkIns/parseSleepHours';
import { getLengthError } from '@/lib/text/getLengthError';
import { playErrorHaptic } from '@/services/haptics';
import { selectCheckInById } from '@/store/records/selectors';
import { editRecord } from '@/store/records/thunks';

export type CheckInForm = {
  /** The edited check-in as it was when the sheet opened. */
  savedCheckIn: CheckIn | undefined;
  isPostCall: boolean;
  values: CheckInValues;
  createdAt: string;
  sleepText: string;
  note: string;
  review: FlagReview;
  isEmpty: boolean;
  hasChanges: boolean;
  hasUnsavedNote: boolean;
  isSaving: boolean;
  /** Explains a refused save beside the Save button, which stays visible while the fields scroll. */
  saveError: string | undefined;
  timeError: string | undefined;
  changeValues: (changes: Partial<CheckInValues>) => void;
  changeSleepText: (text: string) => void;
  changeNote: (text: string) => void;
  discardNote: () => void;
  /** Resolves with true after the check-in has committed. */
  saveCheckIn: () => Promise<boolean>;
};

export function useCheckInForm(params: { callId?: string; checkInId?: string }): CheckInForm {
  const dispatch = useAppDispatch();
  const now = useNow();
  const showToast = useToast();
  const { isWriting, runWrite } = useLocalWrite();
  const [savedCheckIn] = useState(useAppSelector((state) => selectCheckInById(state, params.checkInId)));
  const [id] = useState(() => savedCheckIn?.id ?? randomUUID());
  const [values, setValues] = useState<CheckInValues>(savedCheckIn ?? EMPTY_CHECK_IN_VALUES);
  const [sleepText, setSleepText] = useState(String(values.sleep_hours ?? ''));
  const [wasBlocked, setWasBlocked] = useState(false);
  const { draft, isStored, changeDraft, removeDraft } = useTextDraft({
    draftKey: `checkInNote:${params.checkInId ?? params.callId ?? 'general'}`,
    savedText: savedCheckIn?.note ?? '',
  });
  const kind = savedCheckIn?.kind ?? (params.callId ? 'post_call' : 'general');
  const isPostCall = kind === 'post_call';
  const review = useFlagReview(draft, changeDraft, { isPersonal: !isPostCall });
  const sleepError = parseSleepHours(sleepText).error;
  const isEmpty = !sleepError && isCheckInEmpty(values, draft.text);
  const createdAt = values.created_at ?? now.toISOString();
  const timeError = getFutureTimeError(createdAt, now);
  const hasChanges = isStored || (values !== savedCheckIn && !isEmpty);

  function changeValues(changes: Partial<CheckInValues>): void {
    setValues((current) => ({
      ...current,
      created_at: current.created_at ?? new Date().toISOString(),
      ...changes,
    }));
  }

  function changeSleepText(text: string): void {
    setSleepText(text);
    changeValues({ sleep_hours: parseSleepHours(text).hours });
  }

  function getSaveError(): string | undefined {
    if (sleepError) {
      return 'Check your hours of sleep.';
    }
    return isEmpty ? 'Answer at least one, and skip the rest.' : undefined;
  }

  async function writeCheckIn(): Promise<void> {
    const checkIn = {
      ...values,
      id,
      kind,
      created_at: values.created_at ?? new Date().toISOString(),
      call_id: savedCheckIn?.call_id ?? params.callId ?? null,
      note: draft.text.trim() || null,
    };
    await dispatch(editRecord('check_ins', id, () => checkIn, { field: 'note', text: draft.baseText }));
    removeDraft();
    showToast('Check-in saved');
  }

  async function saveCheckIn(): Promise<boolean> {
    if (isEmpty || sleepError || timeError || getLengthError(draft.text, MAX_TEXT_LENGTHS.checkInNote)) {
      playErrorHaptic();
      setWasBlocked(true);
      return false;
    }
    return !hasChanges || (review.checkText() && runWrite(writeCheckIn));
  }

  return {
    savedCheckIn,
    isPostCall,
    values,
    createdAt,
    sleepText,
    note: draft.text,
    review,
    isEmpty,
    hasChanges,
    hasUnsavedNote: isStored,
    isSaving: isWriting,
    saveError: wasBlocked ? getSaveError() : undefined,
    timeError,
    changeValues,
    changeSleepText,
    changeNote: (text) => changeDraft({ text }),
    discardNote: removeDraft,
    saveCheckIn,
  };
}
