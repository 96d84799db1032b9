import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { CONTAINER_PADDING, RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/lib/color/applyOpacity';

export type BubbleProps = {
  isOwn: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Applies while the bubble is pressable. */
  'aria-label'?: string;
  children: ReactNode;
};

const OWN_FILL_OPACITY = 0.19;
const TAIL_RADIUS = 6;

export function Bubble({ isOwn, children, ...touchableProps }: BubbleProps): ReactElement {
  const { colors, fills } = useTheme();
  const style = [
    styles.bubble,
    isOwn
      ? [styles.own, { backgroundColor: applyOpacity(fills.primary, OWN_FILL_OPACITY) }]
      : [styles.received, { backgroundColor: colors.surface, borderColor: colors.divider }],
  ];

  if (!touchableProps.onPress && !touchableProps.onLongPress) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable {...touchableProps} accessibilityHint="Has options" style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    minWidth: 44,
    minHeight: 44,
    justifyContent: 'center',
    borderRadius: RADII.card,
    paddingHorizontal: CONTAINER_PADDING,
    paddingVertical: 10,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS, borderWidth: 1 },
});
