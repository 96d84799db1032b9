import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useToast } from '@/hooks/useToast';
import { getLengthError } from '@/lib/text/getLengthError';
import type { TextDraft } from '@/store/textDrafts/slice';

import { type FlagReview, useFlagReview } from './useFlagReview';
import { useHasCrisisLanguage } from './useHasCrisisLanguage';
import { type TextDraftOptions, useTextDraft } from './useTextDraft';

type TextEditorOptions = TextDraftOptions & {
  characterLimit: number;
  /** See the option of useFlagReview. */
  isPersonal?: boolean;
  savedMessage: string;
  /** Writes the record, and rejects on failure. */
  saveText: (text: string, baseText: string) => Promise<unknown>;
};

export type TextEditor = {
  draft: TextDraft;
  review: FlagReview;
  hasDraft: boolean;
  hasCrisisLanguage: boolean;
  isPersonal: boolean;
  /** False while the text is too long, or required and blank. */
  isValid: boolean;
  isSaving: boolean;
  error: string | undefined;
  changeDraft: (changes: Partial<TextDraft>) => void;
  /** Resolves with false, and leaves the screen open, if the text cannot be saved yet. */
  saveAndClose: () => Promise<boolean>;
  discardAndClose: () => void;
};

/**
 * Runs a full-screen autosaving editor. Leaving the screen in any way saves the record, unless a flag is
 * unresolved or the text is too long; the draft then stays on the device.
 */
export function useTextEditor({
  characterLimit,
  isPersonal = false,
  savedMessage,
  saveText,
  ...draftOptions
}: TextEditorOptions): TextEditor {
  const navigation = useNavigation();
  const showToast = useToast();
  const { isWriting, runWrite } = useLocalWrite();
  const { draft, isStored, changeDraft, removeDraft } = useTextDraft(draftOptions);
  const review = useFlagReview(draft, changeDraft, { isPersonal });
  const isFinishedRef = useRef(false);
  const hasCrisisLanguage = useHasCrisisLanguage(draft.text);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const lengthError = getLengthError(draft.text, characterLimit);
  const isTextMissing = draftOptions.isRequired === true && draft.text.trim() === '';
  const isValid = lengthError === undefined && !isTextMissing;

  function saveDraft(): Promise<boolean> {
    return runWrite(async () => {
      await saveText(draft.text.trim(), draft.baseText);
      removeDraft();
      showToast(savedMessage);
    });
  }

  function closeScreen(): void {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  async function saveAndClose(): Promise<boolean> {
    setHasAttemptedSave(true);
    // Writing unchanged text would advance updated_at and overwrite a newer edit from another device.
    const isUnchanged = !isStored && draftOptions.appendedText === undefined;
    const isSaved = isValid && (isUnchanged || (review.checkText() && (await saveDraft())));
    if (isSaved) {
      closeScreen();
    }
    return isSaved;
  }

  function discardAndClose(): void {
    removeDraft();
    closeScreen();
  }

  const handleLeave = useEffectEvent(() => {
    if (!isStored || isFinishedRef.current) {
      return;
    }
    if (isValid && review.countBlockingFlags() === 0) {
      void saveDraft();
    } else {
      showToast('Kept as a draft on this phone');
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  return {
    draft,
    review,
    hasDraft: isStored,
    hasCrisisLanguage,
    isPersonal,
    isValid,
    isSaving: isWriting,
    error: hasAttemptedSave && isTextMissing ? 'Write a few words first.' : lengthError,
    changeDraft,
    saveAndClose,
    discardAndClose,
  };
}
