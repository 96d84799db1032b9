import type { CallSkillEntry, SkillCode } from '@/api/generated';
import { SKILLS } from '@/constants/skills';

export type SkillEntryDraft = Omit<CallSkillEntry, 'performed_at'>;

/** Adding a skill states that it was attempted once; its success stays unset until the user chooses. */
export function createSkillEntryDraft(id: string, skillCode: SkillCode): SkillEntryDraft {
  const { category, tracksSuccess } = SKILLS[skillCode];
  return { id, skill_code: skillCode, category, success: null, attempt_count: tracksSuccess ? 1 : null };
}
