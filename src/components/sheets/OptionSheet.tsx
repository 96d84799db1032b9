import type { ReactElement } from 'react';

import type { Option } from '@/components/controls/option';
import { DividedList } from '@/components/lists/DividedList';
import { OptionRow } from '@/components/lists/OptionRow';

import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
