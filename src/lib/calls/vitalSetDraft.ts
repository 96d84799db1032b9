import type { VitalSet } from '@/api/generated';
import { VITAL_LIMITS } from '@/constants/limits';
import { VITAL_FIELD_LABELS, VITAL_FIELDS, VITAL_SIGNS, type VitalField } from '@/constants/vitals';

/** Holds each value as typed, so that an invalid entry survives a restart and can be corrected. */
export type VitalSetDraft = { id: string } & Record<VitalField, string>;

export const OFFSET_STEP_MINUTES = 5;

function mapVitalFields<Value>(getValue: (field: VitalField) => Value): Record<VitalField, Value> {
  const entries = VITAL_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<VitalField, Value>;
}

/** Returns null for blank input and NaN for anything but digits. */
function parseWholeNumber(input: string): number | null {
  const digits = input.trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Returns the offset_min of vitalSet plus minuteCount, within its limits. */
export function addOffsetMinutes(vitalSet: VitalSetDraft, minuteCount: number): string {
  const { min, max } = VITAL_LIMITS.offset_min;
  const offset = (parseWholeNumber(vitalSet.offset_min) || 0) + minuteCount;
  return String(Math.min(max, Math.max(min, offset)));
}

export function createVitalSetDraft(id: string, previousSet?: VitalSetDraft): VitalSetDraft {
  const offset = previousSet ? addOffsetMinutes(previousSet, OFFSET_STEP_MINUTES) : '0';
  return { id, ...mapVitalFields(() => ''), offset_min: offset };
}

export function toVitalSetDraft(vitalSet: VitalSet): VitalSetDraft {
  return { id: vitalSet.id, ...mapVitalFields((field) => String(vitalSet[field] ?? '')) };
}

/** vitalSet must have no errors. */
export function toVitalSet(vitalSet: VitalSetDraft): VitalSet {
  return { id: vitalSet.id, ...mapVitalFields((field) => parseWholeNumber(vitalSet[field])) };
}

export function hasVitalSigns(vitalSet: VitalSetDraft): boolean {
  return VITAL_SIGNS.some((field) => vitalSet[field].trim() !== '');
}

export function getVitalError(vitalSet: VitalSetDraft, field: VitalField): string | undefined {
  const value = parseWholeNumber(vitalSet[field]);
  const { min, max } = VITAL_LIMITS[field];
  const { label } = VITAL_FIELD_LABELS[field];
  if (value === null) {
    return undefined;
  }
  if (Number.isNaN(value)) {
    return `${label} must be a whole number.`;
  }
  if (value < min || value > max) {
    return `${label} must be between ${min} and ${max}.`;
  }
  if (field === 'dbp' && value > (parseWholeNumber(vitalSet.sbp) ?? Infinity)) {
    return "Diastolic can't be above systolic.";
  }
  return undefined;
}

export function listInvalidFields(vitalSet: VitalSetDraft): VitalField[] {
  return VITAL_FIELDS.filter((field) => getVitalError(vitalSet, field) !== undefined);
}

/**
 * Omits the errors that one more digit in focusedField could fix, so that a GCS of `1` on the way to `15`
 * shows none.
 */
export function listInvalidFieldsWhileTyping(
  vitalSet: VitalSetDraft,
  focusedField: VitalField,
): VitalField[] {
  const canGrow = Number(`${vitalSet[focusedField]}0`) <= VITAL_LIMITS[focusedField].max;
  return listInvalidFields(canGrow ? { ...vitalSet, [focusedField]: '' } : vitalSet);
}
