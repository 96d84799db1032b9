import { type Prompt, PROMPT_THEMES, PROMPTS, type PromptTheme } from '@/constants/prompts';

import type { JournalEntryHeader } from './entryHeader';

const PROMPTS_BY_ID = new Map(PROMPTS.map((prompt) => [prompt.id, prompt]));

/** Returns undefined for null, and for an id that only a newer version of the app bundles. */
export function findPrompt(promptId: string | null): Prompt | undefined {
  return promptId === null ? undefined : PROMPTS_BY_ID.get(promptId);
}

export function listThemePrompts(
  theme: PromptTheme,
  isPro: boolean,
): { prompts: Prompt[]; lockedCount: number } {
  const themePrompts = PROMPTS.filter((prompt) => prompt.theme === theme);
  const prompts = themePrompts.filter((prompt) => isPro || !prompt.pro_only);
  return { prompts, lockedCount: themePrompts.length - prompts.length };
}

/** Whether the entry is unlikely to describe a patient. An unknown prompt could be of any theme, so it is not. */
export function isPersonalEntry({ call_id, prompt_id }: JournalEntryHeader): boolean {
  const prompt = findPrompt(prompt_id);
  return call_id === null && (prompt ? PROMPT_THEMES[prompt.theme].isPersonal : prompt_id === null);
}
