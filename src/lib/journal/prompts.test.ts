import { AFTER_CALL_PROMPT_ID, FOLLOW_UP_PROMPT_ID, PROMPT_THEME_NAMES } from '@/constants/prompts';
import { buildJournalEntry } from '@test/factories/records';

import { findPrompt, isPersonalEntry, listThemePrompts } from './prompts';

it.each(PROMPT_THEME_NAMES)('has 5 free and 7 paid prompts for %s', (theme) => {
  const { prompts, lockedCount } = listThemePrompts(theme, false);

  expect(prompts.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5].map((number) => `${theme}_${number}`));
  expect(lockedCount).toBe(7);
});

it.each([AFTER_CALL_PROMPT_ID, FOLLOW_UP_PROMPT_ID])('keeps the suggested prompt %s free', (promptId) => {
  expect(findPrompt(promptId)).toMatchObject({ pro_only: false });
});

it.each([
  [{ prompt_id: 'tough_call_9' }, false],
  [{ prompt_id: 'end_of_shift_1' }, false],
  [{ prompt_id: 'week_1', call_id: 'call' }, false],
  [{ prompt_id: 'unknown_1' }, false],
  [{ prompt_id: 'team_1' }, true],
  [{ prompt_id: 'week_1' }, true],
  [{ prompt_id: null }, true],
])('classifies an entry with %j as personal: %s', (fields, expectedResult) => {
  expect(isPersonalEntry(buildJournalEntry(fields))).toBe(expectedResult);
});
