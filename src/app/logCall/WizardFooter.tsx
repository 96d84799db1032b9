import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { findFirstInvalidStep, getStepError } from '@/lib/calls/validation';

import type { WizardProps } from './useWizard';

export function WizardFooter({ wizard }: WizardProps): ReactElement {
  const { draft, errors, advanceToStep } = wizard;
  const backButton = <Button label="Back" variant="secondary" onPress={wizard.openPreviousStep} />;

  if (draft.step === 'review') {
    return (
      <ReviewedSaveButtons
        review={wizard.review}
        label="Save"
        isBlocked={findFirstInvalidStep(errors) !== undefined}
        isLoading={wizard.isSaving}
        onPress={wizard.saveCall}
      >
        {backButton}
      </ReviewedSaveButtons>
    );
  }

  const stepError = getStepError(errors, draft.step);
  const isReviewOffered =
    draft.step === 'outcome' || (draft.step !== 'notes' && !getStepError(errors, 'outcome'));
  return (
    <ButtonRow>
      {draft.step !== 'dispatch' && backButton}
      {draft.step === 'dispatch' && !isReviewOffered && (
        <Button label="Skip to outcome" variant="secondary" onPress={() => advanceToStep('outcome')} />
      )}
      {isReviewOffered && <Button label="Review" variant="tonal" onPress={() => advanceToStep('review')} />}
      <Button
        label="Next"
        isBlocked={stepError !== undefined}
        accessibilityHint={stepError}
        onPress={() => advanceToStep()}
      />
    </ButtonRow>
  );
}
