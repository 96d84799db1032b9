import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ScrollingRow } from '@/components/layout/ScrollingRow';
import { PROMPT_THEME_NAMES, PROMPT_THEMES, type PromptTheme } from '@/constants/prompts';

type PromptThemeChipsProps = {
  /** When set, the chips are radio buttons. */
  selectedTheme?: PromptTheme;
  onSelect: (theme: PromptTheme) => void;
};

export function PromptThemeChips({ selectedTheme, onSelect }: PromptThemeChipsProps): ReactElement {
  return (
    <ScrollingRow gap="xs">
      {PROMPT_THEME_NAMES.map((theme) => (
        <Chip
          key={theme}
          role={selectedTheme ? 'radio' : 'button'}
          size="small"
          label={PROMPT_THEMES[theme].label}
          isSelected={theme === selectedTheme}
          onPress={() => onSelect(theme)}
        />
      ))}
    </ScrollingRow>
  );
}
