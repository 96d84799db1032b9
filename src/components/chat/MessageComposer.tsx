import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { FieldError } from '@/components/forms/FieldError';
import { Row } from '@/components/layout/Row';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import { useFlagReview } from '@/hooks/drafts/useFlagReview';
import { useTextDraft } from '@/hooks/drafts/useTextDraft';
import { detectCrisisLanguage } from '@/lib/crisis/detectCrisisLanguage';
import { getLengthError } from '@/lib/text/getLengthError';
import type { TextDraftKey } from '@/store/textDrafts/slice';

import { ComposerInput } from './ComposerInput';
import { DraftCrisisBanner } from './DraftCrisisBanner';
import { MessageReviewSheet } from './MessageReviewSheet';

type MessageComposerProps = {
  /** Must not change while the composer is mounted. */
  draftKey: TextDraftKey;
  placeholder: string;
  /** Receives trimmed text without unresolved flags. Resolving with false keeps the text in the input. */
  onSend: (text: string) => void | Promise<boolean>;
  /** Dates, clock times and ages can only be redacted. */
  isStrict?: boolean;
  /** Shows crisis resources for unsent text, so that no flag, limit or disabled button delays them. */
  isCrisisMatchingEnabled?: boolean;
  isSendDisabled?: boolean;
};

/** Owns and autosaves its text, so that typing renders nothing outside the composer. */
export function MessageComposer({
  draftKey,
  placeholder,
  onSend,
  isStrict,
  isCrisisMatchingEnabled = false,
  isSendDisabled = false,
}: MessageComposerProps): ReactElement {
  const { draft, changeDraft, clearSentText } = useTextDraft({ draftKey });
  const review = useFlagReview(draft, changeDraft, { isStrict });
  const [isReviewing, setIsReviewing] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const text = draft.text.trim();
  const lengthError = getLengthError(text, MAX_TEXT_LENGTHS.message);
  const canSend = text !== '' && !lengthError && !isSending && !isSendDisabled;

  async function sendText(): Promise<void> {
    const hasFlags = !review.checkText();
    setIsReviewing(hasFlags);
    if (hasFlags || !canSend) {
      return;
    }
    setIsSending(true);
    const isAccepted = (await onSend(text)) !== false;
    setIsSending(false);
    if (isAccepted) {
      clearSentText(draft.text);
    }
  }

  return (
    <View style={styles.composer}>
      {isCrisisMatchingEnabled && text !== '' && <DraftCrisisBanner text={text} />}
      <FieldError message={lengthError} />
      <Row style={styles.inputRow}>
        <ComposerInput
          value={draft.text}
          placeholder={placeholder}
          error={lengthError}
          onChangeText={(changedText) => changeDraft({ text: changedText })}
        />
        <IconButton icon="arrow-up" label="Send" variant="primary" isDisabled={!canSend} onPress={sendText} />
      </Row>
      <MessageReviewSheet
        isVisible={isReviewing}
        review={review}
        hasCrisisLanguage={isCrisisMatchingEnabled && isReviewing && detectCrisisLanguage(text)}
        onSend={sendText}
        onClose={() => setIsReviewing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm },
  inputRow: { alignItems: 'flex-end' },
});
