import { sort } from 'd3-array';

import type { Role } from '@/api/generated';
import { SKILLS } from '@/constants/skills';

import type { SkillSummary } from './skillSummaries';

const SUGGESTION_COUNT = 3;

/** A role includes each skill whose level has the same or a lower rank. */
const ROLE_RANKS: Record<Role, number> = { emt: 1, aemt: 2, paramedic: 3, student: 3, other: 3 };

/**
 * Returns the least-used skills within role. Ties go to the least recently performed skill, then to a
 * high-acuity skill.
 */
export function suggestSkills(summaries: readonly SkillSummary[], role: Role): SkillSummary[] {
  return sort(
    summaries.filter(({ code }) => ROLE_RANKS[SKILLS[code].level] <= ROLE_RANKS[role]),
    ({ count }) => count,
    ({ lastPerformedAt }) => lastPerformedAt ?? '',
    ({ code }) => (SKILLS[code].isHighAcuity ? 0 : 1),
  ).slice(0, SUGGESTION_COUNT);
}
