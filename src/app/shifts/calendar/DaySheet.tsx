import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { CallRow } from '@/components/calls/CallRow';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type DayKey, toDayKey } from '@/lib/dates/dayKeys';
import { formatLongDay, formatWeekday } from '@/lib/dates/formatting';
import { summarizeDay } from '@/lib/shifts/dayDetail';
import { selectDayDetail } from '@/store/shifts/selectors';

import { ShiftRow } from './ShiftRow';

type DaySheetProps = { day: DayKey; onClose: () => void };

export function DaySheet({ day, onClose }: DaySheetProps): ReactElement {
  const navigation = useNavigation();
  const groups = useAppSelector((state) => selectDayDetail(state, day));

  // A sheet is drawn above the navigator, so it must close when one of its controls opens another screen.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  function getDayLabel(callDay: DayKey): string | undefined {
    return callDay === day ? undefined : formatWeekday(callDay);
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={formatLongDay(day)}
      description={summarizeDay(groups)}
      footer={
        <ButtonRow>
          <Button
            label="Rotation"
            aria-label="Start a rotation"
            variant="secondary"
            onPress={() => navigation.navigate('Rotation', { day })}
          />
          <Button label="Add shift" icon="add" onPress={() => navigation.navigate('ShiftForm', { day })} />
        </ButtonRow>
      }
    >
      {groups.map(({ shift, calls }) => (
        <DividedList key={shift?.id ?? 'off-duty'}>
          {shift ? (
            <ShiftRow shift={shift} />
          ) : (
            <ListRow title="Outside a shift" titleColor="textSecondary" />
          )}
          {calls.map((call) => (
            <CallRow
              key={call.id}
              call={call}
              dayLabel={getDayLabel(toDayKey(call.occurred_at))}
              onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
            />
          ))}
        </DividedList>
      ))}
    </Sheet>
  );
}
