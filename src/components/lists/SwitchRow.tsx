import type { ReactElement } from 'react';

import { Switch } from '@/components/controls/Switch';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactElement;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} value={value} onValueChange={onChange} />}
    />
  );
}
