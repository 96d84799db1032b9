import type { ReactElement } from 'react';

import type { Shift } from '@/api/generated';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/lists/DividedList';
import { useAppSelector } from '@/hooks/useAppSelector';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatLongDay } from '@/lib/dates/formatting';
import { listRestOfSeries } from '@/lib/shifts/rotations';
import { formatCount } from '@/lib/text/formatCount';
import { selectShifts } from '@/store/records/selectors';

import { DeleteShiftsRow } from './DeleteShiftsRow';

type DeleteShiftActionsProps = { shift: Shift; onDeleted: () => void };

export function DeleteShiftActions({ shift, onDeleted }: DeleteShiftActionsProps): ReactElement {
  const restOfSeries = listRestOfSeries(useAppSelector(selectShifts), shift);
  const dayName = formatLongDay(toDayKey(shift.starts_at));

  return (
    <Card isCompact>
      <DividedList>
        <DeleteShiftsRow
          title="Delete this shift"
          description={`the shift on ${dayName}`}
          shifts={[shift]}
          onDeleted={onDeleted}
        />
        {restOfSeries.length > 1 && (
          <DeleteShiftsRow
            title="Delete the rest of the rotation"
            description={`${formatCount(restOfSeries.length, 'shift')}, starting with ${dayName}`}
            shifts={restOfSeries}
            onDeleted={onDeleted}
          />
        )}
      </DividedList>
    </Card>
  );
}
