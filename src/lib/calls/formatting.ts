import type { Call, CallSkillEntry, Disposition } from '@/api/generated';
import {
  ACUITY_LEVELS,
  type AcuityLevel,
  DISPOSITION_LABELS,
  PRIORITY_LEVELS,
  SAFETY_FLAG_LABELS,
  SETTINGS,
  SEX_LABELS,
} from '@/constants/callFields';
import { SKILLS } from '@/constants/skills';

import { hasPatient } from './callDraft';

const MAX_SKILL_PAIR_LENGTH = 14;
const IRREGULAR_AGE_BAND_LABELS: Record<number, string> = { 0: '0–9', 10: '10–19', 90: '90+' };

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function findAcuityLevel(acuity: number | null): AcuityLevel | undefined {
  return ACUITY_LEVELS.find((level) => level.value === acuity);
}

/** `3 Urgent`, or an empty string for null. */
export function formatAcuity(acuity: number | null): string {
  const level = findAcuityLevel(acuity);
  return level ? `${level.value} ${level.label}` : '';
}

/** `2 Emergent`, or an empty string for null. */
export function formatPriority(priority: number | null): string {
  const level = PRIORITY_LEVELS.find(({ value }) => value === priority);
  return level ? `${level.value}\u00A0${level.label}` : '';
}

/** `40s` or `90+`, or an empty string for null. */
export function formatAgeBand(ageBand: number | null): string {
  return ageBand === null ? '' : (IRREGULAR_AGE_BAND_LABELS[ageBand] ?? `${ageBand}s`);
}

/** `Transported · 3 Urgent` */
export function formatOutcome({
  disposition,
  acuity,
}: {
  disposition: Disposition | null;
  acuity: number | null;
}): string {
  return joinDetails([
    disposition && DISPOSITION_LABELS[disposition],
    hasPatient(disposition) && formatAcuity(acuity),
  ]);
}

/** `40s · Male` */
export function formatPatient({ age_band, sex }: Pick<Call, 'age_band' | 'sex'>): string {
  return joinDetails([formatAgeBand(age_band), sex && SEX_LABELS[sex]]);
}

/** `Traffic, Weather` */
export function formatSafetyFlags(flags: Call['safety_flags']): string {
  return flags.map((flag) => SAFETY_FLAG_LABELS[flag]).join(', ');
}

/** `Street · Traffic, Weather` */
export function formatScene({ setting, safety_flags }: Pick<Call, 'setting' | 'safety_flags'>): string {
  return joinDetails([setting && SETTINGS[setting].label, formatSafetyFlags(safety_flags)]);
}

/** `IV · 2 attempts · Successful` */
export function formatSkillEntry({ skill_code, attempt_count, success }: CallSkillEntry): string {
  return joinDetails([
    SKILLS[skill_code].label,
    attempt_count !== null && attempt_count > 1 && `${attempt_count} attempts`,
    success !== null && (success ? 'Successful' : 'Unsuccessful'),
  ]);
}

/** `CPR, IO +3`. The second skill is named only if both labels fit on the row's line. */
function summarizeSkills(entries: readonly CallSkillEntry[]): string {
  const firstTwoLabels = entries
    .slice(0, 2)
    .map(({ skill_code }) => SKILLS[skill_code].shortLabel ?? SKILLS[skill_code].label);
  const labels =
    firstTwoLabels.join('').length > MAX_SKILL_PAIR_LENGTH ? firstTwoLabels.slice(0, 1) : firstTwoLabels;
  const remainingCount = entries.length - labels.length;
  return labels.join(', ') + (remainingCount > 0 ? ` +${remainingCount}` : '');
}

/** `Urgent · 70s · CPAP, IV`. A call without skills ends with its disposition instead. */
export function summarizeCall(call: Call): string {
  return joinDetails([
    findAcuityLevel(call.acuity)?.label,
    formatAgeBand(call.age_band),
    summarizeSkills(call.skill_entries) || DISPOSITION_LABELS[call.disposition],
  ]);
}
