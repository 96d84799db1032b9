import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';

type HeadingProps = { title: string; description?: ReactNode; size?: 'regular' | 'large' };

const MAX_TITLE_FONT_SCALE = 1.6;

export function Heading({ title, description, size = 'regular' }: HeadingProps): ReactElement {
  const isLarge = size === 'large';

  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant={isLarge ? 'title' : 'heading'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant={isLarge ? 'body' : 'callout'} color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs },
});
