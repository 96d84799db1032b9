import { VITAL_FIELD_LABELS, VITAL_FIELDS } from '@/constants/vitals';
import { WIZARD_STEP_LABELS, WIZARD_STEPS } from '@/constants/wizardSteps';

import { STEP_FIELDS } from './validation';

function describeFieldPath(fieldPath: string): string | undefined {
  const [field, itemIndex, itemField] = fieldPath.split('.');
  const vitalField = VITAL_FIELDS.find((candidate) => candidate === itemField);
  if (vitalField) {
    return `${VITAL_FIELD_LABELS[vitalField].label} in vitals set ${Number(itemIndex) + 1}`;
  }
  if (field === 'occurred_at') {
    return 'the date and time';
  }
  if (field === 'reflection') {
    return 'the reflection';
  }
  const step = WIZARD_STEPS.find((candidate) => STEP_FIELDS[candidate].some((name) => name === field));
  return step && `the ${WIZARD_STEP_LABELS[step]} step`;
}

export function formatRejectionMessage(fieldDescriptions: readonly (string | undefined)[]): string {
  const descriptions = new Set(fieldDescriptions.filter(Boolean));
  const subject = descriptions.size > 0 ? [...descriptions].join(' and ') : 'the details';
  return `It's safe on this phone. Check ${subject}, then save it again.`;
}

/** Formats the server's field errors for the user. fieldPaths are dotted, such as `vital_sets.0.spo2`. */
export function describeRejection(fieldPaths: readonly string[]): string {
  return formatRejectionMessage(fieldPaths.map(describeFieldPath));
}
