import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NumberInput, type NumberInputProps } from '@/components/forms/NumberInput';
import { SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { useFontScale } from '@/hooks/useFontScale';

type VitalSignInputProps = NumberInputProps & { label: string; unit?: string };

/** The input fills the tile and the captions lie over it, so a tap anywhere on the tile focuses it. */
export function VitalSignInput({ label, unit, ...inputProps }: VitalSignInputProps): ReactElement {
  const fontScale = useFontScale();
  const paddingTop = SPACING.sm + TYPOGRAPHY.caption.lineHeight * fontScale;

  return (
    <View style={styles.tile}>
      <NumberInput {...inputProps} placeholder="—" style={[styles.input, { paddingTop }]} />
      <View aria-hidden style={styles.captions}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="micro" weight="regular" color="textSecondary">
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%' },
  input: {
    width: '100%',
    minHeight: 66,
    paddingHorizontal: 10,
    paddingBottom: SPACING.sm,
    fontSize: TYPOGRAPHY.heading.fontSize,
  },
  captions: {
    position: 'absolute',
    top: SPACING.sm,
    left: 11,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
