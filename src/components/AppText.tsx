import { createContext, type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, type FontWeightName, type TextVariant, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
};

const IsNestedContext = createContext(false);

/** Defaults to body text. A nested AppText inherits every style that it does not set. */
export function AppText({ variant, color, weight, align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = useContext(IsNestedContext);

  return (
    <IsNestedContext value>
      <Text
        {...textProps}
        style={[
          !isNested && [TYPOGRAPHY.body, { color: colors.text }],
          variant && TYPOGRAPHY[variant],
          color && { color: colors[color] },
          weight && { fontFamily: FONT_FAMILIES[weight] },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
