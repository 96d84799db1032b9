import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { TintContext } from '@/hooks/useTint';
import { useToastAnchor } from '@/hooks/useToastAnchor';
import { applyOpacity } from '@/lib/color/applyOpacity';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps &
  ScreenBodyProps & {
    /** Colors the top gradient, and is the default color of the controls inside the screen. */
    tint?: ColorName;
    /** Stays below the header while the body scrolls. */
    subheader?: ReactNode;
    /** Stays at the bottom of the screen, above the keyboard. */
    footer?: ReactNode;
  };

const GRADIENT_OPACITY = 0.11;
const GRADIENT_HEIGHT = 80;

export function Screen({
  tint = 'primary',
  subheader,
  footer,
  layout,
  refresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors, fills } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isFocused = useIsFocused();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const footerOffset = tabBarHeight ?? insets.bottom;
  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  // Without a footer, a scrolling body extends beneath the home indicator and pads its content instead.
  const contentInset = footer || layout === 'fixed' ? 0 : bottomInset;
  const paddingBottom = bottomInset - contentInset;
  useToastAnchor(isFocused, { edge: 'bottom', offset: footerOffset + footerHeight });

  return (
    <TintContext value={tint}>
      <View
        style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom }]}
      >
        <LinearGradient
          colors={[applyOpacity(fills[tint], GRADIENT_OPACITY), applyOpacity(fills[tint], 0)]}
          style={[styles.gradient, { height: insets.top + GRADIENT_HEIGHT }]}
        />
        <ScreenHeader {...headerProps} />
        {Boolean(subheader) && <View style={styles.subheader}>{subheader}</View>}
        <ScreenBody
          layout={layout}
          refresh={refresh}
          scrollRef={scrollRef}
          footerHeight={footerHeight}
          contentInset={contentInset}
        >
          {children}
        </ScreenBody>
        {Boolean(footer) && (
          <KeyboardStickyView
            offset={{ opened: footerOffset }}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </TintContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  subheader: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
