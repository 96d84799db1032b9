import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Row } from '@/components/layout/Row';
import { DayRangeSheet } from '@/components/sheets/DayRangeSheet';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { ACUITY_LEVELS } from '@/constants/callFields';
import { CALL_TYPES } from '@/constants/callTypes';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatDayRange } from '@/lib/calls/dayRanges';
import type { CallFilter } from '@/lib/calls/filterCalls';
import { formatAcuity } from '@/lib/calls/formatting';
import { selectLoggedDispatchTypes } from '@/store/calls/selectors';

type CallFilterChipsProps = { filter: CallFilter; onChange: (changes: Partial<CallFilter>) => void };

type FilterName = 'Type' | 'Acuity' | 'Date';

const ACUITY_OPTIONS = [
  { value: null, label: 'Any acuity' },
  ...ACUITY_LEVELS.map(({ value }) => ({ value, label: formatAcuity(value) })),
];

export function CallFilterChips({ filter, onChange }: CallFilterChipsProps): ReactElement {
  const today = useToday();
  const loggedTypes = useAppSelector(selectLoggedDispatchTypes);
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const typeOptions = [
    { value: null, label: 'Any type' },
    ...loggedTypes.map((type) => ({ value: type, label: CALL_TYPES[type].label })),
  ];

  function closeSheet(): void {
    setOpenFilter(null);
  }

  function renderChip(name: FilterName, valueLabel: string | null): ReactElement {
    return (
      <Chip
        label={valueLabel || name}
        aria-label={`${name} filter: ${valueLabel || 'any'}`}
        trailingIcon="chevron-down"
        size="small"
        isSelected={Boolean(valueLabel)}
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  return (
    <Row isWrapping>
      {renderChip('Type', filter.dispatchType && CALL_TYPES[filter.dispatchType].label)}
      {renderChip('Acuity', formatAcuity(filter.acuity))}
      {renderChip('Date', filter.dayRange && formatDayRange(filter.dayRange, today))}
      <OptionSheet
        isVisible={openFilter === 'Type'}
        title="Call type"
        options={typeOptions}
        value={filter.dispatchType}
        onChange={(dispatchType) => onChange({ dispatchType })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openFilter === 'Acuity'}
        title="Acuity"
        options={ACUITY_OPTIONS}
        value={filter.acuity}
        onChange={(acuity) => onChange({ acuity })}
        onClose={closeSheet}
      />
      {openFilter === 'Date' && (
        <DayRangeSheet
          value={filter.dayRange}
          onChange={(dayRange) => onChange({ dayRange })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
