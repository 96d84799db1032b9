import { VITAL_FIELD_LABELS, type VitalField } from '@/constants/vitals';

import { joinDetails } from './formatting';

/** A vital set without its id, as a share payload also holds it. */
export type VitalValues = Record<VitalField, number | null>;

type VitalColumn = { label: string; formatValue: (vitalSet: VitalValues) => string | null };

function createColumn(field: VitalField): VitalColumn {
  return {
    label: VITAL_FIELD_LABELS[field].label,
    formatValue: (vitalSet) => vitalSet[field]?.toString() ?? null,
  };
}

/** A blank diastolic pressure means palpated, which medics write as `90/P`. */
function formatBloodPressure({ sbp, dbp }: VitalValues): string | null {
  return sbp === null && dbp === null ? null : `${sbp ?? '–'}/${dbp ?? 'P'}`;
}

const VITAL_COLUMNS: readonly VitalColumn[] = [
  createColumn('hr'),
  { label: 'BP', formatValue: formatBloodPressure },
  createColumn('rr'),
  createColumn('spo2'),
  createColumn('gcs'),
  { ...createColumn('glucose'), label: 'BGL' },
];

export const OFFSET_COLUMN: VitalColumn = {
  label: 'Min',
  formatValue: ({ offset_min }) => (offset_min ? `+${offset_min}` : (offset_min?.toString() ?? null)),
};

/** Returns the columns in which at least one of vitalSets has a value. */
export function listUsedColumns(vitalSets: readonly VitalValues[]): VitalColumn[] {
  return VITAL_COLUMNS.filter((column) =>
    vitalSets.some((vitalSet) => column.formatValue(vitalSet) !== null),
  );
}

/** `HR 112 · BP 168/94 · RR 22` */
export function summarizeVitalSet(vitalSet: VitalValues): string {
  return joinDetails(
    listUsedColumns([vitalSet]).map((column) => `${column.label} ${column.formatValue(vitalSet)}`),
  );
}
