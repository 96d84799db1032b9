export const WIZARD_STEPS = [
  'dispatch',
  'scene',
  'patient',
  'vitals',
  'interventions',
  'outcome',
  'notes',
  'review',
] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

export const WIZARD_STEP_LABELS: Record<WizardStep, string> = {
  dispatch: 'Dispatch',
  scene: 'Scene',
  patient: 'Patient',
  vitals: 'Vitals',
  interventions: 'Interventions',
  outcome: 'Outcome',
  notes: 'Notes',
  review: 'Review',
};
