import type { SkillCategory } from '@/api/generated';
import { createDayRange, type DayRange, sliceByDayRange } from '@/lib/calls/dayRanges';
import { toDayKey } from '@/lib/dates/dayKeys';
import type { LoggedSkill } from '@/lib/skills/skillLog';

import { splitDayRange, type TimeBucket } from './timeBuckets';

export type ExposureBucket = TimeBucket & { counts: Partial<Record<SkillCategory, number>> };

function countByCategory(skills: readonly LoggedSkill[]): ExposureBucket['counts'] {
  const counts = new Map<SkillCategory, number>();
  for (const { entry } of skills) {
    counts.set(entry.category, (counts.get(entry.category) ?? 0) + 1);
  }
  return Object.fromEntries(counts);
}

/**
 * Counts skills (newest first, all inside range) by category and time bucket. A null range spans the oldest
 * to the newest skill. Returns no buckets without skills.
 */
export function calculateSkillExposure(
  skills: readonly LoggedSkill[],
  range: DayRange | null,
): ExposureBucket[] {
  const newestSkill = skills[0];
  const oldestSkill = skills.at(-1);
  if (!newestSkill || !oldestSkill) {
    return [];
  }
  const loggedRange = createDayRange(toDayKey(oldestSkill.performedAt), toDayKey(newestSkill.performedAt));
  return splitDayRange(range ?? loggedRange).map((bucket) => ({
    ...bucket,
    counts: countByCategory(sliceByDayRange(skills, 'performedAt', bucket.range)),
  }));
}
