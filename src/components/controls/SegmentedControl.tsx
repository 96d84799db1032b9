import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';
import { playSelectionHaptic } from '@/services/haptics';

import type { Option } from './option';
import { Tab } from './Tab';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly (Option<Value> & { hasUnread?: boolean })[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, tints } = useTheme();
  const tint = useTint();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  // Where equal widths would crowd the longest label, each segment's width follows its label.
  const flexBasis = isLargeText || isNarrowWindow ? 'auto' : 0;

  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.label}
            index={index}
            tabCount={options.length}
            isSelected={isSelected}
            accessibilityHint={option.hasUnread ? 'Has something unread' : undefined}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => selectOption(option)}
            style={[styles.segment, { flexBasis }, isSelected && { backgroundColor: tints[tint] }]}
          >
            <AppText
              variant="sectionTitle"
              weight={isSelected ? 'extraBold' : 'semiBold'}
              color={isSelected ? tint : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
            >
              {option.label}
            </AppText>
            {option.hasUnread && <View style={[styles.unreadDot, { backgroundColor: colors[tint] }]} />}
          </Tab>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.tile, borderWidth: 1, padding: 3 },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: 40, justifyContent: 'center', borderRadius: RADII.sm },
  unreadDot: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 8,
    height: 8,
    borderRadius: 4,
  },
});
