import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { playSelectionHaptic } from '@/services/haptics';

import { IconButton } from './IconButton';

type StepperProps = {
  /** Completes the button labels "Decrease" and "Increase". */
  label: string;
  valueText?: string;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
  /** Drawn between the buttons in place of valueText. */
  children?: ReactNode;
};

function applyStep(onStep: () => void): void {
  playSelectionHaptic();
  onStep();
}

export function Stepper({
  label,
  valueText,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
  children,
}: StepperProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon="remove"
        iconSize={20}
        label={`Decrease ${label}`}
        variant="raised"
        valueText={valueText}
        isDisabled={!canDecrement}
        onPress={() => applyStep(onDecrement)}
      />
      {children}
      {children === undefined && valueText !== undefined && (
        <AppText
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          style={styles.value}
        >
          {valueText}
        </AppText>
      )}
      <IconButton
        icon="add"
        iconSize={20}
        label={`Increase ${label}`}
        variant="raised"
        valueText={valueText}
        isDisabled={!canIncrement}
        onPress={() => applyStep(onIncrement)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 52 },
});
