import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { SWITCH_THUMB_COLOR } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactElement;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Switch does not translate aria-label to the native property.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={SPACING.md}
          thumbColor={SWITCH_THUMB_COLOR}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
