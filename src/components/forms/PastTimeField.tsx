import { differenceInMinutes, endOfMinute, subMinutes } from 'date-fns';
import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Row } from '@/components/layout/Row';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useNow } from '@/hooks/dates/useNow';

import { DateTimePicker } from './DateTimePicker';
import { Field } from './Field';

type PastTimeFieldProps = { value: string; error?: string; onChange: (timestamp: string) => void };

const PRESETS = [
  { label: 'Just now', minutesAgo: 0 },
  { label: '1 h ago', minutesAgo: 60 },
];

/** A preset stays selected this long, so that a draft resumed hours later does not read "Just now". */
const PRESET_TOLERANCE_MINUTES = 5;

/** Sets when something happened. value is an ISO timestamp. */
export function PastTimeField({ value, error, onChange }: PastTimeFieldProps): ReactElement {
  const now = useNow();
  const dayAndTime = useDayAndTime(value);
  const selectedPreset = PRESETS.find(
    ({ minutesAgo }) => Math.abs(differenceInMinutes(now, value) - minutesAgo) < PRESET_TOLERANCE_MINUTES,
  );

  return (
    <Field label={`When · ${dayAndTime}`} error={error}>
      <Row isWrapping>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(subMinutes(new Date(), preset.minutesAgo).toISOString())}
          />
        ))}
        <DateTimePicker
          label="When"
          mode="datetime"
          value={new Date(value)}
          maximumDate={endOfMinute(now)}
          onChange={(date) => onChange(date.toISOString())}
        >
          {(openPicker) => (
            <Chip label="Pick a time" icon="time-outline" isSelected={!selectedPreset} onPress={openPicker} />
          )}
        </DateTimePicker>
      </Row>
    </Field>
  );
}
