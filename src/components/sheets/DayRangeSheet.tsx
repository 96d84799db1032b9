import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { DividedList } from '@/components/lists/DividedList';
import { OptionRow } from '@/components/lists/OptionRow';
import { useToday } from '@/hooks/dates/useNow';
import { createDayRange, type DayRange, findPresetLabel, listDayRangePresets } from '@/lib/calls/dayRanges';
import { parseDayKey, toDayKey } from '@/lib/dates/dayKeys';

import { Sheet } from './Sheet';

type DayRangeSheetProps = {
  value: DayRange | null;
  onChange: (range: DayRange | null) => void;
  onClose: () => void;
};

export function DayRangeSheet({ value, onChange, onClose }: DayRangeSheetProps): ReactElement {
  const today = useToday();
  const [isCustom, setIsCustom] = useState(false);
  const [firstDay, setFirstDay] = useState(value?.firstDay ?? today);
  const [lastDay, setLastDay] = useState(value?.lastDay ?? today);
  const presetLabel = value && findPresetLabel(value, today);

  function applyRange(range: DayRange | null): void {
    onChange(range);
    onClose();
  }

  if (isCustom) {
    return (
      <Sheet
        isVisible
        title="Choose dates"
        footer={
          <Button label="Use these dates" onPress={() => applyRange(createDayRange(firstDay, lastDay))} />
        }
        onClose={onClose}
      >
        <DateTimeField
          label="From"
          mode="date"
          value={parseDayKey(firstDay)}
          onChange={(date) => setFirstDay(toDayKey(date))}
        />
        <DateTimeField
          label="Through"
          mode="date"
          value={parseDayKey(lastDay)}
          onChange={(date) => setLastDay(toDayKey(date))}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title="Period" onClose={onClose}>
      <DividedList>
        <OptionRow title="All time" isSelected={value === null} onPress={() => applyRange(null)} />
        {listDayRangePresets(today).map(({ label, range }) => (
          <OptionRow
            key={label}
            title={label}
            isSelected={label === presetLabel}
            onPress={() => applyRange(range)}
          />
        ))}
        <OptionRow
          title="Choose dates"
          isSelected={value !== null && !presetLabel}
          onPress={() => setIsCustom(true)}
        />
      </DividedList>
    </Sheet>
  );
}
