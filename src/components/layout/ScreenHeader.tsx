import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { CrisisHelpButton } from '@/components/crisis/CrisisHelpButton';
import { SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useFontScale } from '@/hooks/useFontScale';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** A line above the title. */
  overline?: string;
  /** A header without a leading button has a large title. */
  leading?: 'back' | 'close';
  actions?: ReactNode;
  /** Only for the Crisis Resources screen itself. */
  isCrisisHelpHidden?: boolean;
};

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Go back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export function ScreenHeader({
  title,
  subtitle,
  overline,
  leading,
  actions,
  isCrisisHelpHidden = false,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  const fontScale = useFontScale();
  const isNarrowWindow = useIsNarrowWindow();
  const largeTitleVariant = overline === undefined ? 'title' : 'heading';
  const hasButtonsOnBothSides = Boolean(leading && actions);
  const lineLimit = hasButtonsOnBothSides && subtitle !== undefined ? Math.ceil(fontScale) : 2;

  return (
    <View style={styles.header}>
      {leading && (
        <View style={styles.leading}>
          <IconButton {...LEADING_BUTTONS[leading]} color="text" iconSize={26} onPress={goBack} />
        </View>
      )}
      <View style={styles.titles}>
        {overline !== undefined && <HeaderCaption text={overline} lineLimit={lineLimit} />}
        {title !== undefined && (
          <AppText
            role="heading"
            variant={leading ? 'subheading' : largeTitleVariant}
            numberOfLines={lineLimit}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && <HeaderCaption text={subtitle} lineLimit={lineLimit} />}
      </View>
      {!isCrisisHelpHidden && <CrisisHelpButton hasIcon={!(isNarrowWindow && hasButtonsOnBothSides)} />}
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function HeaderCaption({ text, lineLimit }: { text: string; lineLimit: number }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={lineLimit}
      maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // The negative margins align the glyphs, not their touch targets, with the screen's padding.
  leading: { marginLeft: -SPACING.md },
  actions: { flexDirection: 'row', marginRight: -SPACING.md },
  titles: { flex: 1, paddingRight: SPACING.sm },
});
