import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ScrollingRow } from '@/components/layout/ScrollingRow';
import { TREND_VIEWS, type TrendView } from '@/constants/trends';

type TrendViewChipsProps = { value: TrendView; onChange: (view: TrendView) => void };

export function TrendViewChips({ value, onChange }: TrendViewChipsProps): ReactElement {
  return (
    <ScrollingRow role="radiogroup" aria-label="Chart view">
      {TREND_VIEWS.map((view) => (
        <Chip
          key={view.label}
          role="radio"
          size="small"
          label={view.label}
          isSelected={view === value}
          onPress={() => onChange(view)}
        />
      ))}
    </ScrollingRow>
  );
}
