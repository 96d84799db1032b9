import { minutesInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { Row } from '@/components/layout/Row';
import { formatDuration } from '@/lib/dates/formatting';
import { combineDayAndMinute, getMinuteOfDay } from '@/lib/dates/wallClock';
import { getMinutesUntil, type ShiftSchedule } from '@/lib/shifts/shiftSchedule';

type ScheduleFieldProps = { value: ShiftSchedule; onChange: (schedule: ShiftSchedule) => void };

/** A time picker needs a full date. This day has no daylight-saving change, so every time exists on it. */
const REFERENCE_DAY = '2025-01-15';

export function ScheduleField({ value, onChange }: ScheduleFieldProps): ReactElement {
  const endMinute = value.startMinute + value.durationMinutes;

  return (
    <>
      <Row isWrapping>
        <View style={styles.field}>
          <DateTimeField
            label="Starts"
            mode="time"
            value={combineDayAndMinute(REFERENCE_DAY, value.startMinute)}
            onChange={(start) => onChange({ ...value, startMinute: getMinuteOfDay(start) })}
          />
        </View>
        <View style={styles.field}>
          <DateTimeField
            label={endMinute >= minutesInDay ? 'Ends next day' : 'Ends'}
            mode="time"
            value={combineDayAndMinute(REFERENCE_DAY, endMinute)}
            onChange={(end) =>
              onChange({ ...value, durationMinutes: getMinutesUntil(value.startMinute, getMinuteOfDay(end)) })
            }
          />
        </View>
      </Row>
      <AppText variant="caption" color="textSecondary">
        Shift length: {formatDuration(value.durationMinutes)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '45%' },
});
