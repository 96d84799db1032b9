/** In the order of entry. */
export const VITAL_SIGNS = ['hr', 'sbp', 'dbp', 'rr', 'spo2', 'gcs', 'glucose'] as const;

export const VITAL_FIELDS = ['offset_min', ...VITAL_SIGNS] as const;

export type VitalField = (typeof VITAL_FIELDS)[number];

export const VITAL_FIELD_LABELS: Record<VitalField, { label: string; unit?: string }> = {
  offset_min: { label: 'Minutes in' },
  hr: { label: 'HR', unit: 'bpm' },
  sbp: { label: 'Systolic' },
  dbp: { label: 'Diastolic' },
  rr: { label: 'RR', unit: '/min' },
  spo2: { label: 'SpO₂', unit: '%' },
  gcs: { label: 'GCS' },
  glucose: { label: 'Glucose', unit: 'mg/dL' },
};
