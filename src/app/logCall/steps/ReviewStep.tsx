import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DetailRow } from '@/components/calls/DetailRow';
import { DiscardDraftSheet } from '@/components/calls/DiscardDraftSheet';
import { Button } from '@/components/controls/Button';
import { Heading } from '@/components/Heading';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/lists/DividedList';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { isEditDraft } from '@/lib/calls/callDraft';
import { summarizeSteps } from '@/lib/calls/summarizeDraft';
import { findFirstInvalidStep, getStepError } from '@/lib/calls/validation';
import { formatFlagCount } from '@/lib/flagReview/flags';

import type { Wizard, WizardProps } from '../useWizard';

function getTitle({ draft, errors, review }: Wizard): string {
  if (review.flags.length > 0) {
    return formatFlagCount(review.flags.length);
  }
  if (findFirstInvalidStep(errors)) {
    return 'Not quite finished';
  }
  return isEditDraft(draft) ? 'What needs changing?' : 'Ready to save';
}

export function ReviewStep({ wizard }: WizardProps): ReactElement {
  const { draft, errors, review, jumpToStep } = wizard;
  const navigation = useNavigation();
  const dayAndTime = useDayAndTime(draft.fields.occurred_at);
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <>
      <Heading title={getTitle(wizard)} />
      <FlagReviewCard review={review} />
      <Card isCompact>
        <DividedList>
          <DetailRow label="When" value={dayAndTime} onPress={() => jumpToStep('dispatch')} />
          {summarizeSteps(draft.fields).map(({ step, label, summary }) => (
            <DetailRow
              key={step}
              label={label}
              value={summary}
              error={getStepError(errors, step)}
              numberOfLines={3}
              onPress={() => jumpToStep(step)}
            />
          ))}
        </DividedList>
      </Card>
      {wizard.isStored && (
        <Button
          label="Discard draft"
          icon="trash-outline"
          variant="text"
          color="textSecondary"
          size="medium"
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {isDiscarding && (
        <DiscardDraftSheet
          draft={draft}
          onClose={() => setIsDiscarding(false)}
          onDiscarded={navigation.goBack}
        />
      )}
    </>
  );
}
