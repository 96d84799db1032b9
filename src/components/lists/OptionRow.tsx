import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { useTint } from '@/hooks/useTint';

import { ListRow } from './ListRow';

type OptionRowProps = { title: string; subtitle?: string; isSelected: boolean; onPress: () => void };

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  const tint = useTint();

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      titleColor={isSelected ? tint : 'text'}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? tint : 'outline'}
        />
      }
    />
  );
}
