import { isAfter, startOfMinute } from 'date-fns';

import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { WIZARD_STEPS, type WizardStep } from '@/constants/wizardSteps';
import { getLengthError } from '@/lib/text/getLengthError';

import { type CallFields, hasPatient } from './callDraft';
import { listInvalidFields } from './vitalSetDraft';

export type CallErrors = Partial<Record<keyof CallFields, string>>;

export const STEP_FIELDS: Record<WizardStep, readonly (keyof CallFields)[]> = {
  dispatch: ['dispatch_type', 'priority', 'occurred_at'],
  scene: ['setting', 'safety_flags'],
  patient: ['age_band', 'sex'],
  vitals: ['vital_sets'],
  interventions: ['skill_entries'],
  outcome: ['disposition', 'acuity'],
  notes: ['notes'],
  review: [],
};

/** Ignores seconds, because time pickers cannot set them. */
export function getFutureTimeError(timestamp: string, now: Date): string | undefined {
  return isAfter(startOfMinute(timestamp), now) ? "That time hasn't happened yet." : undefined;
}

export function validateCallFields(fields: CallFields, now: Date): CallErrors {
  const isAcuityMissing = hasPatient(fields.disposition) && fields.acuity === null;
  const hasInvalidVitals = fields.vital_sets.some((vitalSet) => listInvalidFields(vitalSet).length > 0);
  return {
    dispatch_type: fields.dispatch_type === null ? 'Choose a call type.' : undefined,
    occurred_at: getFutureTimeError(fields.occurred_at, now),
    vital_sets: hasInvalidVitals ? 'A value needs correcting.' : undefined,
    disposition: fields.disposition === null ? 'Choose how the call ended.' : undefined,
    acuity: isAcuityMissing ? 'Choose an acuity.' : undefined,
    notes: getLengthError(fields.notes.text, MAX_TEXT_LENGTHS.notes),
  };
}

export function findInvalidField(errors: CallErrors, step: WizardStep): keyof CallFields | undefined {
  return STEP_FIELDS[step].find((field) => errors[field] !== undefined);
}

export function getStepError(errors: CallErrors, step: WizardStep): string | undefined {
  const invalidField = findInvalidField(errors, step);
  return invalidField && errors[invalidField];
}

export function findFirstInvalidStep(errors: CallErrors): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => getStepError(errors, step) !== undefined);
}
