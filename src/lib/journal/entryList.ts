import { createSearchPatterns } from '@/lib/text/createSearchPatterns';

import type { JournalEntryHeader } from './entryHeader';
import { findPrompt } from './prompts';

/** More than the two lines of a row can show. */
const PREVIEW_LENGTH = 240;

export function getEntryTitle(header: JournalEntryHeader): string {
  return findPrompt(header.prompt_id)?.text ?? (header.call_id === null ? 'Free writing' : 'About a call');
}

/** Returns the start of text on one line. */
export function getEntryPreview(text: string): string {
  return text.trimStart().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** An entry matches when each word of query occurs in its text or its title. */
export function createEntryMatcher(query: string): (header: JournalEntryHeader, text: string) => boolean {
  const patterns = createSearchPatterns(query);
  return (header, text) =>
    patterns.every((pattern) => pattern.test(text) || pattern.test(getEntryTitle(header)));
}

/** Drafts come first, because they are not backed up. A draft replaces the saved entry that it edits. */
export function mergeDraftsAndEntries(
  drafts: readonly JournalEntryHeader[],
  entries: readonly JournalEntryHeader[],
): JournalEntryHeader[] {
  const draftIds = new Set(drafts.map((draft) => draft.id));
  return [...drafts, ...entries.filter((entry) => !draftIds.has(entry.id))];
}
