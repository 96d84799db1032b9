import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { DividedList } from '@/components/lists/DividedList';
import { useToday } from '@/hooks/dates/useNow';
import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';
import { formatCompactDay } from '@/lib/dates/formatting';

import { CallRow } from './CallRow';

export type CallRowsProps = {
  calls: readonly Call[];
  /** Calls on this day show only their time. Defaults to today. */
  impliedDay?: DayKey;
  onSelect: (callId: string) => void;
};

/** A short list of calls without day headings. */
export function CallRows({ calls, impliedDay, onSelect }: CallRowsProps): ReactElement {
  const today = useToday();

  return (
    <DividedList>
      {calls.map((call) => {
        const day = toDayKey(call.occurred_at);
        return (
          <CallRow
            key={call.id}
            call={call}
            dayLabel={day === (impliedDay ?? today) ? undefined : formatCompactDay(day, today)}
            onPress={() => onSelect(call.id)}
          />
        );
      })}
    </DividedList>
  );
}
