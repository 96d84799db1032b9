import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { FlagReview } from '@/hooks/drafts/useFlagReview';

type ReviewedSaveButtonsProps = {
  review: FlagReview;
  label: string;
  isBlocked?: boolean;
  isLoading: boolean;
  onPress: () => void;
  /** The secondary button. "Redact all" replaces it while a flag is unresolved. */
  children?: ReactNode;
};

/** The footer of a form with scanned text. */
export function ReviewedSaveButtons({
  review,
  isBlocked = false,
  children,
  ...buttonProps
}: ReviewedSaveButtonsProps): ReactElement {
  const hasFlags = review.flags.length > 0;

  return (
    <ButtonRow>
      {hasFlags ? (
        <Button label="Redact all" variant="secondary" onPress={review.redactAllFlags} />
      ) : (
        children
      )}
      <Button
        {...buttonProps}
        icon={hasFlags ? 'lock-closed' : undefined}
        isBlocked={isBlocked || hasFlags}
        accessibilityHint={hasFlags ? 'Check the possible patient info first.' : undefined}
      />
    </ButtonRow>
  );
}
