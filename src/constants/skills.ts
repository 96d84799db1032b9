import type { SkillCategory, SkillCode } from '@/api/generated';

type Skill = {
  label: string;
  /** Replaces a label that does not fit in a call's one-line summary. */
  shortLabel?: string;
  category: SkillCategory;
  /** The minimum certification level. States differ, so it filters suggestions and never restricts logging. */
  level: 'emt' | 'aemt' | 'paramedic';
  /** Entries of this skill also record attempt_count and success. */
  tracksSuccess?: true;
  isHighAcuity?: true;
};

export const SKILL_CATEGORY_LABELS: Record<SkillCategory, string> = {
  airway: 'Airway',
  breathing: 'Breathing',
  cardiac: 'Cardiac',
  vascular_access: 'IV and fluids',
  medication: 'Medication',
  trauma: 'Trauma',
  obstetric_neonatal: 'OB and newborn',
  assessment_behavioral: 'Assessment and behavioral',
};

/** For grids, where a label has one short line. */
export const SKILL_CATEGORY_SHORT_LABELS: Record<SkillCategory, string> = {
  ...SKILL_CATEGORY_LABELS,
  vascular_access: 'Access',
  obstetric_neonatal: 'Childbirth',
  assessment_behavioral: 'Assessment',
};

export const SKILL_CATEGORIES = Object.keys(SKILL_CATEGORY_LABELS) as SkillCategory[];

/**
 * Levels follow secondary transcriptions of the National EMS Scope of Practice Model (2019); five have no
 * source. Labels and flags are model-labelled.
 */
export const SKILLS: Record<SkillCode, Skill> = {
  basic_airway_adjunct: { label: 'OPA / NPA', category: 'airway', level: 'emt' },
  upper_airway_suction: { label: 'Suction', category: 'airway', level: 'emt' },
  supraglottic_airway: {
    label: 'Supraglottic (i-gel / King)',
    shortLabel: 'Supraglottic',
    category: 'airway',
    level: 'aemt',
    tracksSuccess: true,
  },
  endotracheal_intubation: {
    label: 'Intubation',
    category: 'airway',
    level: 'paramedic',
    tracksSuccess: true,
    isHighAcuity: true,
  },
  endotracheal_suction: { label: 'ET tube suction', category: 'airway', level: 'aemt' },
  magill_foreign_body_removal: {
    label: 'Magills for choking',
    shortLabel: 'Magills',
    category: 'airway',
    level: 'paramedic',
    tracksSuccess: true,
    isHighAcuity: true,
  },
  cricothyrotomy: {
    label: 'Cric',
    category: 'airway',
    level: 'paramedic',
    tracksSuccess: true,
    isHighAcuity: true,
  },
  oxygen_therapy: { label: 'Oxygen', category: 'breathing', level: 'emt' },
  bag_valve_mask_ventilation: { label: 'BVM', category: 'breathing', level: 'emt' },
  cpap: { label: 'CPAP', category: 'breathing', level: 'emt' },
  capnography: { label: 'Capnography (EtCO₂)', shortLabel: 'EtCO₂', category: 'breathing', level: 'aemt' },
  needle_decompression: {
    label: 'Needle decompression',
    shortLabel: 'Needle decomp',
    category: 'breathing',
    level: 'paramedic',
    tracksSuccess: true,
    isHighAcuity: true,
  },
  ecg_12_lead_acquisition: { label: '12-lead', category: 'cardiac', level: 'emt' },
  ecg_interpretation: {
    label: 'Rhythm / 12-lead read',
    shortLabel: 'ECG read',
    category: 'cardiac',
    level: 'paramedic',
  },
  manual_cpr: { label: 'CPR', category: 'cardiac', level: 'emt' },
  mechanical_cpr: { label: 'Mechanical CPR (LUCAS)', shortLabel: 'LUCAS', category: 'cardiac', level: 'emt' },
  aed_defibrillation: { label: 'AED shock', category: 'cardiac', level: 'emt', isHighAcuity: true },
  manual_defibrillation: {
    label: 'Manual defib',
    category: 'cardiac',
    level: 'paramedic',
    isHighAcuity: true,
  },
  synchronized_cardioversion: {
    label: 'Cardioversion',
    category: 'cardiac',
    level: 'paramedic',
    tracksSuccess: true,
    isHighAcuity: true,
  },
  transcutaneous_pacing: {
    label: 'Pacing',
    category: 'cardiac',
    level: 'paramedic',
    tracksSuccess: true,
    isHighAcuity: true,
  },
  iv_access: { label: 'IV', category: 'vascular_access', level: 'aemt', tracksSuccess: true },
  io_access: { label: 'IO', category: 'vascular_access', level: 'aemt', tracksSuccess: true },
  fluid_bolus: { label: 'Fluid bolus', category: 'vascular_access', level: 'aemt' },
  oral_sublingual_medication: { label: 'Oral / SL med', category: 'medication', level: 'emt' },
  nebulized_medication: { label: 'Neb', category: 'medication', level: 'emt' },
  intranasal_medication: {
    label: 'IN med (Narcan)',
    shortLabel: 'IN med',
    category: 'medication',
    level: 'emt',
  },
  auto_injector_medication: {
    label: 'Epi auto-injector',
    shortLabel: 'Epi injector',
    category: 'medication',
    level: 'emt',
  },
  intramuscular_injection: { label: 'IM injection', category: 'medication', level: 'aemt' },
  iv_bolus_medication: { label: 'IV push', category: 'medication', level: 'aemt', tracksSuccess: true },
  iv_infusion_medication: { label: 'Med drip', category: 'medication', level: 'paramedic' },
  bleeding_control: { label: 'Bleeding control', category: 'trauma', level: 'emt' },
  tourniquet: { label: 'Tourniquet', category: 'trauma', level: 'emt', isHighAcuity: true },
  wound_packing: { label: 'Wound packing', category: 'trauma', level: 'emt', isHighAcuity: true },
  chest_seal: { label: 'Chest seal', category: 'trauma', level: 'emt', isHighAcuity: true },
  extremity_splint: { label: 'Splint', category: 'trauma', level: 'emt' },
  traction_splint: { label: 'Traction splint', category: 'trauma', level: 'emt', isHighAcuity: true },
  pelvic_binder: { label: 'Pelvic binder', category: 'trauma', level: 'emt', isHighAcuity: true },
  spinal_motion_restriction: { label: 'C-collar / SMR', category: 'trauma', level: 'emt' },
  normal_delivery: { label: 'Delivery', category: 'obstetric_neonatal', level: 'emt', isHighAcuity: true },
  complicated_delivery: {
    label: 'Complicated delivery',
    shortLabel: 'Delivery',
    category: 'obstetric_neonatal',
    level: 'emt',
    isHighAcuity: true,
  },
  neonatal_resuscitation: {
    label: 'Newborn resus',
    category: 'obstetric_neonatal',
    level: 'emt',
    isHighAcuity: true,
  },
  blood_glucose_measurement: { label: 'Blood sugar', category: 'assessment_behavioral', level: 'emt' },
  stroke_scale: { label: 'Stroke scale', category: 'assessment_behavioral', level: 'emt' },
  mass_casualty_triage: {
    label: 'MCI triage',
    category: 'assessment_behavioral',
    level: 'emt',
    isHighAcuity: true,
  },
  verbal_deescalation: { label: 'De-escalation', category: 'assessment_behavioral', level: 'emt' },
  physical_restraint: { label: 'Restraints', category: 'assessment_behavioral', level: 'emt' },
};

export const SKILL_CODES = Object.keys(SKILLS) as SkillCode[];

/** Fills the shortcuts of a user who has logged fewer distinct skills than there are shortcuts. */
export const COMMON_SKILL_CODES: readonly SkillCode[] = [
  'iv_access',
  'ecg_12_lead_acquisition',
  'oxygen_therapy',
  'blood_glucose_measurement',
  'basic_airway_adjunct',
  'manual_cpr',
  'nebulized_medication',
  'bleeding_control',
];
