import { COMMON_DISPATCH_TYPES } from '@/constants/callTypes';
import { SKILL_CODES } from '@/constants/skills';
import { buildCall, buildCallSkillEntry } from '@test/factories/records';

import { listRecentDispatchTypes, listSkillGroups } from './shortcuts';

it('offers the common types to a user without calls', () => {
  expect(listRecentDispatchTypes([])).toEqual(COMMON_DISPATCH_TYPES);
});

it('replaces the last common type with a recent type', () => {
  const calls = ['stroke', 'fall', 'stroke'].map((dispatch_type) => buildCall({ dispatch_type }));

  expect(listRecentDispatchTypes(calls)).toEqual([...COMMON_DISPATCH_TYPES.slice(0, -1), 'stroke']);
});

it('keeps the order after a listed type is logged', () => {
  expect(listRecentDispatchTypes([buildCall({ dispatch_type: 'fall' })])).toEqual(COMMON_DISPATCH_TYPES);
});

it('lists a recently used skill first', () => {
  const call = buildCall({ skill_entries: [buildCallSkillEntry({ skill_code: 'cpap' })] });

  expect(listSkillGroups([call])[0].skillCodes[0]).toBe('cpap');
});

it('lists every skill exactly once', () => {
  const listedCodes = listSkillGroups([]).flatMap((group) => group.skillCodes);

  expect(listedCodes.toSorted()).toEqual(SKILL_CODES.toSorted());
});
