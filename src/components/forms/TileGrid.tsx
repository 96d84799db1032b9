import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useFontScale } from '@/hooks/useFontScale';

import { Field, type FieldProps } from './Field';

type TileGridProps = FieldProps & {
  /** At the default font scale. Larger text reduces the number of columns. */
  columnCount: number;
  children: ReactNode;
};

export function TileGrid({ columnCount, children, ...fieldProps }: TileGridProps): ReactElement {
  const fontScale = useFontScale();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  // Rounded down, because a row whose widths sum to more than 100% wraps.
  const cellPercentage = Math.floor(1000 / scaledColumnCount) / 10;
  const tiles = Children.toArray(children).filter(isValidElement);

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.grid}>
        {tiles.map((tile) => (
          <View key={tile.key} style={[styles.cell, { width: `${cellPercentage}%` }]}>
            {tile}
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexDirection: 'row', padding: SPACING.xs },
});
