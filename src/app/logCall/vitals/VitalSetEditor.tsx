import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Stepper } from '@/components/controls/Stepper';
import { FieldError } from '@/components/forms/FieldError';
import { NumberInput } from '@/components/forms/NumberInput';
import { TileGrid } from '@/components/forms/TileGrid';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { VITAL_FIELD_LABELS, VITAL_SIGNS } from '@/constants/vitals';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { addOffsetMinutes, getVitalError, OFFSET_STEP_MINUTES } from '@/lib/calls/vitalSetDraft';

import { useVitalInputs, type VitalInputsOptions } from './useVitalInputs';
import { VitalSignInput } from './VitalSignInput';

type VitalSetEditorProps = VitalInputsOptions & { setNumber: number; onRemove: () => void };

/** Glucose needs a wider tile for its four digits and unit. */
const GRID_FIELDS = VITAL_SIGNS.filter((field) => field !== 'glucose');

export function VitalSetEditor({ setNumber, onRemove, ...options }: VitalSetEditorProps): ReactElement {
  const { vitalSet, onChange } = options;
  const isNarrowWindow = useIsNarrowWindow();
  const { invalidFields, getInputProps } = useVitalInputs(options);

  function changeOffset(minuteCount: number): void {
    onChange({ ...vitalSet, offset_min: addOffsetMinutes(vitalSet, minuteCount) });
  }

  return (
    <Card>
      <Row isWrapping>
        <Row style={styles.offset}>
          {!isNarrowWindow && <IconTile text={setNumber} />}
          <AppText aria-hidden variant="bodyStrong">
            At
          </AppText>
          <NumberInput
            {...getInputProps('offset_min')}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            style={styles.offsetInput}
          />
          <AppText aria-hidden variant="bodyStrong">
            min
          </AppText>
        </Row>
        <Stepper
          label="time"
          onDecrement={() => changeOffset(-OFFSET_STEP_MINUTES)}
          onIncrement={() => changeOffset(OFFSET_STEP_MINUTES)}
        />
      </Row>
      <TileGrid label={`Set ${setNumber}`} isLabelHidden columnCount={3}>
        {GRID_FIELDS.map((field) => (
          <VitalSignInput key={field} {...VITAL_FIELD_LABELS[field]} {...getInputProps(field)} />
        ))}
      </TileGrid>
      {invalidFields.map((field) => (
        <FieldError key={field} message={getVitalError(vitalSet, field)} />
      ))}
      <Row isWrapping>
        <View style={styles.glucose}>
          <VitalSignInput {...VITAL_FIELD_LABELS.glucose} {...getInputProps('glucose')} />
        </View>
        <Button
          label="Remove set"
          icon="trash-outline"
          variant="text"
          color="textSecondary"
          size="medium"
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  offset: { flexGrow: 1 },
  offsetInput: {
    width: 58,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    textAlign: 'center',
  },
  glucose: { flexGrow: 1, flexBasis: 120 },
});
