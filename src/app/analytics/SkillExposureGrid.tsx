import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { Touchable } from '@/components/controls/Touchable';
import { LiveText } from '@/components/LiveText';
import { SKILL_CATEGORIES, SKILL_CATEGORY_SHORT_LABELS } from '@/constants/skills';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import type { ExposureBucket } from '@/lib/analytics/skillExposure';
import { formatRangeDays } from '@/lib/calls/dayRanges';
import { getHeatColors } from '@/lib/color/heatColors';
import { formatCount } from '@/lib/text/formatCount';

type SkillExposureGridProps = { buckets: readonly ExposureBucket[] };

const CELL_GAP = 3;

function describeTotal({ range, counts }: ExposureBucket): string {
  return `${formatRangeDays(range)}: ${formatCount(sum(Object.values(counts)), 'skill')}`;
}

function describeCategories({ counts }: ExposureBucket): string {
  return SKILL_CATEGORIES.map(
    (category) => `${SKILL_CATEGORY_SHORT_LABELS[category]} ${counts[category] ?? 0}`,
  ).join(', ');
}

/** A row for each skill category and a column for each time bucket. A tap on a column shows its total. */
export function SkillExposureGrid({ buckets }: SkillExposureGridProps): ReactElement {
  const theme = useTheme();
  const [selectedDay, setSelectedDay] = useState<string>();
  const selectedBucket = buckets.find(({ range }) => range.firstDay === selectedDay) ?? buckets.at(-1);
  const maxCount = Math.max(...buckets.flatMap(({ counts }) => Object.values(counts)));

  function renderCell(category: string, count = 0): ReactElement {
    const { backgroundColor, textColor } = getHeatColors(count, maxCount, theme);
    return (
      <View
        key={category}
        style={[
          styles.cell,
          count === 0 && styles.emptyCell,
          { backgroundColor, borderColor: theme.colors.divider },
        ]}
      >
        <ChartLabel color={textColor} weight={count === 0 ? 'regular' : 'bold'}>
          {count}
        </ChartLabel>
      </View>
    );
  }

  return (
    <>
      <View style={styles.grid}>
        <View aria-hidden style={styles.categoryColumn}>
          {SKILL_CATEGORIES.map((category) => (
            <View key={category} style={styles.cell}>
              <ChartLabel variant="caption" color="text" align="left">
                {SKILL_CATEGORY_SHORT_LABELS[category]}
              </ChartLabel>
            </View>
          ))}
        </View>
        {buckets.map((bucket) => (
          <Touchable
            key={bucket.range.firstDay}
            aria-label={`${describeTotal(bucket)}. ${describeCategories(bucket)}`}
            onPress={() => setSelectedDay(bucket.range.firstDay)}
            style={styles.column}
          >
            {SKILL_CATEGORIES.map((category) => renderCell(category, bucket.counts[category]))}
            <ChartLabel
              color={bucket === selectedBucket ? 'text' : 'textSecondary'}
              weight={bucket === selectedBucket ? 'extraBold' : 'regular'}
            >
              {bucket.label}
            </ChartLabel>
          </Touchable>
        ))}
      </View>
      <LiveText variant="caption" color="textSecondary">
        {selectedBucket && describeTotal(selectedBucket)}
      </LiveText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: CELL_GAP },
  categoryColumn: { gap: CELL_GAP, paddingRight: SPACING.xs },
  column: { flex: 1, gap: CELL_GAP },
  cell: { height: 28, justifyContent: 'center', borderRadius: 6 },
  emptyCell: { borderWidth: 1 },
});
