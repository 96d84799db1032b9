import type { ComponentProps, ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';

/** Text in a fixed-width slot of a chart. Its scaling is capped, so repeat its value in full-size text. */
export function ChartLabel(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="micro"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
      {...props}
    />
  );
}
