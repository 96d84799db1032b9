import { createSelector } from '@reduxjs/toolkit';

import type { SkillCategory, SkillCode } from '@/api/generated';
import { COMMON_SKILL_CODES, SKILL_CODES, SKILLS } from '@/constants/skills';
import { type DayRange, sliceByDayRange } from '@/lib/calls/dayRanges';
import { listCallSkills, toLoggedSkill } from '@/lib/skills/skillLog';
import { groupByCategory, type SkillSummary, summarizeSkills } from '@/lib/skills/skillSummaries';
import { suggestSkills } from '@/lib/skills/suggestSkills';

import { mergeNewestFirst } from '../records/mergeNewestFirst';
import { selectCalls, selectSkillEntries } from '../records/selectors';
import { selectUser } from '../session/selectors';
import type { RootState } from '../types';

const SHORTCUT_COUNT = 6;

/** The skills of every call and the standalone entries, newest first. */
export const selectSkillLog = createSelector([selectCalls, selectSkillEntries], (calls, skillEntries) =>
  mergeNewestFirst(listCallSkills(calls), skillEntries.map(toLoggedSkill), (skill) => skill.performedAt),
);

/** The whole log when skillCode is undefined. */
export const selectSkillHistory = createSelector(
  [selectSkillLog, (_state: RootState, skillCode: SkillCode | undefined) => skillCode],
  (skills, skillCode) => (skillCode ? skills.filter(({ entry }) => entry.skill_code === skillCode) : skills),
);

export const selectSkillSummaries = createSelector(
  [selectSkillLog, (_state: RootState, range: DayRange | null) => range],
  (skills, range) => summarizeSkills(sliceByDayRange(skills, 'performedAt', range)),
);

export const selectCategorySummaries = createSelector([selectSkillSummaries], groupByCategory);

export const selectCategorySkills = createSelector(
  [
    selectCategorySummaries,
    (_state: RootState, _range: DayRange | null, category: SkillCategory) => category,
  ],
  (summaries, category) => summaries.find((summary) => summary.category === category)?.skills ?? [],
);

function selectAllTimeSummaries(state: RootState): SkillSummary[] {
  return selectSkillSummaries(state, null);
}

export function selectLastPerformedAt(state: RootState, skillCode: SkillCode): string | null {
  return selectAllTimeSummaries(state).find(({ code }) => code === skillCode)?.lastPerformedAt ?? null;
}

export const selectSuggestedSkills = createSelector([selectAllTimeSummaries, selectUser], (summaries, user) =>
  suggestSkills(summaries, user?.role ?? 'other'),
);

/** The skills of category. Without one, those last logged outside a call, followed by common ones. */
export const selectShortcutSkillCodes = createSelector(
  [selectSkillEntries, (_state: RootState, category: SkillCategory | undefined) => category],
  (entries, category) =>
    category
      ? SKILL_CODES.filter((code) => SKILLS[code].category === category)
      : [...new Set([...entries.map((entry) => entry.skill_code), ...COMMON_SKILL_CODES])].slice(
          0,
          SHORTCUT_COUNT,
        ),
);

export function selectIsLastEntrySimulated(state: RootState): boolean {
  return selectSkillEntries(state)[0]?.is_simulated ?? false;
}
