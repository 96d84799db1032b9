import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/forms/DateTimeField';
import { formatShiftDuration } from '@/lib/shifts/formatShift';
import { areShiftTimesValid, moveShiftStart } from '@/lib/shifts/shiftForm';
import type { ShiftTimes } from '@/lib/shifts/shiftLookup';

type ShiftTimesFieldProps = { value: ShiftTimes; onChange: (times: ShiftTimes) => void; error?: string };

export function ShiftTimesField({ value, onChange, error }: ShiftTimesFieldProps): ReactElement {
  return (
    <>
      <DateTimeField
        label="Starts"
        mode="datetime"
        value={new Date(value.starts_at)}
        onChange={(start) => onChange(moveShiftStart(value, start))}
      />
      <DateTimeField
        label="Ends"
        mode="datetime"
        value={new Date(value.ends_at)}
        onChange={(end) => onChange({ ...value, ends_at: end.toISOString() })}
        hint={areShiftTimesValid(value) ? `Shift length: ${formatShiftDuration(value)}` : undefined}
        error={error}
      />
    </>
  );
}
