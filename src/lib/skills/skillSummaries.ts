import { sum } from 'd3-array';

import type { CallSkillEntry, SkillCategory, SkillCode } from '@/api/generated';
import { SKILL_CATEGORIES, SKILL_CODES, SKILLS } from '@/constants/skills';

import type { LoggedSkill } from './skillLog';

export type SkillCounts = {
  count: number;
  /** The entries with a recorded result: the denominator of the success rate. */
  resultCount: number;
  successCount: number;
  firstAttemptSuccessCount: number;
};

export type SkillSummary = {
  code: SkillCode;
  count: number;
  lastPerformedAt: string | null;
  /** Separate from lab, because success on a manikin says little about success on a patient. */
  patient: SkillCounts;
  lab: SkillCounts;
};

export type CategorySummary = { category: SkillCategory; count: number; skills: SkillSummary[] };

type SkillTotals = { patientCount: number; labCount: number; distinctSkillCount: number };

function createCounts(): SkillCounts {
  return { count: 0, resultCount: 0, successCount: 0, firstAttemptSuccessCount: 0 };
}

function addEntry(counts: SkillCounts, { success, attempt_count }: CallSkillEntry): void {
  counts.count += 1;
  counts.resultCount += success === null ? 0 : 1;
  counts.successCount += success ? 1 : 0;
  counts.firstAttemptSuccessCount += success && attempt_count === 1 ? 1 : 0;
}

/** Returns a summary of every skill, in catalog order. skills must be sorted newest first. */
export function summarizeSkills(skills: readonly LoggedSkill[]): SkillSummary[] {
  const summariesByCode = new Map<SkillCode, SkillSummary>(
    SKILL_CODES.map((code) => [
      code,
      { code, count: 0, lastPerformedAt: null, patient: createCounts(), lab: createCounts() },
    ]),
  );
  for (const { entry, performedAt, isSimulated } of skills) {
    const summary = summariesByCode.get(entry.skill_code);
    if (summary) {
      summary.count += 1;
      summary.lastPerformedAt ??= performedAt;
      addEntry(isSimulated ? summary.lab : summary.patient, entry);
    }
  }
  return [...summariesByCode.values()];
}

/** Returns every category, in catalog order. Its skills are sorted by count, highest first. */
export function groupByCategory(summaries: readonly SkillSummary[]): CategorySummary[] {
  return SKILL_CATEGORIES.map((category) => {
    const skills = summaries
      .filter(({ code }) => SKILLS[code].category === category)
      .sort((first, second) => second.count - first.count);
    return { category, skills, count: sum(skills, (skill) => skill.count) };
  });
}

export function calculateSkillTotals(summaries: readonly SkillSummary[]): SkillTotals {
  return {
    patientCount: sum(summaries, ({ patient }) => patient.count),
    labCount: sum(summaries, ({ lab }) => lab.count),
    distinctSkillCount: summaries.filter(({ count }) => count > 0).length,
  };
}
