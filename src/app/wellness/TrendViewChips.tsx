import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { SPACING } from '@/constants/spacing';
import { TREND_VIEWS, type TrendView } from '@/constants/trends';

type TrendViewChipsProps = { value: TrendView; onChange: (view: TrendView) => void };

export function TrendViewChips({ value, onChange }: TrendViewChipsProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label="Chart view" style={styles.row}>
        {TREND_VIEWS.map((view) => (
          <Chip
            key={view.label}
            role="radio"
            size="small"
            label={view.label}
            isSelected={view === value}
            onPress={() => onChange(view)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends into the section's padding, so that the chips scroll to its edges and their hitSlop is not clipped.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
