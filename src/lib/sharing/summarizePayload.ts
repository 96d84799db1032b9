import type { SharePayload } from '@/api/generated';
import { DISPOSITION_LABELS, SETTINGS } from '@/constants/callFields';

import { findAcuityLevel, formatPatient, joinDetails } from '../calls/formatting';

/** `Urgent · 40s · Male · Home · Transported` */
export function summarizePayload(payload: SharePayload): string {
  return joinDetails([
    findAcuityLevel(payload.acuity)?.label,
    formatPatient(payload),
    payload.setting && SETTINGS[payload.setting].label,
    DISPOSITION_LABELS[payload.disposition],
  ]);
}
