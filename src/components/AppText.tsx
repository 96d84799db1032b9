import { createContext, type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILIES,
  type FontWeightName,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/typography';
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
        maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALE}
        // Both strategies avoid a single word on the last line. textBreakStrategy applies to Android.
        lineBreakStrategyIOS="standard"
        textBreakStrategy={textProps.role === 'heading' || align === 'center' ? 'balanced' : 'highQuality'}
        {...textProps}
        style={[
          !isNested && [TYPOGRAPHY.body, { color: colors.text }],
          variant && TYPOGRAPHY[variant],
          color && { color: colors[color] },
          weight && { fontFamily: FONT_FAMILIES[weight] },
          align && { textAlign: align },
          // iOS shrinks only the font, so a line height that does not fit reduces the text to 4 pt.
          textProps.adjustsFontSizeToFit && { lineHeight: undefined },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
