import type { Call, CallSkillEntry, SkillEntry } from '@/api/generated';

/** One performance of a skill, whether it was logged in a call or on its own. */
export type LoggedSkill = {
  id: string;
  entry: CallSkillEntry;
  performedAt: string;
  isSimulated: boolean;
  /** Null for a standalone entry. */
  call: Call | null;
};

/** Keeps the order of calls. Each skill takes the time of its call. */
export function listCallSkills(calls: readonly Call[]): LoggedSkill[] {
  const skills: LoggedSkill[] = [];
  for (const call of calls) {
    for (const entry of call.skill_entries) {
      skills.push({ id: entry.id, entry, performedAt: call.occurred_at, isSimulated: false, call });
    }
  }
  return skills;
}

export function toLoggedSkill(entry: SkillEntry): LoggedSkill {
  return {
    id: entry.id,
    entry,
    performedAt: entry.performed_at,
    isSimulated: entry.is_simulated,
    call: null,
  };
}
