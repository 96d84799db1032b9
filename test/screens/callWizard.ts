import { pressButton, pressControl } from '../actions/presses';

/** Navigates from Home to the Outcome step, with only the required fields set. */
export async function fillRequiredFields() {
  await pressButton('Log call');
  await pressControl('radio', 'Chest pain');
  await pressButton('Skip to outcome');
  await pressControl('radio', 'Transported');
  await pressControl('radio', 'Acuity 3, Urgent');
}

export function openWizardStep(stepNumber: number) {
  return pressControl('tab', new RegExp(`^Step ${stepNumber}:`));
}

export async function saveFromAnyStep() {
  await openWizardStep(8);
  await pressButton('Save');
}
