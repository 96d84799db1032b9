import { COMMON_DISPATCH_TYPES } from '@/constants/callTypes';
import { SKILL_CODES } from '@/constants/skills';
import { buildCall, buildCallSkillEntry } from '@test/factories';

import { listRecentDispatchTypes, listSkillGroups } from './shortcuts';

it('offers the common types to a user without calls', () => {
  expect(listRecentDispatchTypes([])).toEqual(COMMON_DISPATCH_TYPES);
});

it('lists distinct recent types before the common types', () => {
  const calls = ['stroke', 'fall', 'stroke'].map((dispatch_type) => buildCall({ dispatch_type }));

  expect(listRecentDispatchTypes(calls).slice(0, 3)).toEqual(['stroke', 'fall', 'chest_pain']);
});

it('lists a recently used skill first', () => {
  const call = buildCall({ skill_entries: [buildCallSkillEntry({ skill_code: 'cpap' })] });

  expect(listSkillGroups([call])[0].skillCodes[0]).toBe('cpap');
});

it('lists every skill exactly once', () => {
  const listedCodes = listSkillGroups([]).flatMap((group) => group.skillCodes);

  expect(listedCodes.toSorted()).toEqual(SKILL_CODES.toSorted());
});
