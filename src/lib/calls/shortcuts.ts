import type { Call, DispatchType, SkillCode } from '@/api/generated';
import { COMMON_DISPATCH_TYPES, DISPATCH_TYPES } from '@/constants/callTypes';
import {
  COMMON_SKILL_CODES,
  SKILL_CATEGORIES,
  SKILL_CATEGORY_LABELS,
  SKILL_CODES,
  SKILLS,
} from '@/constants/skills';

export type SkillGroup = { label: string; skillCodes: SkillCode[] };

const RECENT_CALL_COUNT = 50;
const TYPES_IN_TILE_ORDER = [...new Set([...COMMON_DISPATCH_TYPES, ...DISPATCH_TYPES])];

/** Returns as many distinct values as there are defaultValues, with recentValues first. */
function fillShortcuts<Value>(recentValues: readonly Value[], defaultValues: readonly Value[]): Value[] {
  return [...new Set([...recentValues, ...defaultValues])].slice(0, defaultValues.length);
}

/** calls must be sorted newest first. The order is fixed, so that logging a listed type moves no tile. */
export function listRecentDispatchTypes(calls: readonly Call[]): DispatchType[] {
  const recentTypes = calls.slice(0, RECENT_CALL_COUNT).map((call) => call.dispatch_type);
  const shortcutTypes = fillShortcuts(recentTypes, COMMON_DISPATCH_TYPES);
  return TYPES_IN_TILE_ORDER.filter((type) => shortcutTypes.includes(type));
}

/** Returns the recently used skills, then the others by category. calls must be sorted newest first. */
export function listSkillGroups(calls: readonly Call[]): SkillGroup[] {
  const recentCodes = calls
    .slice(0, RECENT_CALL_COUNT)
    .flatMap((call) => call.skill_entries.map((entry) => entry.skill_code));
  const shortcutCodes = fillShortcuts(recentCodes, COMMON_SKILL_CODES);
  const otherCodes = SKILL_CODES.filter((code) => !shortcutCodes.includes(code));
  const categoryGroups = SKILL_CATEGORIES.map((category) => ({
    label: SKILL_CATEGORY_LABELS[category],
    skillCodes: otherCodes.filter((code) => SKILLS[code].category === category),
  }));
  return [
    { label: recentCodes.length > 0 ? 'Your recent skills' : 'Common skills', skillCodes: shortcutCodes },
    ...categoryGroups.filter((group) => group.skillCodes.length > 0),
  ];
}
