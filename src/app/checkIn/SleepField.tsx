import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Stepper } from '@/components/Stepper';
import { TextLink } from '@/components/TextLink';
import { SLEEP_HOURS_LIMITS } from '@/constants/limits';
import { stepSleepHours } from '@/lib/checkIns/checkInValues';

type SleepFieldProps = { value: number | null; onChange: (sleepHours: number | null) => void };

export function SleepField({ value, onChange }: SleepFieldProps): ReactElement {
  return (
    <Row>
      <View style={styles.text}>
        <Row isWrapping>
          <AppText variant="bodyStrong">Sleep</AppText>
          {value !== null && (
            <TextLink label="Clear" aria-label="Clear sleep" variant="label" onPress={() => onChange(null)} />
          )}
        </Row>
        <AppText variant="caption" color="textSecondary">
          Last 24 hours, naps too
        </AppText>
      </View>
      <Stepper
        label="sleep"
        valueText={value === null ? 'Not set' : `${value} h`}
        canDecrement={value !== SLEEP_HOURS_LIMITS.min}
        canIncrement={value !== SLEEP_HOURS_LIMITS.max}
        onDecrement={() => onChange(stepSleepHours(value, -1))}
        onIncrement={() => onChange(stepSleepHours(value, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
