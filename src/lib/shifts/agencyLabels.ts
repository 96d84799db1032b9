import { z } from 'zod';

import { MAX_TEXT_LENGTHS } from '@/constants/limits';

export const agencyLabelSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTHS.label, `Keep the agency to ${MAX_TEXT_LENGTHS.label} characters or fewer.`);

/** Returns a comparison key that ignores case and spacing. */
export function normalizeAgencyLabel(agencyLabel: string): string {
  return agencyLabel.replace(/\s+/g, '').toLowerCase();
}
