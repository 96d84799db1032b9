import type { Call } from '@/api/generated';
import { createReviewedText } from '@/lib/flagReview/flags';

import type { CallDraft, CallFields } from './callDraft';
import { STEP_FIELDS } from './validation';
import { toVitalSetDraft } from './vitalSetDraft';

function getCallFields(call: Call): CallFields {
  return {
    dispatch_type: call.dispatch_type,
    priority: call.priority,
    occurred_at: call.occurred_at,
    setting: call.setting,
    safety_flags: call.safety_flags,
    age_band: call.age_band,
    sex: call.sex,
    vital_sets: call.vital_sets.map(toVitalSetDraft),
    skill_entries: call.skill_entries,
    disposition: call.disposition,
    acuity: call.acuity,
    notes: createReviewedText(call.notes),
  };
}

export function createEditDraft(call: Call): CallDraft {
  const fields = getCallFields(call);
  return { id: call.id, step: 'review', fields, baseFields: fields };
}

/**
 * Takes each field that draft has not changed from savedCall, so that saving draft does not revert a change
 * that was made to the call after the draft opened.
 */
export function rebaseDraft(draft: CallDraft, savedCall: Call | undefined): CallDraft {
  const { fields, baseFields } = draft;
  if (baseFields === null || savedCall === undefined) {
    return draft;
  }
  const savedEntries = Object.entries(getCallFields(savedCall)) as [keyof CallFields, unknown][];
  const inheritedEntries = savedEntries.filter(([fieldName]) => {
    // The outcome's fields are valid only together, so they come from one version.
    const linkedNames = STEP_FIELDS.outcome.includes(fieldName) ? STEP_FIELDS.outcome : [fieldName];
    return linkedNames.every((name) => JSON.stringify(fields[name]) === JSON.stringify(baseFields[name]));
  });
  const inheritedFields = Object.fromEntries(inheritedEntries);
  return {
    ...draft,
    fields: { ...fields, ...inheritedFields },
    baseFields: { ...baseFields, ...inheritedFields },
  };
}
