import type { ReactElement } from 'react';

import { Touchable } from '@/components/controls/Touchable';
import { useToday } from '@/hooks/dates/useNow';
import { useTimeFormat } from '@/hooks/dates/useTimeFormat';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import type { InlinePickerProps } from '@/services/dateTimePicker';

import { DateTimePicker } from './DateTimePicker';
import { Field, type FieldProps } from './Field';
import { FieldValue } from './FieldValue';

type DateTimeFieldProps = FieldProps & InlinePickerProps;

export function DateTimeField({
  isLabelHidden,
  hint,
  error,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { label, mode, value } = pickerProps;
  const today = useToday();
  const { formatTime } = useTimeFormat();
  const date = formatRelativeDay(toDayKey(value), today);
  const time = formatTime(value);
  const valueText = { date, time, datetime: `${date} · ${time}` }[mode];

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <DateTimePicker {...pickerProps}>
        {(openPicker) => (
          <Touchable aria-label={label} accessibilityValue={{ text: valueText }} onPress={openPicker}>
            <FieldValue
              text={valueText}
              icon={mode === 'time' ? 'time-outline' : 'calendar-outline'}
              hasError={Boolean(error)}
            />
          </Touchable>
        )}
      </DateTimePicker>
    </Field>
  );
}
