import { type ReactElement, useState } from 'react';

import type { Option } from '@/components/controls/option';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { IconName } from '@/constants/icons';

import { SettingsRow } from './SettingsRow';

type OptionSettingsRowProps<Value> = {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionSettingsRow<Value>({
  icon,
  ...sheetProps
}: OptionSettingsRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
