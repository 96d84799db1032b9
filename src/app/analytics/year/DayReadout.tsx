import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CallPickerSheet } from '@/components/calls/CallPickerSheet';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Row';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { createDayRange, sliceByDayRange } from '@/lib/calls/dayRanges';
import { addDaysToKey, type DayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';
import { formatCount } from '@/lib/text/formatCount';
import { selectCalls } from '@/store/records/selectors';

type DayReadoutProps = { day: DayKey; onChange: (day: DayKey) => void };

/** The grid's cells are smaller than a touch target, so these buttons also reach every day. */
export function DayReadout({ day, onChange }: DayReadoutProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const calls = sliceByDayRange(useAppSelector(selectCalls), 'occurred_at', createDayRange(day, day));
  const countText = calls.length === 0 ? 'No calls logged' : formatCount(calls.length, 'call');
  const dayText = formatRelativeDay(day, today);
  const valueText = `${dayText}: ${countText}`;

  const dayCaption = (
    <AppText variant="caption" color="textSecondary" align="center">
      {dayText}
    </AppText>
  );

  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        variant="raised"
        valueText={valueText}
        onPress={() => onChange(addDaysToKey(day, -1))}
      />
      {calls.length === 0 ? (
        <View accessible role="status" aria-label={valueText} style={styles.text}>
          <AppText variant="subheading" align="center">
            {countText}
          </AppText>
          {dayCaption}
        </View>
      ) : (
        <Touchable aria-label={valueText} onPress={() => setIsSheetVisible(true)} style={styles.text}>
          <AppText variant="subheading" color="primary" align="center">
            See {countText}
          </AppText>
          {dayCaption}
        </Touchable>
      )}
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="raised"
        valueText={valueText}
        isDisabled={day >= today}
        onPress={() => onChange(addDaysToKey(day, 1))}
      />
      <CallPickerSheet
        isVisible={isSheetVisible}
        title={dayText}
        description={countText}
        calls={calls}
        impliedDay={day}
        onSelect={(callId) => navigation.navigate('CallDetail', { callId })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
