import type { Call, DispatchType, Disposition, Shift } from '@/api/generated';
import type { WizardStep } from '@/constants/wizardSteps';
import type { ReviewedText } from '@/lib/flagReview/flags';
import { findCoveringShift } from '@/lib/shifts/shiftLookup';

import type { SkillEntryDraft } from './skillEntryDraft';
import { createVitalSetDraft, hasVitalSigns, toVitalSet, type VitalSetDraft } from './vitalSetDraft';

/** The fields of a call that the wizard edits. */
export type CallFields = Pick<
  Call,
  'priority' | 'occurred_at' | 'setting' | 'safety_flags' | 'age_band' | 'sex' | 'acuity'
> & {
  dispatch_type: DispatchType | null;
  disposition: Disposition | null;
  vital_sets: VitalSetDraft[];
  skill_entries: SkillEntryDraft[];
  notes: ReviewedText;
};

export type CallDraft = {
  /** Also the id of the saved call, so saving one draft twice cannot create two calls. */
  id: string;
  step: WizardStep;
  fields: CallFields;
  /** The fields of the saved call that this draft edits, or null for a new call. */
  baseFields: CallFields | null;
};

export function isEditDraft(draft: CallDraft): boolean {
  return draft.baseFields !== null;
}

export function hasPatient(disposition: Disposition | null): boolean {
  return disposition !== 'cancelled' && disposition !== 'no_patient';
}

export function createCallDraft(createId: () => string, now: Date): CallDraft {
  return {
    id: createId(),
    step: 'dispatch',
    baseFields: null,
    fields: {
      dispatch_type: null,
      priority: null,
      occurred_at: now.toISOString(),
      setting: null,
      safety_flags: [],
      age_band: null,
      sex: null,
      vital_sets: [createVitalSetDraft(createId())],
      skill_entries: [],
      disposition: null,
      acuity: null,
      notes: { text: '', confirmedTexts: [] },
    },
  };
}

/**
 * draft must be valid. savedCall is the current version of an edited call; it supplies the fields that the
 * wizard does not edit, which may have changed since the draft was opened.
 */
export function convertDraftToCall(
  { id, fields }: CallDraft,
  shifts: readonly Shift[],
  savedCall?: Call,
): Omit<Call, 'updated_at'> {
  const { dispatch_type, disposition, occurred_at } = fields;
  if (dispatch_type === null || disposition === null) {
    throw new Error(`draft id=${id} requires dispatch_type and disposition`);
  }
  return {
    ...fields,
    id,
    dispatch_type,
    disposition,
    acuity: hasPatient(disposition) ? fields.acuity : null,
    notes: fields.notes.text.trim(),
    vital_sets: fields.vital_sets
      .filter(hasVitalSigns)
      .map(toVitalSet)
      .sort((first, second) => (first.offset_min ?? 0) - (second.offset_min ?? 0)),
    skill_entries: fields.skill_entries.map((entry) => ({ ...entry, performed_at: occurred_at })),
    shift_id: findCoveringShift(shifts, occurred_at)?.id ?? null,
    status: 'saved',
    reflection: savedCall?.reflection ?? '',
    is_hidden_from_home: savedCall?.is_hidden_from_home ?? false,
    has_follow_up: savedCall?.has_follow_up ?? false,
  };
}
