import type { SkillCode, SkillEntry } from '@/api/generated';
import { SKILLS } from '@/constants/skills';
import { toLoggedSkill } from '@/lib/skills/skillLog';
import { summarizeSkills } from '@/lib/skills/skillSummaries';

import { buildSkillEntry } from './records';

export function buildEntryOf(skillCode: SkillCode, overrides: Partial<SkillEntry> = {}) {
  return buildSkillEntry({ skill_code: skillCode, category: SKILLS[skillCode].category, ...overrides });
}

/** entries must be sorted newest first. */
export function summarizeEntries(entries: SkillEntry[]) {
  return summarizeSkills(entries.map(toLoggedSkill));
}
