import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { findFirstInvalidStep, getStepError } from '@/lib/calls/validation';

import type { Wizard, WizardProps } from './useWizard';

/** Returns the button that skips optional steps, or null where Next has the same target or there is no room. */
function renderShortcut(
  { draft, errors, advanceToStep }: Wizard,
  isNarrowWindow: boolean,
): ReactElement | null {
  if (draft.step === 'notes') {
    return null;
  }
  if (draft.step === 'outcome' || !getStepError(errors, 'outcome')) {
    return <Button label="Review" variant="tonal" onPress={() => advanceToStep('review')} />;
  }
  if (draft.step === 'dispatch') {
    return <Button label="Skip to outcome" variant="secondary" onPress={() => advanceToStep('outcome')} />;
  }
  if (draft.step === 'interventions' || isNarrowWindow) {
    return null;
  }
  return (
    <Button
      label="Outcome"
      aria-label="Skip to outcome"
      variant="tonal"
      onPress={() => advanceToStep('outcome')}
    />
  );
}

export function WizardFooter({ wizard }: WizardProps): ReactElement {
  const { draft, errors, advanceToStep } = wizard;
  const isNarrowWindow = useIsNarrowWindow();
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
  return (
    <ButtonRow>
      {draft.step !== 'dispatch' && backButton}
      {renderShortcut(wizard, isNarrowWindow)}
      <Button
        label="Next"
        isBlocked={stepError !== undefined}
        accessibilityHint={stepError}
        onPress={() => advanceToStep()}
      />
    </ButtonRow>
  );
}
