import type { Call, SharedVitalSet, SharePayload, VitalSet } from '@/api/generated';

export type OmittableField = 'age_band' | 'sex' | 'setting';

function buildSharedVitalSet({ offset_min, hr, sbp, dbp, rr, spo2, gcs, glucose }: VitalSet): SharedVitalSet {
  return { offset_min, hr, sbp, dbp, rr, spo2, gcs, glucose };
}

/** Copies an allowlist at every level, so a field that is added to Call stays private by default. */
export function buildSharePayload(call: Call, omittedFields: readonly OmittableField[] = []): SharePayload {
  return {
    dispatch_type: call.dispatch_type,
    setting: omittedFields.includes('setting') ? null : call.setting,
    age_band: omittedFields.includes('age_band') ? null : call.age_band,
    sex: omittedFields.includes('sex') ? null : call.sex,
    vital_sets: call.vital_sets.map(buildSharedVitalSet),
    interventions: call.skill_entries.map((entry) => entry.skill_code),
    disposition: call.disposition,
    acuity: call.acuity,
  };
}
