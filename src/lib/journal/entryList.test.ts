import { buildJournalEntry } from '@test/factories/records';

import { createEntryMatcher, getEntryPreview, mergeDraftsAndEntries } from './entryList';

it.each([
  ['', true],
  ['SANDWICH  half', true],
  ['didn’t', true],
  ['(again', true],
  ['partner sandwich', true],
  ['sandwich coffee', false],
  ['.*', false],
])('matches the query %j against text and prompt: %p', (query, expectedResult) => {
  const entry = buildJournalEntry({ prompt_id: 'team_1', body: "Didn't ask (again). Half a sandwich." });

  expect(createEntryMatcher(query)(entry, entry.body)).toBe(expectedResult);
});

it('lists an edited entry once, before the saved entries', () => {
  const [newerEntry, editedEntry] = [buildJournalEntry(), buildJournalEntry()];

  expect(mergeDraftsAndEntries([editedEntry], [newerEntry, editedEntry])).toEqual([editedEntry, newerEntry]);
});

it('collapses line breaks in a preview', () => {
  expect(getEntryPreview('\nHome.\n\nFed.')).toBe('Home. Fed.');
});
