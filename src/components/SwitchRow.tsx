import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import { Switch } from './Switch';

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
