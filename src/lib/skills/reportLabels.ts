import type { SkillCode } from '@/api/generated';
import { SKILLS } from '@/constants/skills';

/** Replaces the labels that are field shorthand, because a preceptor or an employer reads the report. */
const FORMAL_LABELS: Partial<Record<SkillCode, string>> = {
  supraglottic_airway: 'Supraglottic airway',
  magill_foreign_body_removal: 'Foreign body removal (Magill)',
  cricothyrotomy: 'Cricothyrotomy',
  bag_valve_mask_ventilation: 'BVM ventilation',
  ecg_12_lead_acquisition: '12-lead ECG acquisition',
  ecg_interpretation: 'ECG interpretation',
  aed_defibrillation: 'AED defibrillation',
  manual_defibrillation: 'Manual defibrillation',
  transcutaneous_pacing: 'Transcutaneous pacing',
  iv_access: 'IV access',
  io_access: 'IO access',
  oral_sublingual_medication: 'Oral or sublingual medication',
  nebulized_medication: 'Nebulized medication',
  intranasal_medication: 'Intranasal medication',
  iv_infusion_medication: 'Medication infusion',
  neonatal_resuscitation: 'Newborn resuscitation',
  blood_glucose_measurement: 'Blood glucose',
};

export function getReportLabel(code: SkillCode): string {
  return FORMAL_LABELS[code] ?? SKILLS[code].label;
}
