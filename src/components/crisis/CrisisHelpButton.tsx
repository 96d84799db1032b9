import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type CrisisHelpButtonProps = { hasIcon: boolean };

const HEIGHT = 36;

export function CrisisHelpButton({ hasIcon }: CrisisHelpButtonProps): ReactElement {
  const navigation = useNavigation();
  const { tints } = useTheme();

  return (
    <Touchable
      aria-label="Crisis help"
      hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2}
      onPress={() => navigation.navigate('CrisisResources')}
      style={[styles.button, { backgroundColor: tints.danger }]}
    >
      {hasIcon && <Icon name="help-buoy" size={16} color="danger" />}
      <AppText variant="label" color="danger" maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}>
        Crisis help
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: HEIGHT,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
  },
});
