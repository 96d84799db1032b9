import type { ReactElement } from 'react';

import { Tile } from '@/components/controls/Tile';
import { TileGrid } from '@/components/forms/TileGrid';
import { ROTATION_MONTH_COUNTS } from '@/constants/rotations';
import { formatCount } from '@/lib/text/formatCount';

type MonthCountFieldProps = { value: number; onChange: (monthCount: number) => void };

export function MonthCountField({ value, onChange }: MonthCountFieldProps): ReactElement {
  return (
    <TileGrid label="Fill the calendar for" columnCount={ROTATION_MONTH_COUNTS.length}>
      {ROTATION_MONTH_COUNTS.map((monthCount) => (
        <Tile
          key={monthCount}
          label={String(monthCount)}
          caption={monthCount === 1 ? 'month' : 'months'}
          aria-label={formatCount(monthCount, 'month')}
          isSelected={monthCount === value}
          onPress={() => onChange(monthCount)}
        />
      ))}
    </TileGrid>
  );
}
