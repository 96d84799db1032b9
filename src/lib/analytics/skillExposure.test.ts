import { toLoggedSkill } from '@/lib/skills/skillLog';
import { buildEntryOf } from '@test/factories/skills';
import { toTimestamp } from '@test/factories/timestamps';

import { calculateSkillExposure } from './skillExposure';

const SKILL_LOG = [
  buildEntryOf('iv_access', { performed_at: toTimestamp('2027-01-01T00:00') }),
  buildEntryOf('io_access', { performed_at: toTimestamp('2026-12-31T23:59') }),
  buildEntryOf('cpap', { performed_at: toTimestamp('2026-12-30T12:00') }),
].map(toLoggedSkill);

it('counts each category per local calendar bucket', () => {
  const buckets = calculateSkillExposure(SKILL_LOG, { firstDay: '2026-11-01', lastDay: '2027-01-08' });

  expect(buckets.map(({ counts }) => counts)).toEqual([
    {},
    { vascular_access: 1, breathing: 1 },
    { vascular_access: 1 },
  ]);
});

it('spans the oldest to the newest skill for all time', () => {
  const buckets = calculateSkillExposure(SKILL_LOG, null);

  expect(buckets.map(({ range }) => range.firstDay)).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});

it('has no buckets without skills', () => {
  expect(calculateSkillExposure([], null)).toEqual([]);
});
