import type { Call } from '@/api/generated';

import type { OmittableField } from './buildSharePayload';

export const OMITTABLE_FIELD_LABELS: Record<OmittableField, string> = {
  age_band: 'Age',
  sex: 'Sex',
  setting: 'Setting',
};

const OMITTABLE_FIELDS = Object.keys(OMITTABLE_FIELD_LABELS) as OmittableField[];

/** Returns the omittable fields that have a value in call. */
export function listOmittableFields(call: Call): OmittableField[] {
  return OMITTABLE_FIELDS.filter((field) => call[field] !== null);
}

/** `Date, time, shift, age, notes and your reflection.` */
export function describeOmissions(omittedFields: readonly OmittableField[]): string {
  const labels = omittedFields.map((field) => OMITTABLE_FIELD_LABELS[field].toLowerCase());
  return `${['Date', 'time', 'shift', ...labels, 'notes'].join(', ')} and your reflection.`;
}
