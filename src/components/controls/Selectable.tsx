import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

import { Touchable } from './Touchable';

type SelectableProps = {
  role: 'button' | 'radio' | 'checkbox';
  isSelected: boolean;
  color: ColorName;
  onPress: () => void;
  hitSlop?: number;
  'aria-label'?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The outlined surface of Chip and Tile, tinted while it is selected. */
export function Selectable({
  role,
  isSelected,
  color,
  onPress,
  style,
  children,
  ...touchableProps
}: SelectableProps): ReactElement {
  const { colors, tints } = useTheme();
  const stateProps =
    role === 'button' ? { accessibilityState: { selected: isSelected } } : { 'aria-checked': isSelected };

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      {...touchableProps}
      {...stateProps}
      role={role}
      onPress={handlePress}
      style={[
        styles.surface,
        { backgroundColor: colors.surface, borderColor: isSelected ? colors[color] : colors.divider },
        style,
      ]}
    >
      {isSelected && <View style={[StyleSheet.absoluteFill, { backgroundColor: tints[color] }]} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, overflow: 'hidden' },
});
