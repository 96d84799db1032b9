import type { ReactElement } from 'react';

import type { AiIntent } from '@/api/generated';
import { Chip } from '@/components/controls/Chip';
import { ScrollingRow } from '@/components/layout/ScrollingRow';
import type { IconName } from '@/constants/icons';

import { CallPickerChip } from './CallPickerChip';

type Shortcut = { intent: AiIntent; label: string; icon: IconName; text: string };

type ShortcutChipsProps = {
  hasCall: boolean;
  isDisabled: boolean;
  onSend: (intent: AiIntent, text: string) => void;
};

const GENERAL_SHORTCUTS: Shortcut[] = [
  { intent: 'question', label: 'Ask me', icon: 'help-circle-outline', text: 'Ask me a question.' },
  { intent: 'patterns', label: 'Patterns', icon: 'analytics-outline', text: 'What patterns do you see?' },
];

const CALL_SHORTCUTS: Shortcut[] = [
  {
    intent: 'narrative',
    label: 'Draft narrative',
    icon: 'create-outline',
    text: 'Draft a narrative in my words.',
  },
  ...GENERAL_SHORTCUTS,
];

export function ShortcutChips({ hasCall, isDisabled, onSend }: ShortcutChipsProps): ReactElement {
  function sendShortcut({ intent, text }: Shortcut): void {
    if (!isDisabled) {
      onSend(intent, text);
    }
  }

  return (
    <ScrollingRow gap="xs">
      {!hasCall && <CallPickerChip />}
      {(hasCall ? CALL_SHORTCUTS : GENERAL_SHORTCUTS).map((shortcut) => (
        <Chip
          key={shortcut.intent}
          label={shortcut.label}
          icon={shortcut.icon}
          size="small"
          onPress={() => sendShortcut(shortcut)}
        />
      ))}
    </ScrollingRow>
  );
}
