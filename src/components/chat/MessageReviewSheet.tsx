import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { CrisisCard } from '@/components/crisis/CrisisCard';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { Sheet } from '@/components/sheets/Sheet';
import type { FlagReview } from '@/hooks/drafts/useFlagReview';
import { formatFlagCount } from '@/lib/flagReview/flags';

import { MessageBubble } from './MessageBubble';

type MessageReviewSheetProps = {
  isVisible: boolean;
  review: FlagReview;
  hasCrisisLanguage: boolean;
  onSend: () => void;
  onClose: () => void;
};

/** Resolves the flags of a message, then previews the text as it will be sent. */
export function MessageReviewSheet({
  isVisible,
  review,
  hasCrisisLanguage,
  onSend,
  onClose,
}: MessageReviewSheetProps): ReactElement {
  // CrisisCard opens another screen, which the sheet must not cover.
  const isFocused = useIsFocused();
  const hasFlags = review.flags.length > 0;

  return (
    <Sheet
      isVisible={isVisible && isFocused}
      onClose={onClose}
      title={hasFlags ? formatFlagCount(review.flags.length) : 'Ready to send'}
      description={hasFlags ? 'Nothing has been sent yet.' : 'This is how it will read.'}
      footer={
        <ReviewedSaveButtons review={review} label="Send" isLoading={false} onPress={onSend}>
          <Button label="Edit" variant="secondary" onPress={onClose} />
        </ReviewedSaveButtons>
      }
    >
      {hasCrisisLanguage && <CrisisCard />}
      {hasFlags ? <FlagReviewCard review={review} /> : <MessageBubble isOwn text={review.text.trim()} />}
    </Sheet>
  );
}
