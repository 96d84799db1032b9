import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { type TextVariant, TYPOGRAPHY } from '@/constants/typography';

import type { Action } from './action';
import { Touchable } from './Touchable';

export type TextLinkProps = Action & { color?: ColorName; variant?: TextVariant; 'aria-label'?: string };

/** A button that occupies only the space of its text. hitSlop extends it to the minimum touch size. */
export function TextLink({
  label,
  onPress,
  color = 'primary',
  variant = 'sectionTitle',
  'aria-label': ariaLabel,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={ariaLabel}
      hitSlop={(MIN_TOUCH_SIZE - TYPOGRAPHY[variant].lineHeight) / 2}
      onPress={() => onPress()}
      style={styles.link}
    >
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // WCAG's 24 dp minimum must hold without hitSlop, which an adjacent control can cover.
  link: { marginVertical: -SPACING.sm, paddingVertical: SPACING.sm },
});
