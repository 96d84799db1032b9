import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { findUnresolvedFlags } from '@/lib/flagReview/flags';
import { getLengthError } from '@/lib/text/getLengthError';

import { type FlagReview, useFlagReview } from './useFlagReview';
import { useLocalWrite } from './useLocalWrite';
import { type TextDraftOptions, useTextDraft } from './useTextDraft';
import { useToast } from './useToast';

type TextEditorOptions = TextDraftOptions & {
  characterLimit: number;
  isScanned: boolean;
  savedMessage: string;
  /** Writes the record, and rejects on failure. */
  saveText: (text: string, baseUpdatedAt: string | null) => Promise<unknown>;
};

type TextEditor = {
  text: string;
  review: FlagReview;
  hasDraft: boolean;
  isSaving: boolean;
  changeText: (text: string) => void;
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
  isScanned,
  savedMessage,
  saveText,
  ...draftOptions
}: TextEditorOptions): TextEditor {
  const navigation = useNavigation();
  const showToast = useToast();
  const { isWriting, runWrite } = useLocalWrite();
  const { draft, isStored, changeDraft, removeDraft } = useTextDraft(draftOptions);
  const review = useFlagReview(draft, changeDraft);
  const isFinishedRef = useRef(false);
  const isWithinLimit = getLengthError(draft.text, characterLimit) === undefined;

  function saveDraft(): Promise<boolean> {
    return runWrite(async () => {
      await saveText(draft.text.trim(), draft.baseUpdatedAt);
      removeDraft();
      showToast(savedMessage);
    });
  }

  function closeScreen(): void {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  async function saveAndClose(): Promise<boolean> {
    // Writing unchanged text would advance updated_at and overwrite a newer edit from another device.
    const isUnchanged = !isStored && draftOptions.appendedText === undefined;
    const isSaved =
      isUnchanged || (isWithinLimit && (!isScanned || review.checkText()) && (await saveDraft()));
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
    const hasChanges = isStored && !isFinishedRef.current;
    if (hasChanges && isWithinLimit && (!isScanned || findUnresolvedFlags(draft).length === 0)) {
      void saveDraft();
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  return {
    text: draft.text,
    review,
    hasDraft: isStored,
    isSaving: isWriting,
    changeText: (text) => changeDraft({ text }),
    saveAndClose,
    discardAndClose,
  };
}
