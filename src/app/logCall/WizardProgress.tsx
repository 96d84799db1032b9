import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tab } from '@/components/controls/Tab';
import { RADII, SPACING } from '@/constants/spacing';
import { WIZARD_STEP_LABELS, WIZARD_STEPS } from '@/constants/wizardSteps';
import { useTheme } from '@/hooks/useTheme';

import type { WizardProps } from './useWizard';

export function WizardProgress({ wizard }: WizardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="tablist" aria-label="Steps" style={styles.progress}>
      {WIZARD_STEPS.map((step, stepIndex) => (
        <Tab
          key={step}
          index={stepIndex}
          tabCount={WIZARD_STEPS.length}
          aria-label={`Step ${stepIndex + 1}: ${WIZARD_STEP_LABELS[step]}`}
          isSelected={stepIndex === wizard.stepIndex}
          hitSlop={{ top: SPACING.sm, bottom: SPACING.xs }}
          onPress={() => wizard.jumpToStep(step)}
          style={styles.step}
        >
          <View
            style={[
              styles.bar,
              { backgroundColor: stepIndex <= wizard.stepIndex ? colors.calls : colors.divider },
            ]}
          />
        </Tab>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins extend the touch targets into the padding around the bar.
  progress: {
    flexDirection: 'row',
    marginHorizontal: -SPACING.xxs,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  step: { flex: 1, paddingHorizontal: SPACING.xxs, paddingVertical: SPACING.lg },
  bar: { height: 5, borderRadius: RADII.pill },
});
