import { OFFLINE_ERROR } from '@/api/errors';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { getLengthError } from '@/lib/text/getLengthError';
import { selectIsOffline } from '@/store/connectivity/slice';
import type { TextDraftKey } from '@/store/textDrafts/slice';

import { type FlagReview, useFlagReview } from './useFlagReview';
import { useTextDraft } from './useTextDraft';

export type MessageDraft = {
  /** For TextField. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    characterLimit: number;
    readOnly: boolean;
  };
  /** For ReviewedSaveButtons. */
  buttonProps: { review: FlagReview; isBlocked: boolean; isLoading: boolean };
  review: FlagReview;
  /** Passes the trimmed text to sendRequest unless it is refused, and clears the draft only after a success. */
  sendDraft: (sendRequest: (text: string) => Promise<void>) => Promise<void>;
};

/** The optional message of a form that is sent to other people: autosaved, length-checked and scanned. */
export function useMessageDraft(draftKey: TextDraftKey, { isStrict = false } = {}): MessageDraft {
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const { isWriting, runWrite } = useServerWrite();
  const { draft, changeDraft, clearSentText } = useTextDraft({ draftKey });
  const review = useFlagReview(draft, changeDraft, { isStrict });
  const characterLimit = MAX_TEXT_LENGTHS.message;
  const blockingError = isOffline ? OFFLINE_ERROR.message : getLengthError(draft.text, characterLimit);

  async function sendDraft(sendRequest: (text: string) => Promise<void>): Promise<void> {
    if (blockingError) {
      showToast(blockingError, 'error');
    } else if (review.checkText() && (await runWrite(() => sendRequest(draft.text.trim())))) {
      clearSentText(draft.text);
    }
  }

  return {
    fieldProps: {
      value: draft.text,
      onChangeText: (text) => changeDraft({ text }),
      characterLimit,
      readOnly: isWriting,
    },
    buttonProps: { review, isBlocked: blockingError !== undefined, isLoading: isWriting },
    review,
    sendDraft,
  };
}
