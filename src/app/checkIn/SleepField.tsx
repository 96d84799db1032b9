import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stepper } from '@/components/controls/Stepper';
import { TextLink } from '@/components/controls/TextLink';
import { FieldError } from '@/components/forms/FieldError';
import { NumberInput } from '@/components/forms/NumberInput';
import { Row } from '@/components/layout/Row';
import { SLEEP_HOURS_LIMITS } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { stepSleepHours } from '@/lib/checkIns/checkInValues';
import { parseSleepHours } from '@/lib/checkIns/parseSleepHours';

type SleepFieldProps = { text: string; onChangeText: (text: string) => void };

export function SleepField({ text, onChangeText }: SleepFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { hours, error } = parseSleepHours(text);

  return (
    <>
      <Row>
        <View style={styles.text}>
          <Row isWrapping>
            <AppText variant="bodyStrong">Sleep</AppText>
            {text !== '' && (
              <TextLink
                label="Clear"
                aria-label="Clear sleep"
                variant="label"
                onPress={() => onChangeText('')}
              />
            )}
          </Row>
          <AppText variant="caption" color="textSecondary">
            Last 24 hours, naps too
          </AppText>
        </View>
        <Stepper
          label="sleep"
          valueText={hours === null ? 'Not set' : `${hours} h`}
          canDecrement={hours !== SLEEP_HOURS_LIMITS.min}
          canIncrement={hours !== SLEEP_HOURS_LIMITS.max}
          onDecrement={() => onChangeText(String(stepSleepHours(hours, -1)))}
          onIncrement={() => onChangeText(String(stepSleepHours(hours, 1)))}
        >
          <NumberInput
            aria-label="Hours of sleep"
            keyboardType="decimal-pad"
            returnKeyType="done"
            placeholder="Hours"
            selectTextOnFocus
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            value={text}
            isFocused={isFocused}
            hasError={error !== undefined}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </Stepper>
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  input: {
    width: 68,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    textAlign: 'center',
  },
});
