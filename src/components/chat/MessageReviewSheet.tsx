import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { Sheet } from '@/components/Sheet';
import type { FlagReview } from '@/hooks/useFlagReview';
import { formatFlagCount } from '@/lib/flagReview/flags';

import { MessageBubble } from './MessageBubble';

type MessageReviewSheetProps = {
  isVisible: boolean;
  review: FlagReview;
  onSend: () => void;
  onClose: () => void;
};

/** Resolves the flags of a message, then previews the text as it will be sent. */
export function MessageReviewSheet({ review, onSend, ...sheetProps }: MessageReviewSheetProps): ReactElement {
  const hasFlags = review.flags.length > 0;

  return (
    <Sheet
      {...sheetProps}
      title={hasFlags ? formatFlagCount(review.flags.length) : 'Ready to send'}
      description={hasFlags ? 'Nothing has been sent yet.' : 'This is how it will read.'}
      footer={
        <ReviewedSaveButtons review={review} label="Send" isLoading={false} onPress={onSend}>
          <Button label="Edit" variant="secondary" onPress={sheetProps.onClose} />
        </ReviewedSaveButtons>
      }
    >
      {hasFlags ? <FlagReviewCard review={review} /> : <MessageBubble isOwn text={review.text.trim()} />}
    </Sheet>
  );
}
