import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/IconTile';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { OptionRow } from '@/components/lists/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { PromptTheme } from '@/constants/prompts';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { listThemePrompts } from '@/lib/journal/prompts';

import { PromptThemeChips } from './PromptThemeChips';

type PromptPickerSheetProps = {
  theme: PromptTheme;
  selectedPromptId: string | undefined;
  onChangeTheme: (theme: PromptTheme) => void;
  onSelect: (promptId: string | null) => void;
  /** When omitted, a free user sees no mention of the paid prompts. */
  onUnlock?: () => void;
  onClose: () => void;
};

export function PromptPickerSheet({
  theme,
  selectedPromptId,
  onChangeTheme,
  onSelect,
  onUnlock,
  onClose,
}: PromptPickerSheetProps): ReactElement {
  const { prompts, lockedCount } = listThemePrompts(theme, useIsPro());

  return (
    <Sheet
      isVisible
      title="Pick a prompt"
      onClose={onClose}
      // The themes are in the footer, which stays in place when the list changes height.
      footer={<PromptThemeChips selectedTheme={theme} onSelect={onChangeTheme} />}
    >
      <DividedList>
        {prompts.map(({ id, text }) => (
          <OptionRow
            key={id}
            title={text}
            isSelected={id === selectedPromptId}
            onPress={() => onSelect(id)}
          />
        ))}
        {lockedCount > 0 && onUnlock && (
          <ListRow
            title={`${lockedCount} more prompts`}
            subtitle="With Tailboard Pro"
            leading={<IconTile icon="lock-closed" color="accent" />}
            onPress={onUnlock}
          />
        )}
      </DividedList>
      {selectedPromptId !== undefined && (
        <Button label="Write without a prompt" variant="text" size="medium" onPress={() => onSelect(null)} />
      )}
    </Sheet>
  );
}
