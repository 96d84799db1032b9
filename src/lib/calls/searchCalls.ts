import type { Call } from '@/api/generated';
import {
  DISPOSITION_LABELS,
  DISPOSITIONS,
  SAFETY_FLAG_LABELS,
  SAFETY_FLAGS,
  SETTING_VALUES,
  SETTINGS,
} from '@/constants/callFields';
import { CALL_TYPES, DISPATCH_TYPES } from '@/constants/callTypes';
import { SKILL_CODES, SKILLS } from '@/constants/skills';
import { createSearchPatterns } from '@/lib/text/createSearchPatterns';

/** Tests each catalog label once, so that the work per call is a few lookups and two text scans. */
function createTermMatcher(pattern: RegExp): (call: Call) => boolean {
  const types = new Set(DISPATCH_TYPES.filter((type) => pattern.test(CALL_TYPES[type].label)));
  const dispositions = new Set(DISPOSITIONS.filter((value) => pattern.test(DISPOSITION_LABELS[value])));
  const settings = new Set(SETTING_VALUES.filter((setting) => pattern.test(SETTINGS[setting].label)));
  const safetyFlags = new Set(SAFETY_FLAGS.filter((flag) => pattern.test(SAFETY_FLAG_LABELS[flag])));
  const skillCodes = new Set(SKILL_CODES.filter((code) => pattern.test(SKILLS[code].label)));
  return (call) =>
    types.has(call.dispatch_type) ||
    dispositions.has(call.disposition) ||
    (call.setting !== null && settings.has(call.setting)) ||
    (safetyFlags.size > 0 && call.safety_flags.some((flag) => safetyFlags.has(flag))) ||
    (skillCodes.size > 0 && call.skill_entries.some((entry) => skillCodes.has(entry.skill_code))) ||
    pattern.test(call.notes) ||
    pattern.test(call.reflection);
}

/** Returns the calls that contain every word of query in their labels, notes or reflection. */
export function searchCalls(calls: readonly Call[], query: string): readonly Call[] {
  return createSearchPatterns(query).reduce(
    (matchingCalls, pattern) => matchingCalls.filter(createTermMatcher(pattern)),
    calls,
  );
}
