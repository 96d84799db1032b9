import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { listUsedColumns, OFFSET_COLUMN, type VitalValues } from '@/lib/calls/vitalColumns';

type VitalsTableProps = { vitalSets: readonly VitalValues[] };

/** Omits empty columns, and scrolls sideways when the rest do not fit. A screen reader reads it by column. */
export function VitalsTable({ vitalSets }: VitalsTableProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={[styles.table, { backgroundColor: colors.surfaceRaised }]}
      contentContainerStyle={styles.columns}
    >
      {[OFFSET_COLUMN, ...listUsedColumns(vitalSets)].map((column) => (
        <View key={column.label} accessible style={styles.column}>
          <AppText variant="caption" color="textSecondary">
            {column.label}
          </AppText>
          {vitalSets.map((vitalSet, rowIndex) => (
            <AppText key={rowIndex} variant="sectionTitle">
              {column.formatValue(vitalSet) ?? '–'}
            </AppText>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 0, borderRadius: RADII.tile },
  columns: { flexGrow: 1, gap: 10, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  column: { flexGrow: 1, gap: 6 },
});
